export const STORY_TITLE_MAX = 120;
export const STORY_TEXT_MAX = 30_000;
export const STORIES_PER_AUTHOR_MAX = 100;
export const SUGGESTION_KINDS = ['questions', 'opening', 'continue', 'polish'];

/** Returns true if a suggestion of `kind` is made from the author's draft. */
export const isDraftRequired = (kind) => kind === 'continue' || kind === 'polish';
