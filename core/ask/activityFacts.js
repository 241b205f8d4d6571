import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { formatDateKey, formatTimeKey } from '../dateKeys.js';
import { getEventDates, groupInviteesByAnswer, isCancelled } from '../plan/events.js';
import { isTaskDone } from '../plan/tasks.js';
import { excerpt } from '../text.js';

// A fact is `{kind, text, title, link}`: one line for the AI, and the title and app path of its source.

const TEXT_LENGTH_MAX = 300;
const TITLE_LENGTH_MAX = 40;
const NAMES_MAX = 20;
const RSVP_LABELS = { yes: 'Going', maybe: 'Maybe', no: 'Not going', unanswered: 'No answer yet' };

export const formatLongDate = (dateKey) => format(parseISO(dateKey), 'EEEE d MMMM yyyy');
export const joinSentences = (sentences) => sentences.filter(Boolean).join('. ');

function getMemberName(members, memberId) {
  const member = members.find(({ id }) => id === memberId);
  return member && member.status !== 'deleted' ? member.displayName : 'A former member';
}

export function buildPostFact(post, { members, timeZone }) {
  const authorName = getMemberName(members, post.authorId);
  const date = formatLongDate(formatDateKey(post.createdAt, timeZone));
  const content = post.text ? `“${excerpt(post.text, TEXT_LENGTH_MAX)}”` : 'photos or video';
  return {
    kind: 'post',
    text: `${authorName} posted ${content} on ${date}`,
    title: excerpt([authorName, post.text].filter(Boolean).join(': '), TITLE_LENGTH_MAX),
    link: `/post/${post.id}`,
  };
}

function formatSchedule(event, timeZone) {
  const { startDate, endDate } = getEventDates(event, timeZone);
  const startTime = event.allDay ? '' : ` at ${formatTimeKey(event.startsAt, timeZone)}`;
  const end = endDate === startDate ? '' : `, until ${formatLongDate(endDate)}`;
  return `${formatLongDate(startDate)}${startTime}${end}`;
}

function formatRsvpGroup([answer, invitees]) {
  if (invitees.length === 0) return null;
  const names = invitees.slice(0, NAMES_MAX).map(({ displayName }) => displayName);
  if (invitees.length > NAMES_MAX) names.push('and others');
  return `${RSVP_LABELS[answer]} (${invitees.length}): ${names.join(', ')}`;
}

export function buildEventFact(event, { members, timeZone }) {
  const title = excerpt(event.title, TEXT_LENGTH_MAX);
  const schedule = formatSchedule(event, timeZone);
  const sentences = isCancelled(event)
    ? [`${title}, planned for ${schedule}, is cancelled`]
    : [
        `${title} is on ${schedule}`,
        event.place && `Place: ${excerpt(event.place, TEXT_LENGTH_MAX)}`,
        ...Object.entries(groupInviteesByAnswer(event, members)).map(formatRsvpGroup),
        event.notes && `Notes: “${excerpt(event.notes, TEXT_LENGTH_MAX)}”`,
      ];
  return {
    kind: 'event',
    text: joinSentences(sentences),
    title: excerpt(title, TITLE_LENGTH_MAX),
    link: `/event/${event.id}`,
  };
}

export function buildTaskFact(task, { members }) {
  const title = excerpt(task.title, TEXT_LENGTH_MAX);
  const state = isTaskDone(task) ? 'has finished the task' : 'has the open task';
  const dueDate = task.dueAt ? `, due ${formatLongDate(task.dueAt)}` : '';
  return {
    kind: 'task',
    text: `${getMemberName(members, task.assigneeId)} ${state} “${title}”${dueDate}`,
    title: excerpt(title, TITLE_LENGTH_MAX),
    link: `/task/${task.id}`,
  };
}
