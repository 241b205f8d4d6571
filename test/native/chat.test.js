import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { requestRecordingPermissionsAsync, setAudioModeAsync } from 'expo-audio';
import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { MESSAGE_TEXT_MAX } from '@porchlight/core/chat';
import { queryMessagesByChannel } from '@porchlight/core/queries/chat';
import { queuedFiles, seenFiles } from '../../mobile/src/device/shelves';
import { feedKey } from '../../mobile/src/store/feeds';
import renderApp from './support/renderApp';

const { player, recorder } = jest.requireMock('expo-audio');

const DIRECT_ID = 'direct-ann-ben';
const buildMessage = (fields) => ({
  channelId: 'siblings',
  senderId: 'ben',
  text: '',
  sentAt: 1000,
  ...fields,
});
const CHANNELS = {
  'channels/family': { type: 'group', name: null, memberIds: ['ann', 'ben'] },
  'channels/siblings': {
    type: 'group',
    name: 'Siblings',
    memberIds: ['ann', 'ben'],
    recentSentTimes: { ben: [1000] },
  },
  [`channels/${DIRECT_ID}`]: { type: 'direct', memberIds: ['ann', 'ben'], createdBy: 'ben' },
};

const renderChat = (path, documents) => renderApp({ path, documents: { ...CHANNELS, ...documents } });
const renderThread = (fields = { text: 'Hello from Ben' }) =>
  renderChat('chat/siblings', { 'channels/siblings/messages/ben_1': buildMessage(fields) });
const pressByLabel = async (label) => fireEvent.press(await screen.findByLabelText(label));

/** Presses a menu row. On iOS its action runs only when the modal reports that it has been dismissed. */
async function chooseMenuAction(label) {
  const row = await screen.findByLabelText(label);
  let modal = row;
  while (!modal.props.onDismiss) modal = modal.parent;
  const { onDismiss } = modal.props;
  await fireEvent.press(row);
  if (Platform.OS === 'ios') await act(async () => onDismiss());
}

async function waitForCommit(api) {
  await waitFor(() => expect(api.commitOnce).toHaveBeenCalled());
  return api.commitOnce.mock.calls[0][0].writes[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(queuedFiles, 'copy').mockResolvedValue(2048);
  jest.spyOn(queuedFiles, 'link').mockResolvedValue(null);
  jest.spyOn(queuedFiles, 'remove').mockResolvedValue();
});

test('the list shows a chat’s unread count', async () => {
  await renderChat('chat');
  expect(await screen.findByLabelText(/^Siblings, .*1 unread$/)).toBeOnTheScreen();
});

test('an existing direct chat opens without a server call', async () => {
  const { api } = await renderChat('new-chat');
  await pressByLabel('Ben');
  expect(await screen.findByText('Say hello')).toBeOnTheScreen();
  expect(api.act).not.toHaveBeenCalledWith('channel.openDirect', expect.anything(), expect.anything());
});

test('a new group needs another member', async () => {
  await renderChat('new-group');
  await pressByLabel('Create group');
  expect(await screen.findByText('Choose at least one other person.')).toBeOnTheScreen();
});

test('opening a thread marks it read at the server time of its newest message', async () => {
  const { api } = await renderThread();
  const readMark = { channelId: 'siblings', memberId: 'ann', readAt: { $time: 1000 } };
  await waitFor(() =>
    expect(api.write).toHaveBeenCalledWith([{ path: 'readMarks/ann_siblings', set: readMark }], 'f'),
  );
});

test('a long press starts a reply', async () => {
  const { api } = await renderThread();
  await fireEvent(await screen.findByText('Hello from Ben'), 'longPress');
  await chooseMenuAction('Reply');
  await fireEvent.changeText(screen.getByLabelText('Message'), ' Hello back ');
  await pressByLabel('Send');
  expect((await waitForCommit(api)).set).toMatchObject({ text: 'Hello back', replyToId: 'ben_1' });
});

test('too long a text stays in the composer', async () => {
  const { api } = await renderThread();
  const text = 'a'.repeat(MESSAGE_TEXT_MAX + 1);
  await fireEvent.changeText(await screen.findByLabelText('Message'), text);
  await pressByLabel('Send');
  await screen.findByTestId('toast');
  expect(api.commitOnce).not.toHaveBeenCalled();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(text);
});

test('a picked file is sent with its name and size', async () => {
  getDocumentAsync.mockResolvedValueOnce({
    assets: [{ uri: 'file:///cache/a.pdf', name: 'Tickets.pdf', size: 2048 }],
  });
  const { api } = await renderThread();
  await pressByLabel('Attach');
  await chooseMenuAction(/^File/);
  await pressByLabel('Send');
  expect((await waitForCommit(api)).set.media).toEqual({ name: 'Tickets.pdf', bytes: 2048 });
});

test('a voice note is sent with its duration', async () => {
  const { api } = await renderThread();
  await pressByLabel('Record a voice note');
  await pressByLabel('Send voice note');
  expect((await waitForCommit(api)).set).toMatchObject({
    mediaId: expect.stringMatching(/\.audio$/),
    media: { durationMs: 3000 },
  });
});

test('discarding a recording releases the microphone', async () => {
  await renderThread();
  await pressByLabel('Record a voice note');
  await pressByLabel('Discard recording');
  expect(recorder.stop).toHaveBeenCalledTimes(1);
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(expect.objectContaining({ allowsRecording: false }));
});

test('going back during a recording keeps it in the draft', async () => {
  await renderChat('chat');
  await pressByLabel(/^Siblings/);
  await pressByLabel('Record a voice note');
  await screen.findByLabelText('Send voice note');
  await pressByLabel('Back');
  await pressByLabel(/^Siblings/);
  expect(await screen.findByLabelText('Remove Voice note')).toBeOnTheScreen();
});

test.each(['Record a voice note', 'Play voice note'])(
  '"%s" leaves the audio session alone during a call',
  async (label) => {
    const { api, calls } = await renderThread({
      mediaId: 'ben_1.audio',
      media: { bytes: 1, durationMs: 3000 },
    });
    await screen.findByLabelText(label);
    api.act.mockReturnValue(new Promise(() => {}));
    await act(async () => calls.openSession({ kind: 'voice', memberId: 'ben' }));
    await pressByLabel(label);
    await screen.findByText('You can do that when your call has ended.');
    expect(setAudioModeAsync).not.toHaveBeenCalled();
  },
);

test('a denied microphone permission is explained', async () => {
  requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await renderThread();
  await pressByLabel('Record a voice note');
  expect(await screen.findByText(/not allowed to use the microphone/)).toBeOnTheScreen();
});

test('a voice note plays from its signed URL', async () => {
  await renderThread({ mediaId: 'ben_1.audio', media: { bytes: 1, durationMs: 3000 } });
  const playbackStarted = new Promise((resolve) => player.play.mockImplementationOnce(resolve));
  const playButton = await screen.findByLabelText('Play voice note');
  await act(async () => {
    await fireEvent.press(playButton);
    await playbackStarted;
  });
  expect(player.replace).toHaveBeenCalledWith({ uri: 'http://127.0.0.1/ben_1.audio' });
});

test('a blocked member’s group message is hidden', async () => {
  await renderChat('chat/siblings', {
    'channels/siblings/messages/ben_1': buildMessage({ text: 'Unwelcome' }),
    'members/ann/blocks/ben': { blockedId: 'ben' },
  });
  await screen.findByText('Message from someone you blocked');
  expect(screen.queryByText('Unwelcome')).toBeNull();
});

test('a direct chat with a blocked member has no composer', async () => {
  await renderChat(`chat/${DIRECT_ID}`, { 'members/ann/blocks/ben': { blockedId: 'ben' } });
  await screen.findByText(/You blocked Ben/);
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('muting writes the member’s private chat settings', async () => {
  const { api } = await renderChat('chat/siblings/details');
  await pressByLabel('Mute');
  await chooseMenuAction('For a week');
  const write = {
    path: 'members/ann/settings/chat',
    merge: { mutedUntil: { siblings: expect.any(Number) } },
  };
  await waitFor(() => expect(api.write).toHaveBeenCalledWith([write], 'f'));
});

describe('losing access to a group', () => {
  const getCacheKey = (channelId) => feedKey(queryMessagesByChannel(channelId));
  const storedFileNames = new Set();

  /** Caches one message and one picture for each of two channels, then applies `fields` to the Siblings group. */
  async function cacheChatsAndUpdateGroup(fields) {
    const { api, cache, pictures } = await renderChat('chat');
    await screen.findByLabelText(/^Siblings/);
    for (const channelId of ['siblings', 'family']) {
      await cache.write(getCacheKey(channelId), [buildMessage({ id: 'ben_1', channelId })]);
      await pictures.uriOf({
        holder: `channels/${channelId}/messages/ben_0`,
        name: `ben_${channelId}.image`,
      });
    }
    await act(async () => api.put({ 'channels/siblings': { ...CHANNELS['channels/siblings'], ...fields } }));
    return cache;
  }

  beforeEach(() => {
    storedFileNames.clear();
    jest.spyOn(seenFiles, 'download').mockImplementation(async (name) => storedFileNames.add(name));
    jest.spyOn(seenFiles, 'remove').mockImplementation(async (name) => storedFileNames.delete(name));
    jest
      .spyOn(seenFiles, 'list')
      .mockImplementation(async () => [...storedFileNames].map((name) => ({ name, bytes: 1 })));
    jest
      .spyOn(seenFiles, 'link')
      .mockImplementation(async (name) => (storedFileNames.has(name) ? { uri: name, release() {} } : null));
  });

  test('removal purges only its cached messages', async () => {
    const cache = await cacheChatsAndUpdateGroup({ memberIds: ['ben'] });
    await waitFor(async () => expect(await cache.read(getCacheKey('siblings'))).toBeUndefined());
    expect(await cache.read(getCacheKey('family'))).toHaveLength(1);
  });

  test('removal purges only its pictures', async () => {
    await cacheChatsAndUpdateGroup({ memberIds: ['ben'] });
    await waitFor(() => expect([...storedFileNames]).toEqual([expect.stringContaining('ben_family.image')]));
  });

  test('being added again purges the messages cached before', async () => {
    const cache = await cacheChatsAndUpdateGroup({ historyStartAt: { ann: 2000 } });
    await waitFor(async () => expect(await cache.read(getCacheKey('siblings'))).toBeUndefined());
  });
});
