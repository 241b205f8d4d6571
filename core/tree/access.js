import { can, isActive, isAdmin } from '../permissions.js';

/** Returns the id of every member who is or ever was linked to `person`. */
export const getLinkedMemberIds = (person) => person.linkedMemberIds ?? [];

/** A linked profile is editable by its member and by admins; any other by members with `editTree`. */
export function canEditProfile(member, person) {
  if (person.memberId === member.id) return isActive(member);
  return can(member, 'editTree') && (!person.memberId || isAdmin(member));
}

/** Returns true if `person` is or ever was linked to a member other than `memberId`. */
export const hasOtherMemberHistory = (person, memberId) =>
  getLinkedMemberIds(person).some((linkedId) => linkedId !== memberId);

/** Only an admin may record the death of another present or former member. */
export const canRecordDeath = (member, person) =>
  isAdmin(member) || !hasOtherMemberHistory(person, member.id);

/** Nobody may delete a linked person, or one that another member was ever linked to. */
export const canDeletePerson = (member, person) =>
  can(member, 'editTree') && !person.memberId && !hasOtherMemberHistory(person, member.id);

export const canUnlinkMember = (member, person) =>
  can(member, 'editTree') && Boolean(person.memberId) && (person.memberId === member.id || isAdmin(member));

export const isClaimable = (person) => !person.memberId && !person.deceased && !person.unknown;
