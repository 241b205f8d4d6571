import { buildTimedSchedule } from '@porchlight/core/plan/events';

// The functions under test use the system time zone. In 2030 this zone changes on 10 March and 3 November.
process.env.TZ = 'America/New_York';

export const NOW = Date.parse('2030-06-15T16:00Z');

export const buildSchedule = (start, end) => buildTimedSchedule(Date.parse(start), Date.parse(end));

export const buildMember = (id, fields) => ({ id, status: 'active', ...fields });

export const buildEvent = (fields) => ({
  id: 'ann_1',
  creatorId: 'ann',
  title: 'Reunion',
  place: '',
  notes: '',
  ...buildSchedule('2030-06-20T22:00Z', '2030-06-20T23:00Z'),
  inviteeIds: ['ann', 'ben'],
  status: 'scheduled',
  createdAt: NOW,
  updatedAt: NOW,
  ...fields,
});

export const buildTask = (fields) => ({
  id: 'ann_2',
  creatorId: 'ann',
  assigneeId: 'ben',
  dueAt: null,
  status: 'open',
  createdAt: NOW,
  ...fields,
});
