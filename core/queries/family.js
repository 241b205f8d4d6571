import { timeAt } from '../stored.js';

export const accountOf = (uid) => ({ scope: 'root', doc: `accounts/${uid}` });
export const accountsWithAddress = (address) => ({
  scope: 'root',
  from: 'accounts',
  where: [['address', '==', address]],
});

export const theFamily = () => ({ doc: '' });
export const memberWithId = (id) => ({ doc: `members/${id}` });
export const allMembers = () => ({ from: 'members' });
export const activeMembers = () => ({ from: 'members', where: [['status', '==', 'active']] });
export const queryActiveAdmins = () => ({
  from: 'members',
  where: [...activeMembers().where, ['role', '==', 'admin']],
});
export const allHouseholds = () => ({ from: 'households', orderBy: [['name', 'asc']] });

export const invitesWithCode = (code) => ({ scope: 'group', from: 'invites', where: [['code', '==', code]] });

const expired = (from, now) => ({
  scope: 'root',
  from,
  where: [['expiresAt', '<=', timeAt(now)]],
  orderBy: [['expiresAt', 'asc']],
});
export const expiredCodes = (now) => expired('codes', now);
export const expiredRates = (now) => expired('rates', now);
