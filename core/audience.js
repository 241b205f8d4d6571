import { isActive } from './permissions.js';

export const AUDIENCES = ['everyone', 'extended', 'household', 'self'];

/** The one field that rules and queries filter on. Null for the household of someone who has none. */
export function audienceKeyFor(audience, author) {
  if (audience === 'everyone' || audience === 'extended') return 'family';
  if (audience === 'household') return author.householdId ? `household:${author.householdId}` : null;
  return `member:${author.id}`;
}

export const readableKeys = (member) =>
  ['everyone', 'household', 'self'].map((audience) => audienceKeyFor(audience, member)).filter(Boolean);

/** `item` is anything with an `authorId` and an `audienceKey`. Its author keeps it wherever they move. */
export const canSee = (item, member) =>
  Boolean(item) &&
  isActive(member) &&
  (item.authorId === member.id || readableKeys(member).includes(item.audienceKey));

export const readersOf = (item, members) => members.filter((member) => canSee(item, member));

/** Whether a change of audience could bring in a new reader. */
export const widens = (fromKey, toKey) =>
  fromKey !== toKey && fromKey !== 'family' && !toKey.startsWith('member:');

/**
 * Returns the `audienceKey` that `item` must still have when a queued contribution by `member` arrives, or null if
 * nobody else can widen it meanwhile.
 */
export const getRequiredAudienceKey = (item, member) =>
  item.audienceKey === 'family' || item.authorId === member.id ? null : item.audienceKey;
