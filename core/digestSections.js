import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { canSee, readableKeys } from './audience.js';
import { getUtcMidnight } from './dateKeys.js';
import { SECTION_ITEMS_MAX } from './digest.js';
import { isActive } from './permissions.js';
import { canSeeEvent, isCancelled } from './plan/events.js';
import { canSeeTask, isTaskDone } from './plan/tasks.js';
import { summarizePost } from './postActivity.js';

const ITEM_DEFAULTS = { sourcePath: null, actorId: null, detail: '', mediaId: null, count: 1 };

const formatCount = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;
const formatDate = (dateKey) => format(new TZDate(getUtcMidnight(dateKey), 'UTC'), 'EEE, MMM d');
const getName = ({ membersById }, memberId) => membersById.get(memberId)?.displayName || 'Former member';

// A post that was widened is new to its added readers at that time.
function getSharedAt(post, member) {
  if (!post.widenedAt) return post.createdAt;
  return readableKeys(member).includes(post.widenedFromKey) ? post.previousSharedAt : post.widenedAt;
}

const describeResponses = (post, count, type) =>
  `${formatCount(count, type)} on “${summarizePost(post, 60)}”`;

const POST_DETAIL_BUILDERS = {
  posts: (post) => summarizePost(post),
  comments: (post, count) => describeResponses(post, count, 'comment'),
  reactions: (post, count) => describeResponses(post, count, 'reaction'),
};

/** Returns `sections` with every quotation of `post` replaced by its current text. */
export function refreshPostQuotes(sections, post) {
  return sections.map((section) => {
    const buildDetail = POST_DETAIL_BUILDERS[section.kind];
    const refreshItem = (item) =>
      item.sourcePath === `posts/${post.id}` ? { ...item, detail: buildDetail(post, item.count) } : item;
    return buildDetail ? { ...section, items: section.items.map(refreshItem) } : section;
  });
}

function buildPostReference(post) {
  return { sourcePath: `posts/${post.id}`, link: `/post/${post.id}`, mediaId: post.mediaIds[0] ?? null };
}

function listPostItems(activity, { member }, isInPeriod) {
  return [...activity.postsById.values()]
    .filter((post) => isInPeriod(getSharedAt(post, member)) && canSee(post, member))
    .sort((a, b) => b.createdAt - a.createdAt)
    .map((post) => ({
      ...buildPostReference(post),
      actorId: post.authorId,
      title: getName(activity, post.authorId),
      detail: summarizePost(post),
    }));
}

/** Returns one item per post that has responses of `type`, 'comment' or 'reaction', and passes `isPostIncluded`. */
function listResponseItems(activity, { member, blockedIds }, isInPeriod, type, isPostIncluded) {
  const responsesByPost = Map.groupBy(
    activity.responses
      .filter((response) => response.type === type && isInPeriod(response.recordedAt))
      .filter(({ actorId }) => actorId !== member.id && !blockedIds.includes(actorId))
      .sort((a, b) => b.recordedAt - a.recordedAt),
    ({ postId }) => activity.postsById.get(postId),
  );
  return [...responsesByPost]
    .filter(([post]) => canSee(post, member) && isPostIncluded(post))
    .map(([post, responses]) => {
      const [actorId, ...otherIds] = new Set(responses.map((response) => response.actorId));
      const others = otherIds.length > 0 ? ` and ${formatCount(otherIds.length, 'other')}` : '';
      return {
        ...buildPostReference(post),
        actorId,
        count: responses.length,
        title: getName(activity, actorId) + others,
        detail: describeResponses(post, responses.length, type),
      };
    });
}

const listCommentItems = (activity, reader, isInPeriod) =>
  listResponseItems(activity, reader, isInPeriod, 'comment', () => true);

const listReactionItems = (activity, reader, isInPeriod) =>
  listResponseItems(activity, reader, isInPeriod, 'reaction', (post) => post.authorId === reader.member.id);

function listChatItems(_, { unreadCounts }) {
  return unreadCounts.map(({ channelId, title, link, count }) => ({
    sourcePath: `channels/${channelId}`,
    link,
    count,
    title,
    detail: `${count} unread`,
  }));
}

function describeEvent(event, timeZone) {
  if (isCancelled(event)) return 'Cancelled';
  if (event.allDay) return formatDate(event.startDate);
  return format(new TZDate(event.startsAt, timeZone), 'EEE, MMM d, p');
}

function listEventItems({ events }, { member, timeZone }, isInPeriod) {
  return events
    .filter((event) => isInPeriod(event.updatedAt) && canSeeEvent(event, member))
    .map((event) => ({
      sourcePath: `events/${event.id}`,
      link: `/event/${event.id}`,
      actorId: event.creatorId,
      title: event.title,
      detail: describeEvent(event, timeZone),
    }));
}

function describeTask(task, member) {
  if (isTaskDone(task)) return 'Done';
  if (task.assigneeId !== member.id) return 'Reopened';
  return task.dueAt ? `Yours, due ${formatDate(task.dueAt)}` : 'Yours to do';
}

function listTaskItems({ tasks }, { member }, isInPeriod) {
  return tasks
    .filter((task) => isInPeriod(task.updatedAt) && canSeeTask(task, member))
    .map((task) => ({
      sourcePath: `tasks/${task.id}`,
      link: `/task/${task.id}`,
      actorId: task.statusChangedAt === task.updatedAt ? task.statusChangedBy : task.creatorId,
      title: task.title,
      detail: describeTask(task, member),
    }));
}

function listMemberItems({ membersById }, _, isInPeriod) {
  return [...membersById.values()]
    .filter((member) => isActive(member) && isInPeriod(member.joinedAt))
    .map(({ id, displayName }) => ({
      sourcePath: `members/${id}`,
      link: `/members/${id}`,
      actorId: id,
      title: displayName,
      detail: 'Joined the family',
    }));
}

// A held alert can describe a location, so its body is never copied into a digest.
function listAlertItems(activity, reader, isInPeriod) {
  const alerts = activity.heldAlerts.filter(
    (alert) => alert.memberId === reader.member.id && isInPeriod(alert.createdAt),
  );
  if (alerts.length === 0) return [];
  const planItems = [
    ...listEventItems(activity, reader, isInPeriod),
    ...listTaskItems(activity, reader, isInPeriod),
  ];
  const isListed = (alert) =>
    planItems.some(
      ({ sourcePath, actorId }) => sourcePath === alert.sourcePaths[0] && actorId === alert.actorId,
    );
  return alerts
    .filter((alert) => !isListed(alert))
    .map(({ sourcePaths, link, actorId, title }) => ({
      sourcePath: sourcePaths[0] ?? null,
      link,
      actorId,
      title,
    }));
}

// `alertKind` names the notification setting that omits the section when it is 'off'.
const SECTION_SOURCES = [
  { kind: 'posts', alertKind: 'wall', listItems: listPostItems },
  { kind: 'comments', alertKind: 'wall', listItems: listCommentItems },
  { kind: 'reactions', alertKind: 'wall', listItems: listReactionItems },
  { kind: 'chats', alertKind: 'chat', listItems: listChatItems },
  { kind: 'events', alertKind: 'plan', listItems: listEventItems },
  { kind: 'tasks', alertKind: 'plan', listItems: listTaskItems },
  { kind: 'members', listItems: listMemberItems },
  { kind: 'alerts', listItems: listAlertItems },
];

/**
 * Returns one member's digest as `[{kind, items, omittedCount}]`: what others did in the half-open period
 * (`sinceMs`, `untilMs`] that `reader.member` may see.
 *
 * `activity` is the whole family's: `{postsById, responses, events, tasks, membersById, heldAlerts}`.
 * `reader` is `{member, notifications, timeZone, blockedIds, unreadCounts}`.
 */
export function buildDigestSections(activity, reader, { sinceMs, untilMs }) {
  const isInPeriod = (timeMs) => timeMs > sinceMs && timeMs <= untilMs;
  const ignoredActorIds = [reader.member.id, ...reader.blockedIds];

  function buildSection({ kind, listItems }) {
    const items = listItems(activity, reader, isInPeriod)
      .map((item) => ({ ...ITEM_DEFAULTS, ...item }))
      .filter(({ actorId }) => !ignoredActorIds.includes(actorId));
    const omittedCount = items.slice(SECTION_ITEMS_MAX).reduce((sum, { count }) => sum + count, 0);
    return { kind, items: items.slice(0, SECTION_ITEMS_MAX), omittedCount };
  }

  return SECTION_SOURCES.filter(({ alertKind }) => reader.notifications[alertKind] !== 'off')
    .map(buildSection)
    .filter(({ items }) => items.length > 0);
}
