import { devStore } from '../../backend/receipts.js';

export default async function seedAdmin({ people: { elena, ada } }) {
  const { receipt } = await devStore.purchaseTier(elena.uid, 'plus', 'yearly');
  await devStore.applyEvent(elena.uid, 'renew');
  await elena.act('subscription.submitReceipt', { receipt });
  await elena.act('invite.create', { inviteeName: 'Aunt Ngozi' });
  await elena.act('member.setPermission', { memberId: ada.uid, permission: 'editTree', isAllowed: false });
}
