import * as z from 'zod';
import { lineField } from './fields.js';

export const NAME_MAX = 60;
export const MEMBERS_MAX = 500;
export const INVITE_DAYS = 14;
export const INVITE_LENGTH = 8;
export const SHARED_INVITE_USES = 50;

// Crockford's base 32: the letters that are left out can only be slips for the digits that they resemble.
export const INVITE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** An invite code as typed, read aloud or pasted inside its link. */
export const readInviteCode = (typed) =>
  (typed.match(/\/join\/([\w-]+)/)?.[1] ?? typed)
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');

export const spellInviteCode = (code) => `${code.slice(0, 4)}-${code.slice(4)}`;
export const inviteLink = (webUrl, code) => `${webUrl}/join/${code}`;

export const nameField = lineField(NAME_MAX);
export const inviteCodeField = z
  .string()
  .max(1000)
  .overwrite(readInviteCode)
  .length(INVITE_LENGTH, 'inviteIncomplete');
