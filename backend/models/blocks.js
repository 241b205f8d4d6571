import { queryBlocksByBlockedMember, queryBlocksByMember } from '@porchlight/core/queries/blocks';

/** Returns true if either member has blocked the other. */
export async function isBlockedBetween({ family }, memberId, otherMemberId, tx) {
  const paths = [
    `members/${memberId}/blocks/${otherMemberId}`,
    `members/${otherMemberId}/blocks/${memberId}`,
  ];
  const blocks = await family.getAll(paths, tx);
  return blocks.some(Boolean);
}

/** Returns the Set of members who have blocked `memberId` or whom it has blocked. Costs two queries in any family. */
export async function listBlockedMemberIds({ family }, memberId) {
  const [outgoingBlocks, incomingBlocks] = await Promise.all([
    family.list(queryBlocksByMember(memberId)),
    family.query(queryBlocksByBlockedMember(memberId)).get(),
  ]);
  const blockerIds = incomingBlocks.docs
    .map(({ ref }) => ref.parent.parent)
    .filter((blockerRef) => blockerRef.isEqual(family.ref(`members/${blockerRef.id}`)))
    .map(({ id }) => id);
  return new Set([...outgoingBlocks.map(({ id }) => id), ...blockerIds]);
}
