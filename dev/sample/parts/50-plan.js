import { addDaysToKey, formatDateKey, parseWallTime } from '@porchlight/core/dateKeys';
import { buildAllDaySchedule, buildTimedSchedule } from '@porchlight/core/plan/events';
import { DAY } from '@porchlight/core/time';
import { createEventAs, createTaskAs, writeRsvpAs } from '../../plan.js';

export default async function seedPlan({ ctx: { now }, people }) {
  const { elena, rosa, miguel, david, ada, tomas, yuki } = people;
  const everyone = Object.values(people);
  const getDateKey = (dayOffset) => addDaysToKey(formatDateKey(now), dayOffset);
  const buildSchedule = (dayOffset, startTime, endTime) =>
    buildTimedSchedule(
      parseWallTime(getDateKey(dayOffset), startTime),
      parseWallTime(getDateKey(dayOffset), endTime),
    );

  const reunion = await createEventAs(elena, {
    title: 'Reunion at the lake',
    place: 'The cabins at Heron Lake',
    notes: 'Three cabins, one very long table. Bring a warm layer and a photo that nobody has seen.',
    schedule: buildAllDaySchedule(getDateKey(14), getDateKey(16)),
    invitees: everyone,
  });
  const lunch = await createEventAs(rosa, {
    title: 'Tamales at Abuela’s',
    place: 'Orchard Lane',
    schedule: buildSchedule(2, '12:30', '15:30'),
    invitees: everyone,
  });
  await createEventAs(david, {
    title: 'Ada’s recital',
    place: 'School hall',
    schedule: buildSchedule(6, '18:00', '19:30'),
    invitees: [elena, ada],
  });
  await createEventAs(yuki, {
    title: 'Kenji’s birthday party',
    place: 'Maple Court',
    schedule: buildSchedule(-2, '14:00', '17:00'),
    invitees: everyone,
    createdAt: now - 12 * DAY,
  });

  await writeRsvpAs(rosa, reunion.id, 'yes');
  await writeRsvpAs(miguel, reunion.id, 'yes');
  await writeRsvpAs(tomas, reunion.id, 'maybe');
  await writeRsvpAs(ada, lunch.id, 'yes');
  await writeRsvpAs(yuki, lunch.id, 'no');

  const eventId = reunion.id;
  await createTaskAs(elena, { title: 'Pay the cabin deposit', dueAt: getDateKey(-1), eventId });
  await createTaskAs(elena, {
    title: 'Borrow the big cooler',
    assignee: tomas,
    dueAt: getDateKey(12),
    eventId,
  });
  await createTaskAs(rosa, {
    title: 'Pick up corn husks',
    assignee: elena,
    dueAt: getDateKey(1),
    eventId: lunch.id,
  });
}
