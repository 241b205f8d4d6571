/** Returns true if either member has blocked the other. */
export async function isBlockedBetween({ family }, memberId, otherMemberId, tx) {
  const paths = [
    `members/${memberId}/blocks/${otherMemberId}`,
    `members/${otherMemberId}/blocks/${memberId}`,
  ];
  const blocks = await family.getAll(paths, tx);
  return blocks.some(Boolean);
}
