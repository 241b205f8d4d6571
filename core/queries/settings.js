/** One of a member's private settings documents. Each feature has its own `name`. */
export const queryMemberSettings = (memberId, name) => ({ doc: `members/${memberId}/settings/${name}` });
