export const queryBlocksByMember = (memberId) => ({ from: `members/${memberId}/blocks` });

/** A collection-group query, so it matches in every family that `memberId` has been in. */
export const queryBlocksByBlockedMember = (memberId) => ({
  scope: 'group',
  from: 'blocks',
  where: [['blockedId', '==', memberId]],
});
