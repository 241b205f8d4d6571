export const PERMISSIONS = ['post', 'comment', 'chat', 'call', 'editTree', 'createEvent', 'viewLocation'];

export const ALL_PERMISSIONS = Object.fromEntries(PERMISSIONS.map((permission) => [permission, true]));

export const isActive = (member) => member?.status === 'active';
export const isAdmin = (member) => isActive(member) && member.role === 'admin';
export const can = (member, permission) => isActive(member) && member.permissions?.[permission] === true;

/** Signing out everywhere moves `validSince`, on a member or an account. Both times are in seconds. */
export const acceptsSignIn = (record, authTime) => authTime >= (record.validSince ?? 0);
