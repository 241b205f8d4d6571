export const POST_TEXT_MAX = 5000;
export const POST_MEDIA_MAX = 20;
export const COMMENT_TEXT_MAX = 2000;

export const REACTIONS = { love: '❤️', laugh: '😂', wow: '😮', sad: '😢', thanks: '🙏', like: '👍' };
export const REACTION_EMOJI = Object.values(REACTIONS);

/** `reactions` maps a member's id to their emoji. Gives each emoji in use with who gave it, most given first. */
export const groupReactions = (reactions = {}) =>
  REACTION_EMOJI.map((emoji) => ({
    emoji,
    memberIds: Object.keys(reactions).filter((id) => reactions[id] === emoji),
  }))
    .filter(({ memberIds }) => memberIds.length > 0)
    .sort((a, b) => b.memberIds.length - a.memberIds.length);
