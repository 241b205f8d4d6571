import { deepEqual, equal, ok } from 'node:assert/strict';
import { test } from 'node:test';
import { TZDate } from '@date-fns/tz';
import * as fc from 'fast-check';
import { DEFAULT_NOTIFICATION_SETTINGS } from '@porchlight/core/alerts';
import {
  SECTION_ITEMS_MAX,
  buildPlainContent,
  formatHeadline,
  getNextDigestTime,
} from '@porchlight/core/digest';
import { buildDigestSections } from '@porchlight/core/digestSections';
import { DAY, HOUR } from '@porchlight/core/time';
import { holds } from '../support/property.js';

const anyTimeMs = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2030, 0) });
const anyTimeZone = fc.constantFrom('UTC', 'Asia/Kathmandu', 'America/Los_Angeles', 'Australia/Lord_Howe');

const PERIOD = { sinceMs: 0, untilMs: 100 };
const READER = {
  member: { id: 'ann', status: 'active', householdId: 'north' },
  notifications: DEFAULT_NOTIFICATION_SETTINGS,
  timeZone: 'America/Los_Angeles',
  blockedIds: [],
  unreadCounts: [],
};
const POST = {
  id: 'p',
  authorId: 'ben',
  kind: 'post',
  text: 'Pears',
  mediaIds: [],
  audienceKey: 'family',
  createdAt: 50,
};
const EVENT = {
  id: 'e',
  creatorId: 'ben',
  title: 'Reunion',
  inviteeIds: ['ann', 'ben'],
  startsAt: 0,
  updatedAt: 50,
};
const TASK = { id: 't', creatorId: 'ben', assigneeId: 'ann', title: 'Hall', status: 'open', updatedAt: 50 };
const COMMENT = { type: 'comment', postId: 'p', actorId: 'ben', recordedAt: 50 };

function buildContent({ posts = [], ...activityFields }, readerFields, period = PERIOD) {
  const activity = {
    postsById: new Map(posts.map((post) => [post.id, post])),
    membersById: new Map([['ben', { id: 'ben', displayName: 'Ben', status: 'active', joinedAt: -1 }]]),
    responses: [],
    events: [],
    tasks: [],
    heldAlerts: [],
    ...activityFields,
  };
  return buildPlainContent(buildDigestSections(activity, { ...READER, ...readerFields }, period));
}

test('a daily digest is due at the next 08:00 local time', () => {
  holds(
    fc.property(anyTimeMs, anyTimeZone, (nowMs, timeZone) => {
      const dueMs = getNextDigestTime('daily', timeZone, nowMs);
      ok(dueMs > nowMs && dueMs <= nowMs + DAY + HOUR);
      equal(new TZDate(dueMs, timeZone).toISOString().slice(11, 19), '08:00:00');
    }),
  );
});

test('a weekly digest is due on the next local Sunday', () => {
  holds(
    fc.property(anyTimeMs, anyTimeZone, (nowMs, timeZone) => {
      const dueMs = getNextDigestTime('weekly', timeZone, nowMs);
      ok(dueMs > nowMs && dueMs <= nowMs + 7 * DAY + HOUR);
      equal(new TZDate(dueMs, timeZone).getDay(), 0);
    }),
  );
});

test('a post is in exactly one of two adjacent periods', () => {
  const anyInstant = fc.integer({ min: 1, max: 5 });
  holds(
    fc.property(anyInstant, anyInstant, (createdAt, boundaryMs) => {
      const countItems = (period) =>
        buildContent({ posts: [{ ...POST, createdAt }] }, {}, period).itemIds.length;
      equal(
        countItems({ sinceMs: 0, untilMs: boundaryMs }) + countItems({ sinceMs: boundaryMs, untilMs: 5 }),
        1,
      );
    }),
  );
});

test('the plain body is a bullet list of counts and titles', () => {
  const { body } = buildContent({ posts: [POST], responses: [COMMENT, COMMENT] });
  equal(body, '• 1 new post\n  - Ben: Pears\n• 2 new comments\n  - Ben: 2 comments on “Pears”');
});

test('a new comment on an old post is listed without the post', () => {
  const { sections } = buildContent({ posts: [{ ...POST, createdAt: -1 }], responses: [COMMENT] });
  equal(formatHeadline(sections), '1 new comment');
});

test("reactions to the reader's own post are listed", () => {
  const activity = { posts: [{ ...POST, authorId: 'ann' }], responses: [{ ...COMMENT, type: 'reaction' }] };
  equal(formatHeadline(buildContent(activity).sections), '1 reaction to your posts');
});

test('a full section caps its items and keeps the total count', () => {
  const posts = Array.from({ length: 50 }, (_, index) => ({ ...POST, id: `p${index}` }));
  const { sections, itemIds } = buildContent({ posts });
  deepEqual([formatHeadline(sections), itemIds.length], ['50 new posts', SECTION_ITEMS_MAX]);
});

test("an event's time is in the reader's zone", () => {
  const { sections } = buildContent({ events: [{ ...EVENT, startsAt: Date.parse('2027-07-04T02:00Z') }] });
  equal(sections[0].items[0].detail, 'Sat, Jul 3, 7:00 PM');
});

test("a task's due date does not shift with the reader's zone", () => {
  const { sections } = buildContent({ tasks: [{ ...TASK, dueAt: '2027-07-04' }] });
  equal(sections[0].items[0].detail, 'Yours, due Sun, Jul 4');
});

const EXCLUSIONS = [
  [
    "another household's post and its comments",
    { posts: [{ ...POST, audienceKey: 'household:south' }], responses: [COMMENT] },
  ],
  ['a post that only its author may see', { posts: [{ ...POST, audienceKey: 'member:ben' }] }],
  ["the reader's own post", { posts: [{ ...POST, authorId: 'ann' }] }],
  ['a comment on a deleted post', { responses: [COMMENT] }],
  ["a blocked member's activity", { posts: [POST], responses: [COMMENT] }, { blockedIds: ['ben'] }],
  ['Wall activity when its setting is off', { posts: [POST] }, { notifications: { wall: 'off' } }],
  ['an event that the reader is not invited to', { events: [{ ...EVENT, inviteeIds: ['ben'] }] }],
  ['a task between other members', { tasks: [{ ...TASK, assigneeId: 'cat' }] }],
  ["another member's held alert", { heldAlerts: [{ memberId: 'cat', createdAt: 50, sourcePaths: [] }] }],
];
for (const [description, activity, readerFields] of EXCLUSIONS) {
  test(`a digest excludes ${description}`, () => {
    deepEqual(buildContent(activity, readerFields).sections, []);
  });
}

test('an older post is listed in the period in which it was widened', () => {
  deepEqual(buildContent({ posts: [{ ...POST, createdAt: -1, widenedAt: 50 }] }).itemIds, ['posts/p']);
});

test('a task that the reader reopened is not listed', () => {
  deepEqual(buildContent({ tasks: [{ ...TASK, statusChangedAt: 50, statusChangedBy: 'ann' }] }).itemIds, []);
});

test('a held invitation is not listed beside its event', () => {
  const alert = {
    memberId: 'ann',
    actorId: 'ben',
    sourcePaths: ['events/e'],
    title: 'Invited',
    createdAt: 50,
  };
  equal(formatHeadline(buildContent({ events: [EVENT], heldAlerts: [alert] }).sections), '1 event');
});

test('a widened post is not listed again for its earlier readers', () => {
  const post = {
    ...POST,
    createdAt: -1,
    previousSharedAt: -1,
    widenedAt: 50,
    widenedFromKey: 'household:north',
  };
  deepEqual(buildContent({ posts: [post] }).itemIds, []);
});

test('a task that its assignee reopened is not described as the creator’s own', () => {
  const task = { ...TASK, creatorId: 'ann', assigneeId: 'ben', statusChangedAt: 50, statusChangedBy: 'ben' };
  equal(buildContent({ tasks: [task] }).sections[0].items[0].detail, 'Reopened');
});
