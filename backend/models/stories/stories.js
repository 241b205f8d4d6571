import { refuseUnless } from '@porchlight/core/refusal';
import { getEffectiveStatus } from '@porchlight/core/stories/consent';
import { isConcurrentEdit, mergeDraft } from '@porchlight/core/stories/drafts';
import { isDraftRequired } from '@porchlight/core/stories/limits';
import { buildSuggestionPrompt } from '@porchlight/core/stories/prompt';
import { runWithinDailyLimit } from '../aiAccess.js';
import { deleteAlertsBySource } from '../alerts.js';
import { notifyStoryPublished } from './alerts.js';
import { UNPUBLISHED_FIELDS, loadConsentState } from './consentState.js';

const SUGGESTION_TOKENS_MAX = 1000;

async function getOwnStory({ family, uid }, storyId, tx) {
  const story = await family.get(`stories/${storyId}`, tx);
  refuseUnless(story?.authorId === uid, 'notFound');
  return story;
}

/** Returns the consent of `storyId` if it is granted. `story.consentStatus` can lag behind a tree edit. */
function requireGrantedConsent(state, storyId) {
  const consent = state.consents.find(({ id }) => id === storyId);
  const status = consent ? getEffectiveStatus(state, consent) : 'declined';
  refuseUnless(status !== 'declined', 'storyDeclined');
  refuseUnless(status === 'granted', 'storyConsentPending');
  return consent;
}

/** Stores the draft; see `mergeDraft`. Idempotent, so the outbox can repeat it. */
export function saveDraft(ctx, { storyId, ...draft }) {
  return ctx.db.runTransaction(async (tx) => {
    const story = await getOwnStory(ctx, storyId, tx);
    const fields = mergeDraft(story, draft);
    if (!fields) return;
    refuseUnless(story.consentStatus !== 'declined', 'storyDeclined');
    refuseUnless(story.status === 'draft', 'storyPublished');
    tx.update(ctx.family.ref(`stories/${storyId}`), fields);
  });
}

export async function dismissConflict(ctx, { storyId }) {
  await getOwnStory(ctx, storyId);
  await ctx.family.ref(`stories/${storyId}`).update({ conflictText: '' });
}

/** Returns `{text}`, an AI suggestion of `kind` for the draft `text`. The story itself is never changed. */
export async function createSuggestion(ctx, { storyId, kind, text }) {
  await getOwnStory(ctx, storyId);
  const state = await loadConsentState(ctx);
  const { personId } = requireGrantedConsent(state, storyId);
  refuseUnless(text.trim() || !isDraftRequired(kind), 'storyEmpty');
  const person = await ctx.family.get(`persons/${personId}`);
  refuseUnless(person, 'personGone');

  const prompt = buildSuggestionPrompt({ tree: state.tree, person, kind, text });
  const suggestion = await runWithinDailyLimit(ctx, 'suggestion', () =>
    ctx.services.ai.write({ ...prompt, userId: ctx.uid, maxTokens: SUGGESTION_TOKENS_MAX }),
  );
  return { text: suggestion };
}

export async function publishStory(ctx, { storyId, ...draft }) {
  refuseUnless(draft.text.trim(), 'storyEmpty');
  const consent = await ctx.db.runTransaction(async (tx) => {
    const state = await loadConsentState(ctx, tx);
    const story = await getOwnStory(ctx, storyId, tx);
    const grantedConsent = requireGrantedConsent(state, storyId);
    const isLatest = draft.editedAt >= story.editedAt && !isConcurrentEdit(story, draft);
    // Publishing makes the whole document readable, including `conflictText`.
    refuseUnless(isLatest && !story.conflictText, 'storyConflict');
    const fields = { ...draft, status: 'published', publishedAt: new Date(ctx.now) };
    tx.update(ctx.family.ref(`stories/${storyId}`), fields);
    return grantedConsent;
  });
  await notifyStoryPublished(ctx, consent);
}

export async function unpublishStory(ctx, { storyId }) {
  await getOwnStory(ctx, storyId);
  await ctx.family.ref(`stories/${storyId}`).update(UNPUBLISHED_FIELDS);
  await deleteAlertsBySource(ctx, `stories/${storyId}`);
}

/** Deletes the story and cancels an unanswered request. An answer stays on record, so a refusal outlives the story. */
export async function deleteStory(ctx, { storyId }) {
  const { db, family } = ctx;
  const deletedPaths = await db.runTransaction(async (tx) => {
    const consent = await family.get(`storyConsents/${storyId}`, tx);
    await getOwnStory(ctx, storyId, tx);
    const paths = [`stories/${storyId}`];
    if (consent?.status === 'pending') paths.push(`storyConsents/${storyId}`);
    paths.forEach((path) => tx.delete(family.ref(path)));
    return paths;
  });
  for (const path of deletedPaths) await deleteAlertsBySource(ctx, path);
}
