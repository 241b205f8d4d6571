import { deepEqual, equal, match, partialDeepStrictEqual } from 'node:assert/strict';
import { describe, test } from 'node:test';
import { buildAllDaySchedule, buildTimedSchedule } from '@porchlight/core/plan/events';
import { DAY, HOUR, MINUTE } from '@porchlight/core/time';
import { notifyEventChange } from '../../backend/models/plan/eventAlerts.js';
import { sendReminder } from '../../backend/models/plan/reminders.js';
import { createEventAs, createTaskAs, writeRsvpAs } from '../../dev/plan.js';
import { listAlerts, makeFamily, refused, serverContext, sweep, waitUntil } from '../support/world.js';

const { ann, ben, cat, family } = await makeFamily({ Cat: null, Ann: null, Ben: null });
await family.ref(`members/${ben.uid}/settings/timeZone`).set({ timeZone: 'America/Los_Angeles' });

const DISTANT_START = Date.parse('2099-07-04T19:00Z');

const createContext = (now) => serverContext({ familyId: family.id, now });
const buildSchedule = (startsAt) => buildTimedSchedule(startsAt, startsAt + HOUR);

async function listAlertsAbout(person, { path }) {
  return (await listAlerts(person, 'plan')).filter(({ sourcePath }) => sourcePath === path);
}

async function countAlerts(person, source, title) {
  return (await listAlertsAbout(person, source)).filter((alert) => alert.title === title).length;
}

const waitForAlert = (person, source, title) =>
  waitUntil(async () => equal(await countAlerts(person, source, title), 1));
const waitForFields = ({ path }, expected) =>
  waitUntil(async () => partialDeepStrictEqual(await family.get(path), expected));

/** Creates an event of Ann's with Ben invited, and waits for its trigger. */
async function createEvent(options) {
  const defaults = { title: 'Picnic', invitees: [ben], schedule: buildSchedule(DISTANT_START) };
  const event = await createEventAs(ann, { ...defaults, ...options });
  await waitForAlert(ben, event, 'Ann invited you to Picnic');
  return event;
}

const createTask = (options) => createTaskAs(ann, { title: 'Buy ice', assignee: ben, ...options });
const setStatus = (person, task, status, options) =>
  person.act('task.setStatus', { taskId: task.id, status }, options);

describe('event triggers', () => {
  test('an invitation alerts neither the creator nor an uninvited admin', async () => {
    const event = await createEvent();
    deepEqual([await listAlertsAbout(ann, event), await listAlertsAbout(cat, event)], [[], []]);
  });

  test('an invitation states the time in the recipient’s time zone', async () => {
    const [alert] = await listAlertsAbout(ben, await createEvent());
    match(alert.body, /Jul 4, 12:00\sPM PDT/);
  });

  test('an all-day date does not shift for a recipient west of UTC', async () => {
    const event = await createEvent({ schedule: buildAllDaySchedule('2099-07-04', '2099-07-04') });
    match((await listAlertsAbout(ben, event))[0].body, /Jul 4$/);
  });

  test('an edit alerts the invitees', async () => {
    const event = await createEvent();
    await family.ref(event.path).update({ place: 'The park' });
    await waitForAlert(ben, event, 'Ann changed the place of Picnic');
  });

  test('an added invitee receives an invitation', async () => {
    const event = await createEvent();
    await family.ref(event.path).update({ inviteeIds: [ann.uid, ben.uid, cat.uid] });
    await waitForAlert(cat, event, 'Ann invited you to Picnic');
  });

  test('a removed invitee is alerted without the edited title', async () => {
    const event = await createEvent();
    await family.ref(event.path).update({ title: 'Surprise for Ben', inviteeIds: [ann.uid] });
    await waitForAlert(ben, event, 'Picnic is no longer on your plan');
    equal((await listAlertsAbout(ben, event)).length, 2);
  });

  test('a delayed trigger does not alert a member who is no longer invited', async () => {
    const event = await createEvent();
    const staleEvent = { ...(await family.get(event.path)), inviteeIds: [ann.uid, cat.uid] };
    await notifyEventChange(createContext(), { before: null, after: staleEvent, changeId: 'delayed' });
    deepEqual(await listAlertsAbout(cat, event), []);
  });

  test('a repeated trigger alerts once', async () => {
    const event = await createEvent();
    const after = await family.get(event.path);
    const change = { before: { ...after, notes: 'Old' }, after, changeId: 'repeated' };
    await notifyEventChange(createContext(), change);
    await notifyEventChange(createContext(), change);
    equal(await countAlerts(ben, event, 'Ann changed the notes of Picnic'), 1);
  });

  test('a cancellation alerts the invitees', async () => {
    const event = await createEvent();
    await family.ref(event.path).update({ status: 'cancelled' });
    await waitForAlert(ben, event, 'Ann cancelled Picnic');
  });

  test('deleting an upcoming event sends a cancellation', async () => {
    const event = await createEvent();
    await family.ref(event.path).delete();
    await waitForAlert(ben, event, 'Ann cancelled Picnic');
  });

  test('deleting an event deletes its RSVPs', async () => {
    const event = await createEvent();
    await writeRsvpAs(ben, event.id, 'yes');
    await family.ref(event.path).delete();
    await waitUntil(async () => equal(await family.count({ from: `${event.path}/rsvps` }), 0));
  });

  test('deleting an event unlinks its tasks', async () => {
    const event = await createEvent();
    const task = await createTask({ eventId: event.id });
    await family.ref(event.path).delete();
    await waitForFields(task, { eventId: null });
  });

  test('the event holds the latest RSVP answer', async () => {
    const event = await createEvent();
    await writeRsvpAs(ben, event.id, 'yes');
    await writeRsvpAs(ben, event.id, 'maybe');
    await waitForFields(event, { rsvps: { [ben.uid]: 'maybe' } });
  });
});

describe('reminders', () => {
  const startsAt = Date.now() + 3 * DAY;
  const remindAt = startsAt - HOUR;
  const createUpcomingEvent = () => createEvent({ schedule: buildSchedule(startsAt) });
  const runReminders = (now) => sweep('sendEventReminders', family, { now });
  const countReminders = (person, event) => countAlerts(person, event, 'Coming up: Picnic');

  test('no reminder is sent early', async () => {
    const event = await createUpcomingEvent();
    await runReminders(remindAt - 1);
    equal(await countReminders(ben, event), 0);
  });

  test('a reminder reaches the creator and the invitees only', async () => {
    const event = await createUpcomingEvent();
    await runReminders(remindAt);
    deepEqual(await Promise.all([ann, ben, cat].map((person) => countReminders(person, event))), [1, 1, 0]);
  });

  test('two sweeps that read the same event remind once', async () => {
    const event = await createUpcomingEvent();
    const dueEvent = await family.get(event.path);
    await runReminders(remindAt);
    await sendReminder(createContext(remindAt), dueEvent);
    equal(await countReminders(ben, event), 1);
  });

  test('an invitee who declined is not reminded', async () => {
    const event = await createEvent({ schedule: buildSchedule(startsAt), rsvps: { [ben.uid]: 'no' } });
    await runReminders(remindAt);
    equal(await countReminders(ben, event), 0);
  });

  test('an all-day event reminds each invitee in their own morning', async () => {
    const event = await createEvent({ schedule: buildAllDaySchedule('2098-07-04', '2098-07-04') });
    async function countRemindersAt(time) {
      await sendReminder(createContext(Date.parse(time)), await family.get(event.path));
      return Promise.all([ann, ben].map((person) => countReminders(person, event)));
    }
    deepEqual(await countRemindersAt('2098-07-03T09:00Z'), [1, 0]);
    equal((await family.get(event.path)).remindAt, Date.parse('2098-07-03T09:00-07:00'));
    deepEqual(await countRemindersAt('2098-07-03T09:00-07:00'), [1, 1]);
  });

  test('a cancelled event sends no reminder', async () => {
    const event = await createUpcomingEvent();
    await family.ref(event.path).update({ status: 'cancelled' });
    await runReminders(remindAt);
    equal(await countReminders(ben, event), 0);
  });

  test('postponing an event after its reminder schedules another', async () => {
    const event = await createUpcomingEvent();
    await runReminders(remindAt);
    await family
      .ref(event.path)
      .update({ startsAt: new Date(startsAt + DAY), endsAt: new Date(startsAt + DAY) });
    await waitForFields(event, { remindAt: remindAt + DAY });
  });

  test('an event created within its last hour has no reminder', async () => {
    const event = await createEvent({ schedule: buildSchedule(Date.now() + 30 * MINUTE) });
    equal((await family.get(event.path)).remindAt, undefined);
  });
});

describe('tasks', () => {
  test('the assignee is alerted with the unshifted due date', async () => {
    const task = await createTask({ dueAt: '2099-07-04' });
    await waitForAlert(ben, task, 'Ann gave you a task');
    match((await listAlertsAbout(ben, task))[0].body, /^Buy ice.*Jul 4$/);
  });

  test('completion by the assignee alerts the creator', async () => {
    const task = await createTask();
    await setStatus(ben, task, 'done');
    await waitForAlert(ann, task, 'Ben finished a task');
  });

  test('completion moves updatedAt, by which digests select tasks', async () => {
    const task = await createTask();
    const now = Date.now() + HOUR;
    await setStatus(ben, task, 'done', { now });
    equal((await family.get(task.path)).updatedAt, now);
  });

  test('a repeated completion keeps the first completedAt', async () => {
    const task = await createTask();
    const now = Date.now();
    await setStatus(ben, task, 'done', { now });
    await setStatus(ben, task, 'done', { now: now + HOUR });
    equal((await family.get(task.path)).completedAt, now);
  });

  test('an admin cannot complete another member’s task', async () => {
    await refused(setStatus(cat, await createTask(), 'done'), 'notFound');
  });

  test('reopening unarchives a task', async () => {
    const task = await createTask({ status: 'done', archived: true, completedAt: new Date(0) });
    await setStatus(ben, task, 'open');
    partialDeepStrictEqual(await family.get(task.path), { status: 'open', archived: false });
  });

  test('reassignment moves the alert to the new assignee', async () => {
    const task = await createTask();
    await waitForAlert(ben, task, 'Ann gave you a task');
    await family.ref(task.path).update({ assigneeId: cat.uid });
    await waitForAlert(cat, task, 'Ann gave you a task');
    deepEqual(await listAlertsAbout(ben, task), []);
  });
});

describe('archiving', () => {
  const isArchived = async ({ path }) => (await family.get(path)).archived;

  test('only events that ended over a day ago are archived', async () => {
    const oldEvent = await createEventAs(ann, {
      title: 'Old',
      schedule: buildSchedule(Date.now() - 2 * DAY),
    });
    const recentEvent = await createEventAs(ann, {
      title: 'Recent',
      schedule: buildSchedule(Date.now() - 2 * HOUR),
    });
    await sweep('archiveEvents', family);
    deepEqual([await isArchived(oldEvent), await isArchived(recentEvent)], [true, false]);
  });

  test('only completed tasks are archived', async () => {
    const [doneTask, overdueTask] = await Promise.all([createTask(), createTask({ dueAt: '2020-01-01' })]);
    await setStatus(ben, doneTask, 'done');
    await sweep('archiveTasks', family, { now: Date.now() + 2 * DAY });
    deepEqual([await isArchived(doneTask), await isArchived(overdueTask)], [true, false]);
  });
});
