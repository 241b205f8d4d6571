import { refuseUnless } from '@porchlight/core/refusal';
import { SECOND } from '@porchlight/core/time';
import { dropAttachment } from '../device/attachments';
import { newId } from '../utils/ids';
import { logFailure } from '../utils/log';
import createSerialQueue from '../utils/serialQueue';
import deliver from './deliver';
import openDrawer from './drawer';
import { parcelDropped, parcelProgressed, parcelSaved, selectParcel, selectParcels } from './slices/outbox';
import { selectFamilyId, selectOnline } from './slices/session';
import { showError } from './slices/toasts';

const WORTH_RETRYING = ['unreachable', 'uploadInterrupted', 'tooFast', 'signInAgain'];
// About two minutes of backoff. An entry that still fails is refused, so that it stops blocking its lane.
const SERVER_ERROR_RETRIES_MAX = 8;
const LONGEST_WAIT = 30 * SECOND;
const SHOW_AFTER_SENDING = 10 * SECOND;

const isParcel = ({ id, lane, order }) => typeof id === 'string' && typeof lane === 'string' && order > 0;

/**
 * The outbox. A parcel is saved before it is shown, and retried until it arrives or is refused. It has:
 * - `lane`: parcels of one lane go in order, and lanes never wait for each other.
 * - `writes` (see api/writing), applied exactly once; or an `action` `{name, input}` that is safe to repeat.
 * - `files`: attachments, each with its `holder`, uploaded first.
 * - `about`: `{what, text}`, for the list of unsent items. Without it, the parcel is a small thing that shows no
 *   "Sending", and after a refusal is reported and dropped.
 * - `shows`: writes for screens to display meanwhile, when the real change is made by the server.
 * - `slot`: for a value where only the latest matters. It replaces waiting parcels of that slot, and takes no receipt.
 *   A replay can therefore overwrite a newer value, so use it only where that is harmless.
 * - `permission` and `deniedReason`: how to explain a denial by the rules.
 * - `isObsoleteIfDenied`: a denial means that the write is no longer needed, so it counts as delivered.
 */
export default function createCourier({ api, mediaStore, pictures, store: { dispatch, getState } }) {
  const lanes = new Map();
  const serverErrorCounts = new Map();
  const enqueueAppend = createSerialQueue();
  let account = null;
  let lastOrder = 0;

  const parcels = () => selectParcels(getState());
  const report = (error) => dispatch(showError(error));

  async function save(parcel) {
    await account.drawer.keep(parcel.id, parcel);
    dispatch(parcelSaved(parcel));
  }

  async function unsave(parcel) {
    await account.drawer.remove(parcel.id);
    await Promise.all((parcel.files ?? []).map(dropAttachment));
  }

  // Storage is authoritative, since another tab of this account may have added or sent entries.
  async function refresh() {
    if (!account) return;
    const { drawer } = account;
    const knownEntries = parcels();
    const storedIds = await drawer.names();
    const removedEntries = knownEntries.filter(
      ({ id, status }) => status !== 'sent' && !storedIds.includes(id),
    );
    removedEntries.forEach(({ id }) => dispatch(parcelDropped(id)));
    const addedIds = storedIds.filter((id) => !selectParcel(getState(), id));
    const addedEntries = (await Promise.all(addedIds.map(drawer.read))).filter(Boolean);
    if (account?.drawer !== drawer) return;
    addedEntries.forEach((entry) => dispatch(parcelSaved(entry)));
  }

  async function discard(parcel) {
    const lane = lanes.get(parcel.lane);
    if (lane?.parcelId === parcel.id) lane.cancel.abort();
    await unsave(parcel);
    dispatch(parcelDropped(parcel.id));
  }

  async function settle(parcel) {
    await Promise.all((parcel.files ?? []).map(pictures.adopt)).catch(logFailure('Keeping a sent picture'));
    await unsave(parcel);
    if (!parcel.shows) return dispatch(parcelDropped(parcel.id));
    dispatch(parcelSaved({ ...parcel, status: 'sent' }));
    setTimeout(() => dispatch(parcelDropped(parcel.id)), SHOW_AFTER_SENDING);
  }

  async function refuse(parcel, error) {
    const { drawer } = account;
    if (!(await drawer.read(parcel.id))) return;
    report(error);
    if (!parcel.about) return discard(parcel);
    const refusal = { reason: error.reason ?? 'unexpected', values: error.values };
    const refusedEntry = { ...parcel, status: 'refused', refusal };
    // A full device must not block the lane. The stored entry then stays 'waiting', and is retried after a restart.
    await drawer.keep(parcel.id, refusedEntry).catch(logFailure('Storing a refusal'));
    dispatch(parcelSaved(refusedEntry));
  }

  /** Returns false if `parcel` must be retried later. */
  async function attempt(parcel, lane) {
    Object.assign(lane, { parcelId: parcel.id, cancel: new AbortController() });
    const { signal } = lane.cancel;
    const onProgress = (fraction) => dispatch(parcelProgressed({ id: parcel.id, fraction }));
    const error = await deliver(parcel, { api, mediaStore, signal, onProgress }).catch((thrown) => thrown);
    if (signal.aborted) return true;
    if (WORTH_RETRYING.includes(error?.reason)) return false;
    const serverErrorCount = serverErrorCounts.get(parcel.id) ?? 0;
    if (error?.reason === 'serverError' && serverErrorCount < SERVER_ERROR_RETRIES_MAX) {
      serverErrorCounts.set(parcel.id, serverErrorCount + 1);
      return false;
    }
    serverErrorCounts.delete(parcel.id);
    await (error ? refuse(parcel, error) : settle(parcel));
    return true;
  }

  async function drain(name, previousFailureCount = 0) {
    if (lanes.get(name)?.busy) return;
    clearTimeout(lanes.get(name)?.timer);
    const lane = { busy: true };
    lanes.set(name, lane);
    let failureCount = previousFailureCount;
    const isOpen = () => lanes.get(name) === lane && account && selectOnline(getState());
    function scheduleRetry() {
      const delayMs = Math.min(SECOND * 2 ** failureCount, LONGEST_WAIT);
      lane.timer = setTimeout(() => drain(name, failureCount + 1), delayMs);
    }
    try {
      while (isOpen() && !lane.timer) {
        await refresh();
        const parcel = isOpen() && parcels().find((each) => each.lane === name && each.status === 'waiting');
        if (!parcel) break;
        if (await attempt(parcel, lane)) failureCount = 0;
        else scheduleRetry();
      }
    } catch (error) {
      if (failureCount === 0) report(error);
      scheduleRetry();
    }
    lane.busy = false;
    if (!lane.timer && lanes.get(name) === lane) lanes.delete(name);
  }

  async function drainAll() {
    if (!account) return;
    await refresh();
    new Set(parcels().map(({ lane }) => lane)).forEach((name) => drain(name));
  }

  async function appendEntry(contents) {
    await refresh();
    refuseUnless(account?.uid === contents.uid, 'signInAgain');
    // Exceeds every stored `order`, including another tab's, so that a clock set back cannot reorder a lane.
    lastOrder = Math.max(Date.now(), lastOrder + 1, (parcels().at(-1)?.order ?? 0) + 1);
    const entry = { ...contents, order: lastOrder, status: 'waiting', refusal: null };
    const outdatedEntries = parcels().filter(
      ({ id, slot }) => slot && slot === entry.slot && id !== entry.id,
    );
    await save(entry);
    await Promise.all(outdatedEntries.map(discard));
  }

  /** Resolves once `contents` is stored on this device. Concurrent calls are stored in call order. */
  async function send(contents) {
    const { uid } = account;
    const defaults = { id: newId(uid), uid, familyId: selectFamilyId(getState()) };
    await enqueueAppend(() => appendEntry({ ...defaults, ...contents }));
    drain(contents.lane);
  }

  return {
    send,
    discard,
    drainAll,
    /** Turns to an account's parcels, or with null to nobody's. Those of the last account stay saved. */
    open(uid) {
      lanes.forEach(({ cancel, timer }) => {
        cancel?.abort();
        clearTimeout(timer);
      });
      lanes.clear();
      parcels().forEach(({ id }) => dispatch(parcelDropped(id)));
      account = uid && { uid, drawer: openDrawer(uid, 'outbox', isParcel) };
      return drainAll();
    },
  };
}
