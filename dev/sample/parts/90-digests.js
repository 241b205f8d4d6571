import { queryPostsSince } from '@porchlight/core/queries/digests';
import { commentsOn } from '@porchlight/core/queries/wall';
import { DAY, MINUTE } from '@porchlight/core/time';
import digestJobs from '../../../backend/jobs/digests.js';
import { syncPostResponse } from '../../../backend/models/digests/postResponses.js';
import { getSchedulePath } from '../../../backend/models/digests/schedule.js';
import { getSettingsPath } from '../../../backend/models/memberSettings.js';
import { setAiBehavior } from '../../backend/ai.js';

const ELENA_DIGEST_BODY =
  'A full week! Kenji turned six among his blue balloons, the first snow reached Orchard Lane, and Rosa went back to the bench where Miguel proposed. Tamales at Abuela’s are coming up, and the corn husks are your job.';

/** Records the sample's comments for digests without waiting for their triggers. */
async function recordComments(ctx) {
  for (const { id: postId } of await ctx.family.list(queryPostsSince(0))) {
    for (const { id } of await ctx.family.list(commentsOn(postId))) {
      await syncPostResponse(ctx, { type: 'comment', postId, sourcePath: `posts/${postId}/comments/${id}` });
    }
  }
}

/** Creates each member's digest of the past week. Runs last, so that it covers the other parts' activity. */
export default async function seedDigests({ ctx, people }) {
  const { family } = ctx;
  await family.ref(getSettingsPath(people.elena.uid, 'digest')).set({ aiDigestConsent: true });
  await family.ref(getSettingsPath(people.rosa.uid, 'digest')).set({ digestFrequency: 'weekly' });
  await family.ref(getSettingsPath(people.rosa.uid, 'notifications')).set({ quietHoursEnabled: true });
  await recordComments(ctx);

  const nowMs = Date.now();
  const weekAgo = new Date(nowMs - 7 * DAY);
  const schedulePaths = Object.values(people).map(({ uid }) => getSchedulePath(uid));
  for (const path of schedulePaths) {
    await family.ref(path).set({ dueAt: new Date(nowMs), periodStart: weekAgo, scannedUntil: weekAgo });
  }
  await setAiBehavior(people.elena.uid, { reply: ELENA_DIGEST_BODY });
  // The job ends a period one minute before its own clock.
  await digestJobs.digests.run({ ...ctx, now: nowMs + MINUTE }, await family.getAll(schedulePaths));
  await setAiBehavior(people.elena.uid, {});
}
