import { TZDate } from '@date-fns/tz';
import { getNextLocalTime } from './alerts.js';
import { DAY } from './time.js';

export const DIGEST_FREQUENCIES = ['daily', 'weekly'];
export const DIGEST_HOUR = 8;
export const DIGEST_RETENTION_MS = 90 * DAY;
export const SECTION_ITEMS_MAX = 20;

export const DEFAULT_DIGEST_SETTINGS = {
  digestFrequency: 'daily',
  aiDigestConsent: false,
  emailEnabled: false,
};
export const DIGEST_SETTING_NAMES = Object.keys(DEFAULT_DIGEST_SETTINGS);

const SUNDAY = 0;

// Singular and plural.
const SECTION_NOUNS = {
  posts: ['new post', 'new posts'],
  comments: ['new comment', 'new comments'],
  reactions: ['reaction to your posts', 'reactions to your posts'],
  chats: ['unread message', 'unread messages'],
  events: ['event', 'events'],
  tasks: ['task', 'tasks'],
  members: ['new member', 'new members'],
  alerts: ['other alert', 'other alerts'],
};

/** Returns the first DIGEST_HOUR after `afterMs` in `timeZone`; for 'weekly', the first on a Sunday. */
export function getNextDigestTime(frequency, timeZone, afterMs) {
  const timeMs = getNextLocalTime(DIGEST_HOUR * 60, timeZone, afterMs);
  const isDigestDay = frequency === 'daily' || new TZDate(timeMs, timeZone).getDay() === SUNDAY;
  return isDigestDay ? timeMs : getNextDigestTime(frequency, timeZone, timeMs);
}

/** Returns a heading such as "3 new comments". */
export function formatSectionHeading({ kind, items, omittedCount }) {
  const totalCount = items.reduce((sum, { count }) => sum + count, omittedCount);
  const [singular, plural] = SECTION_NOUNS[kind];
  return `${totalCount} ${totalCount === 1 ? singular : plural}`;
}

export const formatHeadline = (sections) => sections.map(formatSectionHeading).join(', ');

/** Returns the bullet list of counts and titles. With `baseUrl`, each title is followed by its URL. */
export function formatPlainBody(sections, baseUrl) {
  const lines = [];
  for (const section of sections) {
    lines.push(`• ${formatSectionHeading(section)}`);
    for (const { title, detail, link } of section.items) {
      lines.push(detail ? `  - ${title}: ${detail}` : `  - ${title}`);
      if (baseUrl) lines.push(`    ${baseUrl}${link}`);
    }
    if (section.omittedCount > 0) lines.push(`  and ${section.omittedCount} more`);
  }
  return lines.join('\n');
}

/** Returns the fields of a digest document that derive from `sections`. */
export function buildPlainContent(sections) {
  const items = sections.flatMap((section) => section.items);
  const listDistinct = (field) => [...new Set(items.map((item) => item[field]).filter(Boolean))];
  return {
    sections,
    itemIds: listDistinct('sourcePath'),
    actorIds: listDistinct('actorId'),
    body: formatPlainBody(sections),
    aiWritten: false,
  };
}

/** Returns `sections` without the items for which `predicate` is true, and without sections left empty. */
export function removeItems(sections, predicate) {
  return sections
    .map((section) => ({ ...section, items: section.items.filter((item) => !predicate(item)) }))
    .filter(({ items }) => items.length > 0);
}
