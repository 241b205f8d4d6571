import { queryCurrentEvents, queryCurrentTasks } from '@porchlight/core/queries/plan';
import { SERVER_TIME, timeAt } from '@porchlight/core/stored';
import { MEMBERS } from '../support/harness.js';

export const EVENT_PATH = 'events/owner_1';
export const TASK_PATH = 'tasks/owner_1';

export const buildEvent = (fields) => ({
  creatorId: 'owner',
  title: 'Reunion',
  place: '',
  notes: '',
  allDay: false,
  startDate: null,
  endDate: null,
  startsAt: timeAt(1000),
  endsAt: timeAt(2000),
  inviteeIds: ['owner', 'member', 'removed'],
  status: 'scheduled',
  archived: false,
  createdAt: SERVER_TIME,
  updatedAt: SERVER_TIME,
  ...fields,
});

export const buildRsvp = (fields) => ({ eventId: 'owner_1', memberId: 'member', answer: 'yes', ...fields });

export const buildTask = (fields) => ({
  creatorId: 'owner',
  title: 'Book the cabin',
  assigneeId: 'member',
  dueAt: null,
  eventId: null,
  status: 'open',
  archived: false,
  createdAt: SERVER_TIME,
  updatedAt: SERVER_TIME,
  ...fields,
});

const CREATOR_WRITES = {
  change: { title: 'Renamed', updatedAt: SERVER_TIME },
  get: ['member', 'owner'],
  list: MEMBERS,
  create: ['owner'],
  update: ['owner'],
  remove: ['owner'],
};

export default [
  { path: EVENT_PATH, data: buildEvent(), query: ({ id }) => queryCurrentEvents(id), ...CREATOR_WRITES },
  { path: TASK_PATH, data: buildTask(), query: ({ id }) => queryCurrentTasks(id), ...CREATOR_WRITES },
  {
    path: `${EVENT_PATH}/rsvps/member`,
    data: buildRsvp(),
    given: { [EVENT_PATH]: buildEvent() },
    create: ['member'],
    update: ['member'],
  },
];
