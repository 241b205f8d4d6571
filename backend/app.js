import { onDocumentWritten } from 'firebase-functions/firestore';
import { HttpsError, onCall } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';
import { Refusal } from '@porchlight/core/refusal';
import { plainDocument } from '@porchlight/core/stored';
import jobs from './jobs/index.js';
import { createContext } from './lib/context.js';
import { route } from './lib/router.js';
import { runAll } from './lib/runAll.js';
import { runJob } from './lib/sweep.js';
import actions from './routes/index.js';
import triggers from './triggers/index.js';

const STATUS_OF = {
  signInAgain: 'unauthenticated',
  notMember: 'permission-denied',
  adminOnly: 'permission-denied',
  withheld: 'permission-denied',
  notAllowed: 'permission-denied',
  notFound: 'not-found',
  badInput: 'invalid-argument',
  requestTooLarge: 'invalid-argument',
  tooFast: 'resource-exhausted',
};

/** Every result has `details.reason`, which lets a client distinguish a failed action from a network failure. */
function convertToHttpsError(error) {
  if (error instanceof Refusal) {
    const { reason, values } = error;
    return new HttpsError(STATUS_OF[reason] ?? 'failed-precondition', reason, { reason, values });
  }
  logger.error('An action threw an unexpected error.', error);
  return new HttpsError('internal', 'serverError', { reason: 'serverError' });
}

// Google's front end appends the address that it saw; whatever comes before it is the caller's own claim.
const callerAddress = (request) => request.headers['x-forwarded-for']?.split(',').at(-1).trim() ?? 'direct';

/** The deployed functions. `makeServices` runs at the first request, since a deploy loads this without settings. */
export function createBackend(makeServices) {
  let services;
  const context = (familyId) => createContext((services ??= makeServices()), { familyId });

  const act = onCall({ memory: '2GiB', timeoutSeconds: 540 }, async ({ data, auth, rawRequest }) => {
    try {
      return await route(actions, context(), { data, token: auth?.token, ip: callerAddress(rawRequest) });
    } catch (error) {
      throw convertToHttpsError(error);
    }
  });

  const sweep = onSchedule({ schedule: 'every 1 minutes', memory: '2GiB', timeoutSeconds: 540 }, () =>
    runAll(Object.values(jobs), (job) => runJob(context(), job)),
  );

  // Triggers on the same documents share one deployed function, and so one cold start. Some cache whole trees.
  const watchers = [...Map.groupBy(triggers, (trigger) => trigger.document)].map(([document, group]) => [
    document.replace(/\/\{\w+\}/g, '').replaceAll('/', '_'),
    onDocumentWritten(
      { document: `families/{familyId}/${document}`, retry: true, memory: '1GiB' },
      ({ id, data, params }) => {
        const change = {
          eventId: id,
          before: plainDocument(data.before),
          after: plainDocument(data.after),
          params,
        };
        // The emulator emits an event for deleting a missing document, so a cascading delete would trigger itself.
        if (!change.before && !change.after) return null;
        return runAll(group, (trigger) => trigger.run(context(params.familyId), change));
      },
    ),
  ]);

  return { act, sweep, ...Object.fromEntries(watchers) };
}
