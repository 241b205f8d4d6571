import { formatDateKey } from '@porchlight/core/dateKeys';
import { notifyMembers } from '../alerts.js';

const describeStory = ({ subjectMemberId, personName }) =>
  subjectMemberId ? 'your story' : `the story of ${personName}`;

/** Alerts the consenter, at most once per UTC day for one request. */
export const notifyConsentRequested = (ctx, consent) =>
  notifyMembers(ctx, {
    id: `story-request-${consent.id}-${formatDateKey(ctx.now, 'UTC')}`,
    groupKey: `story-request-${consent.id}`,
    kind: 'request',
    recipientIds: [consent.consenterId],
    actorId: ctx.uid,
    title: `${ctx.member.displayName} would like to write ${describeStory(consent)}`,
    body: 'It is up to you. See what the AI would be given, then say yes or no.',
    link: `/story/${consent.id}/consent`,
    sourcePath: `storyConsents/${consent.id}`,
  });

export function notifyConsentAnswered(ctx, consent) {
  const isGranted = consent.effectiveStatus === 'granted';
  return notifyMembers(ctx, {
    id: `story-answer-${consent.id}-${ctx.now}`,
    groupKey: `story-answer-${consent.id}`,
    kind: 'request',
    recipientIds: [consent.authorId],
    actorId: ctx.uid,
    title: `${ctx.member.displayName} said ${isGranted ? 'yes' : 'no'} to a story`,
    body: `The story of ${consent.personName} ${isGranted ? 'can now' : 'cannot'} be written and shared.`,
    link: '/stories',
    sourcePath: `storyConsents/${consent.id}`,
  });
}

export const notifyStoryPublished = (ctx, consent) =>
  notifyMembers(ctx, {
    id: `story-published-${consent.id}-${ctx.now}`,
    groupKey: `story-published-${consent.id}`,
    kind: 'request',
    recipientIds: [consent.consenterId],
    actorId: ctx.uid,
    title: `${ctx.member.displayName} published ${describeStory(consent)}`,
    body: 'Have a read. You can withdraw your consent at any time.',
    link: `/story/${consent.id}`,
    sourcePath: `stories/${consent.id}`,
  });
