import { readFile } from 'node:fs/promises';
import { addDaysToKey, formatDateKey } from '@porchlight/core/dateKeys';
import { buildAllDaySchedule, buildTimedSchedule } from '@porchlight/core/plan/events';
import { DAY } from '@porchlight/core/time';
import { createEventAs, createTaskAs } from '../../dev/plan.js';
import { seedTree } from '../support/tree.js';
import {
  button,
  expect,
  field,
  inspect,
  makeFamily,
  readyForOffline,
  shown,
  test,
} from './support/journey.js';

const getRadio = (scope, name) => scope.getByRole('radio', { name, exact: true });
const getCheckbox = (scope, name) => scope.getByRole('checkbox', { name, exact: true });
const getPicker = (page, label) => page.getByLabel(label, { exact: true });
const getDateKey = (dayOffset) => addDaysToKey(formatDateKey(Date.now(), 'UTC'), dayOffset);

const openPlan = (device, person, options) => device(person, { path: '/plan', ...options });

async function chooseMenuAction(page, menuName, actionName) {
  await button(page, menuName).click();
  await button(page, actionName).click();
}

/** Waits until the offline cache contains `text`. */
const waitUntilCached = (page, text) =>
  page.waitForFunction(
    (expected) => Object.values(localStorage).some((value) => value.includes(expected)),
    text,
  );

test('an event is created for a household in the creator’s time zone @events', async ({ device }) => {
  const { ann, ben, family } = await makeFamily({ Ann: 'North', Ben: 'South', Cat: 'East' });
  const page = await openPlan(device, ann, { timezoneId: 'America/Los_Angeles' });
  await expect(shown(page, 'Nothing planned yet')).toBeVisible();
  await inspect(page, 'plan-empty');
  await button(page, 'Add to the plan').click();
  await inspect(page, 'plan-add-menu');
  await button(page, 'New event').click();

  await field(page, 'Title').fill('Reunion call');
  await getPicker(page, 'Start date').fill('2040-03-17');
  await getPicker(page, 'Start time').fill('09:00');
  await getPicker(page, 'End time').fill('08:00');
  await expect(shown(page, 'The end cannot be before the start.')).toBeVisible();
  await inspect(page, 'plan-event-form');
  await getPicker(page, 'End time').fill('10:30');
  await getCheckbox(page, 'South').click();
  await button(page, 'Create event').click();

  await expect(button(page, 'Reunion call')).toContainText(/9:00\sAM – 10:30\sAM/);
  await expect
    .poll(() => family.list({ from: 'events' }))
    .toMatchObject([{ startsAt: Date.parse('2040-03-17T16:00Z'), inviteeIds: [ann.uid, ben.uid] }]);
});

test('invitees see local times and each other’s answers @events', async ({ device }) => {
  const { ann, ben, cat } = await makeFamily({ Ann: null, Ben: null, Cat: null });
  // On this date the United States is on daylight-saving time and the United Kingdom is not.
  const schedule = buildTimedSchedule(Date.parse('2040-03-17T16:00Z'), Date.parse('2040-03-17T17:00Z'));
  const details = { title: 'Reunion call', place: 'Grandma’s porch', notes: 'Bring your calendars.' };
  const event = await createEventAs(ann, { ...details, invitees: [ben, cat], schedule });
  const path = `/event/${event.id}`;
  const [londonPage, tokyoPage] = await Promise.all([
    device(ben, { path, timezoneId: 'Europe/London' }),
    device(cat, { path, timezoneId: 'Asia/Tokyo' }),
  ]);
  await expect(shown(londonPage, /^4:00\sPM – 5:00\sPM$/)).toBeVisible();
  await expect(shown(tokyoPage, /^1:00\sAM – 2:00\sAM$/)).toBeVisible();
  await expect(shown(tokyoPage, 'Sunday, March 18, 2040')).toBeVisible();

  await getRadio(londonPage, 'Maybe').click();
  await expect(tokyoPage.getByRole('group', { name: 'Maybe · 1' })).toContainText('Ben');
  await expect(tokyoPage.getByRole('group', { name: 'No answer yet · 1' })).toContainText('Cat');
  await inspect(londonPage, 'plan-event');
});

test.describe('in a shared family', () => {
  let ann, ben, cat, family;
  test.beforeAll(async () => {
    ({ ann, ben, cat, family } = await makeFamily({ Cat: null, Ann: null, Ben: null }));
  });

  test('an uninvited admin cannot open an event @events', async ({ device }) => {
    const event = await createEventAs(ann, { title: 'Surprise for Cat', invitees: [ben] });
    const page = await device(cat, { path: `/event/${event.id}` });
    await expect(shown(page, 'Not available')).toBeVisible();
  });

  test('an all-day event keeps its date on screen and in its .ics file @events', async ({ device }) => {
    const schedule = buildAllDaySchedule('2040-07-04', '2040-07-04');
    const event = await createEventAs(ann, { title: 'Lake day', invitees: [ben], schedule });
    const page = await device(ben, { path: `/event/${event.id}`, timezoneId: 'Pacific/Honolulu' });
    await expect(shown(page, 'Wednesday, July 4, 2040')).toBeVisible();
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      button(page, 'Add to calendar').click(),
    ]);
    expect(download.suggestedFilename()).toBe('Lake-day.ics');
    expect(await readFile(await download.path(), 'utf8')).toContain('DTSTART;VALUE=DATE:20400704');
  });

  test('the creator edits, cancels and deletes an event @events', async ({ device }) => {
    const event = await createEventAs(ann, { title: 'Picnic', invitees: [ben] });
    const page = await device(ann, { path: `/event/${event.id}` });
    await chooseMenuAction(page, 'Event options', 'Edit event');
    await field(page, 'Place').fill('The park');
    await button(page, 'Close').click();
    await inspect(page, 'plan-discard');
    await button(page, 'Keep editing').click();
    await button(page, 'Save').click();
    await expect.poll(() => family.get(event.path)).toMatchObject({ place: 'The park' });

    await chooseMenuAction(page, 'Event options', 'Call off this event');
    await inspect(page, 'plan-cancel');
    await button(page, 'Call it off').click();
    await expect(shown(page, 'This event was cancelled.')).toBeVisible();
    await expect.poll(() => family.get(event.path)).toMatchObject({ status: 'cancelled' });

    await button(page, 'Event options').click();
    await inspect(page, 'plan-options');
    await button(page, 'Delete event').click();
    await button(page, 'Delete').click();
    await expect.poll(() => family.get(event.path)).toBeNull();
  });

  test('a task is assigned from its event @events', async ({ device }) => {
    const event = await createEventAs(ann, { title: 'Barbecue', invitees: [ben] });
    const page = await device(ann, { path: `/event/${event.id}` });
    await button(page, 'Add a task').click();
    await field(page, 'What needs doing').fill('Buy charcoal');
    await getPicker(page, 'Due date').fill('2040-07-03');
    await getRadio(page, 'Ben').click();
    await inspect(page, 'plan-task-form');
    await button(page, 'Create task').click();
    await expect(button(page, 'Buy charcoal')).toContainText('For Ben · Due Jul 3, 2040');
    await expect
      .poll(() => family.list({ from: 'tasks', where: [['eventId', '==', event.id]] }))
      .toMatchObject([{ assigneeId: ben.uid, dueAt: '2040-07-03' }]);
  });

  test('the assignee completes and reopens an overdue task @events', async ({ device }) => {
    const task = await createTaskAs(ann, { title: 'Book the cabin', assignee: ben, dueAt: getDateKey(-3) });
    const page = await device(ben, { path: `/task/${task.id}` });
    await expect(shown(page, 'Overdue')).toBeVisible();
    await inspect(page, 'plan-task');
    await button(page, 'Mark as done').click();
    await expect.poll(() => family.get(task.path)).toMatchObject({ status: 'done' });
    await button(page, 'Reopen').click();
    await expect.poll(() => family.get(task.path)).toMatchObject({ status: 'open' });
  });

  test('the calendar shows an archived event of the previous month @events', async ({ device }) => {
    const date = addDaysToKey(`${getDateKey(0).slice(0, 7)}-01`, -10);
    await createEventAs(cat, {
      title: 'Old dinner',
      schedule: buildAllDaySchedule(date, date),
      archived: true,
    });
    const page = await openPlan(device, cat);
    await button(page, 'Previous month').click();
    await getRadio(page, /1 thing planned/).click();
    await expect(button(page, 'Old dinner')).toBeVisible();
    await inspect(page, 'plan-day');
  });
});

test('the views filter events, tasks and birthdays @events', async ({ device }) => {
  const { ann, ben } = await makeFamily({ Ann: null, Ben: null });
  const pastSchedule = buildAllDaySchedule('2020-12-24', '2020-12-26');
  const birthDate = `1980${getDateKey(3).slice(4)}`;
  await seedTree(ann, {
    persons: [{ id: 'p1', memberId: ann.uid, givenName: 'Ann', surname: 'Lee', sex: 'f', birthDate }],
  });
  await createEventAs(ann, { title: 'Sunday lunch', place: 'Orchard Lane', invitees: [ben] });
  await createEventAs(ann, {
    title: 'Winter holiday',
    invitees: [ben],
    schedule: pastSchedule,
    archived: true,
  });
  await createTaskAs(ann, { title: 'Order the cake', assignee: ben, dueAt: getDateKey(-2) });
  const page = await openPlan(device, ben);
  await expect(button(page, 'Order the cake')).toContainText('Overdue');
  await expect(button(page, 'Ann Lee’s birthday')).toBeVisible();
  await expect(button(page, 'Sunday lunch')).toContainText('Please answer');
  await inspect(page, 'plan');

  await getRadio(page, 'Mine').click();
  await expect(button(page, 'Order the cake')).toBeVisible();
  await expect(button(page, 'Sunday lunch')).toHaveCount(0);

  await getRadio(page, 'Past').click();
  await expect(button(page, 'Winter holiday')).toBeVisible();
  await expect(button(page, 'Order the cake')).toHaveCount(0);
  await inspect(page, 'plan-past');
});

test('Plan opens offline on a later day, and queues an RSVP and a completion @events', async ({ device }) => {
  const { ann, ben, family } = await makeFamily({ Ann: null, Ben: null });
  const event = await createEventAs(ann, { title: 'Sunday lunch', invitees: [ben] });
  const task = await createTaskAs(ann, { title: 'Order the cake', assignee: ben });
  const page = await openPlan(device, ben);
  await waitUntilCached(page, '"title":"Sunday lunch"');
  await waitUntilCached(page, '"title":"Order the cake"');
  await readyForOffline(page);

  await page.context().setOffline(true);
  await page.clock.setSystemTime(Date.now() + 2 * DAY);
  await page.reload();
  await getCheckbox(page, 'Done: Order the cake').click();
  await expect(getCheckbox(page, 'Done: Order the cake')).toBeChecked();
  await button(page, 'Sunday lunch').click();
  await getRadio(page, 'Yes').click();
  await expect(getRadio(page, 'Yes')).toBeChecked();
  await expect(shown(page, 'Sending')).toBeVisible();

  await page.context().setOffline(false);
  await expect.poll(() => family.get(task.path)).toMatchObject({ status: 'done' });
  await expect.poll(() => family.get(event.path)).toMatchObject({ rsvps: { [ben.uid]: 'yes' } });
  await expect(shown(page, 'Sending')).toHaveCount(0);
});
