import { Refusal, refuseUnless } from '@porchlight/core/refusal';
import { act } from './act';
import { selectOnline } from './slices/session';

const TRANSIENT_REASONS = ['offline', 'unreachable', 'serverError', 'storeUnreachable'];

const submitReceipt = (receipt) => act('subscription.submitReceipt', { receipt });

export const purchaseOffer =
  ({ tierId, period }) =>
  async (dispatch, getState, { billing }) => {
    refuseUnless(selectOnline(getState()), 'offline');
    const { receipt } = await billing.purchase(tierId, period);
    try {
      const { isActive } = await dispatch(submitReceipt(receipt));
      refuseUnless(isActive, 'purchaseExpired');
    } catch (error) {
      // The store has already charged the payer, so a connection error must not read as a failed purchase.
      throw TRANSIENT_REASONS.includes(error.reason) ? new Refusal('purchaseUnconfirmed') : error;
    }
  };

export const restorePurchase =
  () =>
  async (dispatch, getState, { billing }) => {
    refuseUnless(selectOnline(getState()), 'offline');
    const entitlement = await billing.restore();
    refuseUnless(entitlement, 'nothingToRestore');
    const { isActive } = await dispatch(submitReceipt(entitlement.receipt));
    refuseUnless(isActive, 'purchaseExpired');
  };

/** Sends the receipt that this device holds, if any, so that the server sees the subscription's current state. */
export const syncEntitlement =
  () =>
  async (dispatch, _, { billing }) => {
    const entitlement = await billing.currentEntitlement();
    if (entitlement) await dispatch(submitReceipt(entitlement.receipt));
  };
