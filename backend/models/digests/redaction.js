import { isDeepStrictEqual } from 'node:util';
import { canSee } from '@porchlight/core/audience';
import { buildPlainContent, removeItems } from '@porchlight/core/digest';
import { refreshPostQuotes } from '@porchlight/core/digestSections';
import { collectionOf } from '@porchlight/core/ids';
import { canSeeEvent } from '@porchlight/core/plan/events';
import { canSeeTask } from '@porchlight/core/plan/tasks';
import { queryDigestsBySource, queryRevocationsSince } from '@porchlight/core/queries/digests';
import { DAY } from '@porchlight/core/time';
import { runAll } from '../../lib/runAll.js';
import { deleteAlertsBySource } from '../alerts.js';

const ACCESS_CHECKS = { posts: canSee, events: canSeeEvent, tasks: canSeeTask };

/**
 * Removes the items matching `predicate` from a stored digest. An AI-written body can mention them, so it reverts
 * to the plain one. A digest left empty is deleted with its alert.
 */
export async function redactDigest(ctx, digestId, predicate) {
  const { db, family } = ctx;
  const path = `digests/${digestId}`;
  const isDeleted = await db.runTransaction(async (tx) => {
    const digest = await family.get(path, tx);
    if (!digest) return true;
    const sections = removeItems(digest.sections, predicate);
    if (sections.length === 0) tx.delete(family.ref(path));
    else tx.update(family.ref(path), buildPlainContent(sections));
    return sections.length === 0;
  });
  if (isDeleted) await deleteAlertsBySource(ctx, path);
}

/** Redacts those of `sourcePaths` that the digest's member can no longer see. */
export async function redactInaccessibleItems(ctx, { id, memberId }, sourcePaths) {
  const paths = sourcePaths.filter((path) => collectionOf(path) in ACCESS_CHECKS);
  const [member, ...sources] = await ctx.family.getAll([`members/${memberId}`, ...paths]);
  const hiddenPaths = paths.filter(
    (path, index) => !ACCESS_CHECKS[collectionOf(path)](sources[index], member),
  );
  if (hiddenPaths.length > 0)
    await redactDigest(ctx, id, ({ sourcePath }) => hiddenPaths.includes(sourcePath));
}

/** Replaces the digest's quotations of an edited post. An AI-written body can repeat them, so it reverts too. */
function refreshDigestQuotes({ db, family }, digestId, postPath) {
  return db.runTransaction(async (tx) => {
    const digest = await family.get(`digests/${digestId}`, tx);
    const post = await family.get(postPath);
    if (!digest || !post) return;
    const sections = refreshPostQuotes(digest.sections, post);
    if (!isDeepStrictEqual(sections, digest.sections))
      tx.update(family.ref(`digests/${digestId}`), buildPlainContent(sections));
  });
}

async function revalidateSource(ctx, sourcePath) {
  const digests = await ctx.family.list(queryDigestsBySource(sourcePath));
  await runAll(digests, (digest) => redactInaccessibleItems(ctx, digest, [sourcePath]));
  if (collectionOf(sourcePath) === 'posts')
    await runAll(digests, ({ id }) => refreshDigestQuotes(ctx, id, sourcePath));
}

/**
 * Redacts the post, event or task at `sourcePath` from the digests of members who lost access to it, and
 * replaces a post's edited text in the others. The revocation is recorded first, for a sweep that has read the source
 * but has not stored its digests yet.
 */
export async function revokeSource(ctx, sourcePath) {
  const { family, now } = ctx;
  await family
    .ref(`revocations/${sourcePath.replace('/', '_')}`)
    .set({ sourcePath, recordedAt: new Date(now), expiresAt: new Date(now + DAY) });
  await revalidateSource(ctx, sourcePath);
}

/** Applies the revocations recorded after `sinceMs` again. */
export async function replayRevocations(ctx, sinceMs) {
  const revocations = await ctx.family.list(queryRevocationsSince(sinceMs));
  await runAll(revocations, ({ sourcePath }) => revalidateSource(ctx, sourcePath));
}
