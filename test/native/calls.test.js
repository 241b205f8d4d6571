import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import InCallManager from 'react-native-incall-manager';
import { HEARTBEAT_INTERVAL_MS } from '@porchlight/core/calls';
import { ALL_PERMISSIONS } from '@porchlight/core/permissions';
import renderApp from './support/renderApp';
import { member } from './support/runtime';
import { createTrack, createdObjects, mediaDevices } from './support/webrtcMock';

const RINGING_CALL = {
  id: 'call1',
  channelId: 'direct-ann-ben',
  channelName: null,
  isDirect: true,
  kind: 'video',
  status: 'active',
  answeredAt: null,
  seats: { ben: { number: 1 } },
  lastSeatNumber: 1,
  participants: ['ben'],
  invitations: { ann: { callerId: 'ben', expiresAt: 1 } },
  ringingIds: ['ann'],
};
const JOINED_CALL = {
  ...RINGING_CALL,
  answeredAt: 1,
  seats: { ben: { number: 1 }, ann: { number: 2 } },
  lastSeatNumber: 2,
  participants: ['ben', 'ann'],
  invitations: {},
  ringingIds: [],
};
const PERMISSION_ERROR = { name: 'SecurityError', message: 'Permission denied.' };

const pressButton = async (label) => fireEvent.press(await screen.findByLabelText(label));

async function renderIncomingCall(documents) {
  const { api } = await renderApp({ documents: { 'calls/call1': RINGING_CALL, ...documents } });
  api.act.mockImplementation(async (action) => {
    if (action !== 'call.join') return {};
    api.put({ 'calls/call1': JOINED_CALL });
    return { call: JOINED_CALL, seatNumber: 2, iceConfiguration: { iceServers: [] } };
  });
  await screen.findByLabelText('Accept');
  return api;
}

async function renderJoinedCall(documents) {
  const api = await renderIncomingCall(documents);
  await pressButton('Accept');
  await waitFor(() => expect(createdObjects.connections[0].localDescription).toBeDefined());
  return { api, connection: createdObjects.connections[0] };
}

function deliverAnswer(api, fields) {
  const negotiation = { revision: 1, sdp: 'remote-sdp', candidates: [] };
  const payload = JSON.stringify({ senderSeat: 1, recipientSeat: 2, negotiation, ...fields });
  return act(async () =>
    api.put({ 'calls/call1/signals/ben_ann': { senderId: 'ben', recipientId: 'ann', payload } }),
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(createdObjects, { connections: [], capturedStreams: [] });
});

test('an incoming call plays the ringtone', async () => {
  await renderIncomingCall();
  expect(InCallManager.startRingtone).toHaveBeenCalledTimes(1);
});

test('declining stops the ringtone', async () => {
  await renderIncomingCall();
  await pressButton('Decline');
  expect(InCallManager.stopRingtone).toHaveBeenCalledTimes(1);
});

test('a repeated answer is applied once', async () => {
  const { api, connection } = await renderJoinedCall();
  await deliverAnswer(api);
  await deliverAnswer(api, { isMuted: true });
  expect(connection.setRemoteDescription.mock.calls).toEqual([[{ type: 'answer', sdp: 'remote-sdp' }]]);
});

test('an answer to an earlier seat is ignored', async () => {
  const { api, connection } = await renderJoinedCall();
  await deliverAnswer(api, { recipientSeat: 0 });
  expect(connection.setRemoteDescription).not.toHaveBeenCalled();
});

test('the mirrored self-view is drawn above the remote video', async () => {
  const { api, connection } = await renderJoinedCall();
  await deliverAnswer(api, { isCameraOn: true });
  await act(async () => {
    connection.listeners.track({ track: createTrack('video') });
    connection.simulateState('connected');
  });
  expect(screen.getAllByTestId('rtc-view').map(({ props }) => props)).toMatchObject([
    { zOrder: 0, mirror: false },
    { zOrder: 1, mirror: true },
  ]);
});

test('flipping sends the back camera', async () => {
  const { connection } = await renderJoinedCall();
  await pressButton('Flip camera');
  await waitFor(() => expect(connection.senders[1].track.getSettings().facingMode).toBe('environment'));
});

test('turning the speaker off in a video call selects the earpiece', async () => {
  await renderJoinedCall();
  await pressButton('Turn speaker off');
  expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenCalledWith(false);
});

test('leaving releases the native microphone and camera', async () => {
  await renderJoinedCall();
  await pressButton('Leave call');
  expect(createdObjects.capturedStreams.map((stream) => stream.release.mock.calls.length)).toEqual([1, 1]);
});

test('leaving ends the audio session', async () => {
  await renderJoinedCall();
  await pressButton('Leave call');
  expect(InCallManager.stop).toHaveBeenCalledTimes(1);
});

test('a seat that is granted after leaving is released', async () => {
  const api = await renderIncomingCall();
  let grantSeat;
  api.act.mockReturnValueOnce(new Promise((resolve) => (grantSeat = resolve)));
  await pressButton('Accept');
  await pressButton('Leave call');
  await act(async () => grantSeat({ call: JOINED_CALL, seatNumber: 2 }));
  expect(api.act).toHaveBeenCalledWith('call.leave', { callId: 'call1', seatNumber: 2 }, expect.anything());
});

test('a third member can be rung into a one-to-one call', async () => {
  const { api } = await renderJoinedCall({ 'members/cat': member('Cat') });
  await pressButton('Add people');
  await pressButton('Cat');
  await pressButton('Ring them');
  expect(api.act).toHaveBeenCalledWith(
    'call.invite',
    { callId: 'call1', inviteeIds: ['cat'] },
    expect.anything(),
  );
});

test('a failed connection without a relay says that none is set up', async () => {
  const { connection } = await renderJoinedCall();
  await act(async () => connection.simulateState('failed'));
  expect(screen.getByText(/^Calls between different networks are not set up/)).toBeOnTheScreen();
});

test('joining on another device ends the call on this one', async () => {
  const { api } = await renderJoinedCall();
  const seats = { ...JOINED_CALL.seats, ann: { number: 3 } };
  await act(async () => api.put({ 'calls/call1': { ...JOINED_CALL, seats, lastSeatNumber: 3 } }));
  expect(screen.getByText('You joined this call on another device.')).toBeOnTheScreen();
});

test('a denied microphone links to the system settings', async () => {
  await renderIncomingCall();
  mediaDevices.getUserMedia.mockRejectedValueOnce(PERMISSION_ERROR);
  await pressButton('Accept');
  expect(await screen.findByLabelText('Open settings')).toBeOnTheScreen();
});

test('a member whose call permission is withheld is told so when joining from an alert', async () => {
  const documents = {
    'calls/call1': { ...RINGING_CALL, invitations: {}, ringingIds: [] },
    'members/ann': member('Ann', { permissions: { ...ALL_PERMISSIONS, call: false } }),
  };
  await renderApp({ path: 'call/call1', documents });
  await pressButton('Join call');
  expect(await screen.findByText('A family admin has turned off calls for you.')).toBeOnTheScreen();
});

describe('on fake timers', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());
  const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

  test('a lost connection restarts ICE after two seconds', async () => {
    const { api, connection } = await renderJoinedCall();
    await deliverAnswer(api);
    await act(async () => ['connected', 'disconnected'].forEach((state) => connection.simulateState(state)));
    await advanceTime(2000);
    expect(connection.restartIce).toHaveBeenCalledTimes(1);
  });

  test('a heartbeat renews the seat', async () => {
    const { api } = await renderJoinedCall();
    await advanceTime(HEARTBEAT_INTERVAL_MS);
    const expectedInput = { callId: 'call1', seatNumber: 2, connectedIds: [] };
    expect(api.act).toHaveBeenCalledWith('call.heartbeat', expectedInput, expect.anything());
  });
});
