import { isDeepStrictEqual } from 'node:util';
import { allMembers } from '@porchlight/core/queries/family';
import { queryMergeTarget, queryStoryConsents } from '@porchlight/core/queries/stories';
import { getEffectiveStatus } from '@porchlight/core/stories/consent';
import { personOf } from '@porchlight/core/tree';
import { runAll } from '../../lib/runAll.js';
import { loadTree } from '../tree/index.js';

export const UNPUBLISHED_FIELDS = { status: 'draft', publishedAt: null };

const convertToDate = (timeMs) => (timeMs === null ? null : new Date(timeMs));

/** Returns `consent` with the id of the person that its person was merged into, if there is one. */
async function resolveMergedPerson({ family }, tree, consent) {
  if (personOf(tree, consent.personId)) return consent;
  const [target] = await family.list(queryMergeTarget(consent.personId));
  return target ? { ...consent, personId: target.id } : consent;
}

/**
 * Returns the `state` that core/stories/consent.js takes, with `storedConsents`. Only the consents are read in `tx`,
 * which serializes consent changes without locking the tree or the members.
 */
export async function loadConsentState(ctx, tx) {
  const storedConsents = await ctx.family.list(queryStoryConsents(), tx);
  const [{ tree }, members] = await Promise.all([loadTree(ctx), ctx.family.list(allMembers())]);
  const consents = await runAll(storedConsents, (consent) => resolveMergedPerson(ctx, tree, consent));
  return { tree, members, consents, storedConsents };
}

/** Returns the fields that a story copies from its consent. A story without consent is unpublished. */
export const buildStoryConsentFields = (consent) => ({
  personId: consent.personId,
  personName: consent.personName,
  consenterId: consent.consenterId,
  consentStatus: consent.effectiveStatus,
  consentAt: convertToDate(consent.answeredAt),
  ...(consent.effectiveStatus !== 'granted' && UNPUBLISHED_FIELDS),
});

export function writeConsent({ family }, tx, { id, requestedAt, answeredAt, ...fields }) {
  tx.set(family.ref(`storyConsents/${id}`), {
    ...fields,
    requestedAt: new Date(requestedAt),
    answeredAt: convertToDate(answeredAt),
  });
}

/** Writes each of `state.consents` that differs from its stored version, updates its story, and returns those. */
export async function saveConsentState(ctx, tx, state) {
  const { family } = ctx;
  const changedConsents = state.consents
    .map((consent) => ({ ...consent, effectiveStatus: getEffectiveStatus(state, consent) }))
    .filter((consent, index) => !isDeepStrictEqual(consent, state.storedConsents[index]));
  const storyPaths = changedConsents.map(({ id }) => `stories/${id}`);
  const stories = await family.getAll(storyPaths, tx);

  changedConsents.forEach((consent, index) => {
    writeConsent(ctx, tx, consent);
    if (stories[index]) tx.update(family.ref(storyPaths[index]), buildStoryConsentFields(consent));
  });
  return changedConsents;
}

/** Re-evaluates every consent against the current tree and members. Idempotent. */
export async function syncConsents(ctx) {
  if ((await ctx.family.count(queryStoryConsents())) === 0) return;
  await ctx.db.runTransaction(async (tx) => saveConsentState(ctx, tx, await loadConsentState(ctx, tx)));
}
