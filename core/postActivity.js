import { mediaTypeOf } from './media.js';
import { excerpt } from './text.js';

/** Returns a one-line title of at most `maxLength` characters for `post`, as alerts and digests show it. */
export function summarizePost({ kind, text, mediaIds }, maxLength = 100) {
  if (text) return excerpt(text, maxLength);
  if (kind === 'spark') return 'A Spark';
  const types = new Set(mediaIds.map(mediaTypeOf));
  if (types.size > 1) return `${mediaIds.length} photos and videos`;
  const noun = types.has('video') ? 'video' : 'photo';
  return mediaIds.length === 1 ? `A ${noun}` : `${mediaIds.length} ${noun}s`;
}

/** Returns true if the change of a post from `before` to `after` (null when deleted) can remove a reader. */
const isAudienceReduced = (before, after) =>
  before.audienceKey !== after?.audienceKey && after?.audienceKey !== 'family';

/** Returns true if the alerts and digests that quote a post must be revised after its change. */
export const areQuotesOutdated = (before, after) =>
  isAudienceReduced(before, after) || before.text !== after.text;
