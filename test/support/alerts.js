import './testStack.js';
import { randomUUID } from 'node:crypto';
import { queryDigestsByMember } from '@porchlight/core/queries/digests';
import { activeMembers } from '@porchlight/core/queries/family';
import { syncDigestSchedule } from '../../backend/models/digests/schedule.js';
import { getSettingsPath } from '../../backend/models/memberSettings.js';
import { serverContext, sweep } from './world.js';

export { createAiStandIn, listAiRequests, setAiBehavior } from '../../dev/backend/ai.js';
export { listPushes } from '../../dev/backend/push.js';

const getFamily = ({ familyId }) => serverContext({ familyId }).family;

/** Replaces the person's private settings document `name`. */
export const setSettings = (person, name, fields) =>
  getFamily(person).ref(getSettingsPath(person.uid, name)).set(fields);

/** Registers a device for `person` and returns its push token. */
export async function registerDevice(person, token = randomUUID()) {
  await person.act('pushToken.register', { token, platform: 'ios' });
  return token;
}

/** Runs the digest job for `family` at `nowMs`, without waiting for the trigger that creates schedules. */
export async function runDigestJob(family, nowMs, services) {
  for (const { id } of await family.list(activeMembers())) {
    if (await family.get(`digestSchedules/${id}`)) continue;
    await syncDigestSchedule(serverContext({ familyId: family.id }), id);
  }
  await sweep('digests', family, { now: nowMs, services });
}

/** Returns the person's digests, newest first. */
export const listDigests = (person) => getFamily(person).list(queryDigestsByMember(person.uid));
