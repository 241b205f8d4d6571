import { mockAndroidDialogDateChange } from '@react-native-community/datetimepicker/jest';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildAllDaySchedule } from '@porchlight/core/plan/events';
import { openTextFile } from '../../mobile/src/device/saveFile';
import renderApp from './support/renderApp';

jest.mock('../../mobile/src/device/saveFile', () => ({ openTextFile: jest.fn() }));

const documents = {
  'events/ben_1': {
    creatorId: 'ben',
    title: 'Lake day',
    place: 'Heron Lake',
    notes: '',
    ...buildAllDaySchedule('2099-07-04', '2099-07-04'),
    inviteeIds: ['ben', 'ann'],
    status: 'scheduled',
    archived: false,
    createdAt: 1,
    updatedAt: 1,
  },
  'tasks/ben_2': {
    creatorId: 'ben',
    assigneeId: 'ann',
    title: 'Buy ice',
    dueAt: '2020-01-01',
    eventId: 'ben_1',
    status: 'open',
    archived: false,
    createdAt: 1,
  },
};

const pressControl = async (label) => fireEvent.press(await screen.findByLabelText(label));

/** Selects `date` in the platform's picker for the field `label`. */
async function pickDate(label, date) {
  if (Platform.OS === 'ios') {
    await fireEvent(screen.getByLabelText(label), 'change', { nativeEvent: { timestamp: date.getTime() } });
    return;
  }
  mockAndroidDialogDateChange(date);
  await pressControl(label);
}

async function openEventForm() {
  const runtime = await renderApp({ path: 'plan' });
  await pressControl('Plan an event');
  await fireEvent.changeText(await screen.findByLabelText('Title'), 'Picnic');
  return runtime;
}

async function waitForCreatedDocument(api) {
  await waitFor(() => expect(api.commitOnce).toHaveBeenCalled());
  return api.commitOnce.mock.calls[0][0].writes[0].set;
}

test('an event opened from Plan accepts an RSVP', async () => {
  const { api } = await renderApp({ path: 'plan', documents });
  await pressControl(/^Lake day/);
  await pressControl('Maybe');
  const expected = {
    path: 'events/ben_1/rsvps/ann',
    set: { eventId: 'ben_1', memberId: 'ann', answer: 'maybe' },
  };
  await waitFor(() =>
    expect(api.commitOnce).toHaveBeenCalledWith(expect.objectContaining({ writes: [expected] })),
  );
});

test('Add to calendar shares an .ics file', async () => {
  await renderApp({ path: 'event/ben_1', documents });
  await pressControl('Add to calendar');
  expect(openTextFile).toHaveBeenCalledWith({
    fileName: 'Lake-day.ics',
    mimeType: 'text/calendar',
    text: expect.stringContaining('SUMMARY:Lake day'),
  });
});

test('the native pickers set the start of an event in the device’s time zone', async () => {
  const { api } = await openEventForm();
  const start = new Date(2099, 6, 4, 18, 30);
  await pickDate('Start date', start);
  await pickDate('Start time', start);
  await pressControl('Create event');
  expect(await waitForCreatedDocument(api)).toMatchObject({ startsAt: { $time: start.getTime() } });
});

test('an end before the start shows a field error', async () => {
  await openEventForm();
  await pickDate('End date', new Date(2020, 0, 1));
  expect(await screen.findByText('The end cannot be before the start.')).toBeOnTheScreen();
});

test('an empty date field stores the picked due date as a date key', async () => {
  const { api } = await renderApp({ path: 'event/ben_1', documents });
  await pressControl('Add a task');
  await fireEvent.changeText(await screen.findByLabelText('What needs doing'), 'Pack');
  if (Platform.OS === 'ios') await pressControl('Due date');
  await pickDate('Due date', new Date(2099, 6, 3, 23, 59));
  await pressControl('Create task');
  expect(await waitForCreatedDocument(api)).toMatchObject({ dueAt: '2099-07-03' });
});

test('the assignee completes a task through the server action', async () => {
  const { api } = await renderApp({ path: 'task/ben_2', documents });
  await pressControl('Mark as done');
  const expectedInput = { taskId: 'ben_2', status: 'done', receiptId: expect.stringMatching(/^ann_/) };
  await waitFor(() =>
    expect(api.act).toHaveBeenCalledWith('task.setStatus', expectedInput, { familyId: 'f' }),
  );
});
