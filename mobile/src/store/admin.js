import { t } from '../i18n';
import { act } from './act';
import { deviceRegion } from './entry';
import { showToast } from './slices/toasts';

// Admin actions bypass the outbox: an admin must know at once whether a right has been granted or withdrawn.

export const renameFamily = (name) => act('family.rename', { name });
export const removeFromFamily = (memberId) => act('member.remove', { memberId });
export const setMemberRole = (memberId, role) => act('member.setRole', { memberId, role });
export const setMemberPermission = (memberId, permission, isAllowed) =>
  act('member.setPermission', { memberId, permission, isAllowed });

export const createInvite = (options) => act('invite.create', options);
export const revokeInvite = (inviteId) => act('invite.revoke', { inviteId });
export const deliverInvite = (inviteId, address) =>
  act('invite.send', { inviteId, address, region: deviceRegion() });

export const createHousehold = (name) => act('household.create', { name });
export const renameHousehold = (householdId, name) => act('household.rename', { householdId, name });
export const deleteHousehold = (householdId) => act('household.delete', { householdId });
export const answerHouseholdRequest = (memberId, isAccepted) =>
  act('household.answerRequest', { memberId, isAccepted });
export const cancelHouseholdRequest = (memberId) => act('household.cancelRequest', { memberId });

export const assignHousehold = (memberId, householdId) => async (dispatch) => {
  const { status } = await dispatch(act('household.assign', { memberId, householdId }));
  dispatch(
    status === 'requested' ? showToast(t('households.requested'), 'info') : showToast(t('households.moved')),
  );
};
