import { buildTimedSchedule } from '@porchlight/core/plan/events';
import { DAY, HOUR } from '@porchlight/core/time';
import { serverContext } from './driver.js';

const getFamily = (person) => serverContext({ familyId: person.familyId }).family;

async function createDocument(person, collection, data) {
  const id = person.newId();
  const path = `${collection}/${id}`;
  await getFamily(person).ref(path).set(data);
  return { id, path };
}

/** Returns an event document as the app writes it. `schedule` defaults to one hour, a week after `createdAt`. */
export function buildEventDocument(creator, { invitees = [], createdAt = Date.now(), schedule, ...fields }) {
  const { startsAt, endsAt, ...dates } =
    schedule ?? buildTimedSchedule(createdAt + 7 * DAY, createdAt + 7 * DAY + HOUR);
  return {
    creatorId: creator.uid,
    place: '',
    notes: '',
    ...dates,
    startsAt: new Date(startsAt),
    endsAt: new Date(endsAt),
    inviteeIds: [...new Set([creator, ...invitees].map(({ uid }) => uid))],
    status: 'scheduled',
    archived: false,
    createdAt: new Date(createdAt),
    updatedAt: new Date(createdAt),
    ...fields,
  };
}

/** Returns a task document as the app writes it. */
export const buildTaskDocument = (creator, { assignee = creator, createdAt = Date.now(), ...fields }) => ({
  creatorId: creator.uid,
  assigneeId: assignee.uid,
  dueAt: null,
  eventId: null,
  status: 'open',
  archived: false,
  createdAt: new Date(createdAt),
  updatedAt: new Date(createdAt),
  ...fields,
});

/** Both resolve to `{id, path}`. */
export const createEventAs = (creator, options) =>
  createDocument(creator, 'events', buildEventDocument(creator, options));
export const createTaskAs = (creator, options) =>
  createDocument(creator, 'tasks', buildTaskDocument(creator, options));

export const writeRsvpAs = (person, eventId, answer) =>
  getFamily(person)
    .ref(`events/${eventId}/rsvps/${person.uid}`)
    .set({ eventId, memberId: person.uid, answer });
