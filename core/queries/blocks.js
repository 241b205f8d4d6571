export const queryBlocksByMember = (memberId) => ({ from: `members/${memberId}/blocks` });
