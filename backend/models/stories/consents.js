import { refuseUnless } from '@porchlight/core/refusal';
import {
  applyConsentAnswer,
  getEffectiveStatus,
  getIdentity,
  selectConsenter,
} from '@porchlight/core/stories/consent';
import { EMPTY_DRAFT } from '@porchlight/core/stories/drafts';
import { STORIES_PER_AUTHOR_MAX } from '@porchlight/core/stories/limits';
import { personOf } from '@porchlight/core/tree';
import { runAll } from '../../lib/runAll.js';
import { isBlockedBetween } from '../blocks.js';
import { notifyConsentAnswered, notifyConsentRequested } from './alerts.js';
import {
  UNPUBLISHED_FIELDS,
  buildStoryConsentFields,
  loadConsentState,
  saveConsentState,
  writeConsent,
} from './consentState.js';

/** Returns the caller's granted consent about `person` if it still applies, or else a request for one. */
function resolveConsent({ family, uid, now }, state, person) {
  const ownConsents = state.consents.filter(({ authorId }) => authorId === uid);
  const existing = ownConsents.find(({ personId }) => personId === person.id);
  if (existing && getEffectiveStatus(state, existing) === 'granted')
    return { ...existing, effectiveStatus: 'granted' };

  const limit = STORIES_PER_AUTHOR_MAX;
  refuseUnless(existing || ownConsents.length < limit, 'tooManyStories', { limit });
  const { consenterId, subjectMemberId } = selectConsenter(state, person, uid);
  const isOwnStory = subjectMemberId === uid;
  const status = isOwnStory ? 'granted' : 'pending';
  return {
    id: existing?.id ?? family.newId(),
    personId: person.id,
    ...getIdentity(personOf(state.tree, person.id)),
    authorId: uid,
    consenterId,
    subjectMemberId,
    status,
    effectiveStatus: status,
    requestedAt: now,
    answeredAt: isOwnStory ? now : null,
  };
}

const buildEmptyStory = ({ uid, now }) => ({
  ...UNPUBLISHED_FIELDS,
  authorId: uid,
  ...EMPTY_DRAFT,
  conflictText: '',
  createdAt: new Date(now),
});

/**
 * Creates the caller's story about `personId` and asks for consent. Returns `{storyId}`, which is also the id of the
 * consent. A repeat keeps the draft, and addresses the request to whoever may answer it now.
 */
export async function requestConsent(ctx, { personId }) {
  const { db, family, uid } = ctx;
  const consent = await db.runTransaction(async (tx) => {
    const state = await loadConsentState(ctx, tx);
    const person = await family.get(`persons/${personId}`);
    refuseUnless(person && personOf(state.tree, personId), 'personGone');
    const resolved = resolveConsent(ctx, state, person);
    refuseUnless(!(await isBlockedBetween(ctx, uid, resolved.consenterId)), 'storyUnavailable');

    const storyPath = `stories/${resolved.id}`;
    const consentFields = buildStoryConsentFields(resolved);
    if (await family.get(storyPath, tx)) tx.update(family.ref(storyPath), consentFields);
    else tx.create(family.ref(storyPath), { ...buildEmptyStory(ctx), ...consentFields });
    writeConsent(ctx, tx, resolved);
    return resolved;
  });
  if (consent.status === 'pending') await notifyConsentRequested(ctx, consent);
  return { storyId: consent.id };
}

/** Records the caller's answer and updates every affected story in the same transaction. */
export async function answerConsent(ctx, { storyId, status }) {
  const changedConsents = await ctx.db.runTransaction(async (tx) => {
    const state = await loadConsentState(ctx, tx);
    const consent = state.consents.find(({ id }) => id === storyId);
    refuseUnless(consent?.consenterId === ctx.uid, 'notFound');
    const consents = applyConsentAnswer(state.consents, consent, status, ctx.now);
    return saveConsentState(ctx, tx, { ...state, consents });
  });
  const answeredConsents = changedConsents.filter(({ effectiveStatus }) => effectiveStatus === status);
  await runAll(answeredConsents, (consent) => notifyConsentAnswered(ctx, consent));
}
