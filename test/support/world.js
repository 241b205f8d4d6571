import './testStack.js';
import { rejects } from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { FieldValue } from 'firebase-admin/firestore';
import { DAY } from '@porchlight/core/time';
import jobs from '../../backend/jobs/index.js';
import { route } from '../../backend/lib/router.js';
import { runJob } from '../../backend/lib/sweep.js';
import actions from '../../backend/routes/index.js';
import { createPerson, joinFamily, serverContext } from '../../dev/driver.js';

export { createAgent } from '../../dev/agents.js';
export { lettersTo } from '../../dev/backend/mailbox.js';
export * from '../../dev/driver.js';
export { scene } from '../../dev/sample/pictures.js';

/**
 * A new family for one test. `cast` maps each first name to a household id or null; the first is the admin. Gives
 * each person under their lower-case name, with `family`, the server's view of the documents.
 */
export async function makeFamily(cast) {
  const people = await Promise.all(Object.keys(cast).map((name) => createPerson(name)));
  const [admin, ...others] = people;
  Object.assign(
    admin,
    await admin.act('family.create', { name: 'The Lamplighters', displayName: admin.name }),
  );
  for (const person of others) await joinFamily(admin, person);

  const { db, family } = serverContext({ familyId: admin.familyId });
  const batch = db.batch();
  for (const [id, housemates] of Map.groupBy(people, ({ name }) => cast[name])) {
    if (!id) continue;
    batch.set(family.ref(`households/${id}`), {
      name: id,
      memberIds: housemates.map(({ uid }) => uid),
      archived: false,
    });
    housemates.forEach(({ uid }) => batch.update(family.ref(`members/${uid}`), { householdId: id }));
  }
  await batch.commit();
  return { family, ...Object.fromEntries(people.map((person) => [person.name.toLowerCase(), person])) };
}

/** Runs actions as someone signed out, from an address of their own. */
export function stranger(ip = randomUUID()) {
  return {
    act: (action, input, options) => route(actions, serverContext(options), { data: { action, input }, ip }),
  };
}

/** Runs one timed job for one family, at `now`, so that a leap in time leaves other tests alone. */
export function sweep(name, family, options) {
  const { due, run } = jobs[name];
  return runJob(serverContext(options), {
    due,
    run: (ctx, documents) => ctx.family?.id === family?.id && run(ctx, documents),
  });
}

export const refused = (promise, reason) => rejects(promise, { reason });

/** Retries `assertion` until it passes and returns its result. Rethrows its last error after `timeoutMs`. */
export async function waitUntil(assertion, timeoutMs = 60_000) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(150);
    }
  }
}

/** Adds a 30-day plan of `tier` to the payer's family without going through billing. */
export async function addPlan(payer, tier) {
  const { family, now } = serverContext({ familyId: payer.familyId });
  const { householdId } = await family.get(`members/${payer.uid}`);
  const plan = { payerId: payer.uid, householdId, tier, expiresAt: now + 30 * DAY };
  await family.ref().update({ plans: FieldValue.arrayUnion(plan) });
}

/** Returns the alerts in the person's inbox that have the given `kind`. */
export async function listAlerts(person, kind) {
  const { family } = serverContext({ familyId: person.familyId });
  const alerts = await family.list({ from: `members/${person.uid}/alerts` });
  return alerts.filter((alert) => alert.kind === kind);
}
