import * as logger from 'firebase-functions/logger';
import {
  queryDueDigestSchedules,
  queryExpiredDigests,
  queryExpiredPostResponses,
  queryExpiredRevocations,
  queryUndeliveredDigests,
} from '@porchlight/core/queries/digests';
import { MINUTE } from '@porchlight/core/time';
import { createExpiryJob } from '../lib/batches.js';
import { runAll } from '../lib/runAll.js';
import { loadFamilyActivity } from '../models/digests/activity.js';
import { createDigest } from '../models/digests/creation.js';
import { deliverDigest, retryDelivery } from '../models/digests/delivery.js';
import { replayRevocations } from '../models/digests/redaction.js';

// A period ends this long before the sweep, so that every write with a timestamp inside it has committed.
const COMMIT_MARGIN_MS = MINUTE;

/** Returns a rejection handler that logs the error and yields null. The failed work stays due for a later sweep. */
const createErrorLogger = (description) => (error) => {
  logger.error(`${description} failed.`, error);
  return null;
};

async function sendDueDigests(ctx, schedules) {
  const untilMs = ctx.now - COMMIT_MARGIN_MS;
  const dueSchedules = schedules.filter(({ scannedUntil }) => scannedUntil < untilMs);
  if (dueSchedules.length === 0) return;
  const sinceMs = Math.min(...dueSchedules.map(({ scannedUntil }) => scannedUntil));
  const activity = await loadFamilyActivity(ctx, { sinceMs, untilMs });

  // Every plain digest is stored before any AI or mail request, so a slow service cannot cause one to be lost.
  const digests = await runAll(dueSchedules, (schedule) =>
    createDigest(ctx, schedule, activity, untilMs).catch(
      createErrorLogger(`Creating the digest of member "${schedule.id}"`),
    ),
  );
  await replayRevocations(ctx, untilMs);
  await runAll(digests.filter(Boolean), (digest) =>
    deliverDigest(ctx, digest, { allowAi: true }).catch(
      createErrorLogger(`Delivering digest "${digest.id}"`),
    ),
  );
}

export default {
  digests: { due: queryDueDigestSchedules, run: sendDueDigests },
  undeliveredDigests: {
    due: queryUndeliveredDigests,
    run: (ctx, digests) => runAll(digests, (digest) => retryDelivery(ctx, digest)),
  },
  expiredDigests: createExpiryJob(queryExpiredDigests),
  expiredPostResponses: createExpiryJob(queryExpiredPostResponses),
  expiredRevocations: createExpiryJob(queryExpiredRevocations),
};
