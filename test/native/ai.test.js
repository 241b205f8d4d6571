import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { recorder, requestRecordingPermissionsAsync } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import * as Speech from 'expo-speech';
import { RECORDING_MAX_MS } from '@porchlight/core/ask/limits';
import { EMPTY_DRAFT } from '@porchlight/core/stories/drafts';
import renderApp from './support/renderApp';

const ANSWER_TEXT = 'The reunion is on Sunday.';
const story = {
  ...EMPTY_DRAFT,
  text: 'My words',
  conflictText: '',
  personId: 'ben',
  personName: 'Ben',
  authorId: 'ann',
  consenterId: 'ben',
  consentStatus: 'granted',
  consentAt: 1,
  status: 'draft',
};
const buildFamily = (tier) => ({
  name: 'The Lamplighters',
  plans: [{ payerId: 'ann', tier, expiresAt: 4e12 }],
});
const DOCUMENTS = {
  '': buildFamily('ultra'),
  'members/ann/settings/ask': { hasConsented: true },
  'tree/manifest': { chunkIds: ['a'] },
  'treeChunks/a': {
    json: JSON.stringify([{ id: 'ben', givenName: 'Ben', memberId: 'ben', linkedMemberIds: ['ben'] }]),
  },
  'stories/draft': story,
  'stories/published': { ...story, authorId: 'ben', status: 'published', publishedAt: 2 },
  'storyConsents/a': { authorId: 'ben', consenterId: 'ann', subjectMemberId: 'ann', status: 'pending' },
};
const RESPONSE_BUILDERS = {
  'ask.transcribe': () => ({ text: 'When is the reunion?' }),
  'ask.sendQuestion': ({ answerId, question }) => ({
    id: answerId,
    question,
    text: ANSWER_TEXT,
    sources: [],
  }),
  'story.suggest': () => ({ text: 'A suggestion' }),
};

async function renderScreen(path, documents) {
  const { api } = await renderApp({ path, documents: { ...DOCUMENTS, ...documents } });
  api.act.mockImplementation(async (name, input) => RESPONSE_BUILDERS[name]?.(input));
  return api;
}

/** Opens Ask and starts a recording whose status is `recorderStatus`. */
async function startRecording(recorderStatus) {
  recorder.getStatus.mockReturnValue({ durationMillis: 3000, metering: -20, ...recorderStatus });
  const api = await renderScreen('ask');
  await fireEvent.press(await screen.findByLabelText('Ask by voice'));
  return api;
}

async function askByVoice(recorderStatus) {
  const api = await startRecording(recorderStatus);
  await screen.findByText('0:03');
  await fireEvent.press(screen.getByLabelText('Send question'));
  return api;
}

beforeEach(async () => {
  Speech.speak.mockClear();
  Speech.stop.mockClear();
  const recordingFile = new File(Paths.cache, 'question.m4a');
  await recordingFile.write('audio');
  recorder.uri = recordingFile.uri;
});

test.each([
  ['ask', 'Ask about your family'],
  ['stories', 'Waiting for your answer'],
  ['person/ben', 'Published by Ben'],
  ['person/ben/story', 'Consent comes first'],
  ['story/a/consent', 'Ben would like to write your story'],
  ['story/draft', 'AI helper'],
  ['story/published', 'Shared with the consent of Ben'],
])('the screen at "%s" renders "%s"', async (path, expectedText) => {
  await renderScreen(path);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('Ask says what is sent before its first use', async () => {
  await renderScreen('ask', { 'members/ann/settings/ask': null });
  expect(await screen.findByText('What is sent')).toBeOnTheScreen();
});

test('the history drawer lists earlier conversations', async () => {
  const answer = {
    memberId: 'ann',
    conversationId: 'a',
    isFirst: true,
    question: 'Who is Vera?',
    createdAt: 1,
  };
  await renderScreen('ask', { 'answers/ann_1': answer });
  await fireEvent.press(await screen.findByLabelText('History'));
  expect(await screen.findByText('Who is Vera?')).toBeOnTheScreen();
});

test('a recording is sent as base64 MP4', async () => {
  const api = await askByVoice();
  const expectedInput = { audioBase64: btoa('audio'), contentType: 'audio/mp4' };
  await waitFor(() =>
    expect(api.act).toHaveBeenCalledWith('ask.transcribe', expectedInput, expect.anything()),
  );
});

test('a sent recording is deleted from the device', async () => {
  await askByVoice();
  await screen.findByText(ANSWER_TEXT);
  expect(new File(recorder.uri).exists).toBe(false);
});

test('the answer to a spoken question is read aloud', async () => {
  await askByVoice();
  await waitFor(() => expect(Speech.speak).toHaveBeenCalledWith(ANSWER_TEXT, expect.anything()));
});

test('"Stop reading" stops the speech', async () => {
  await askByVoice();
  await fireEvent.press(await screen.findByLabelText('Stop reading'));
  expect(Speech.stop).toHaveBeenCalledTimes(1);
});

test('a denied microphone offers the system settings', async () => {
  requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await startRecording();
  expect(await screen.findByLabelText('Open settings')).toBeOnTheScreen();
});

test('a silent recording is explained', async () => {
  await askByVoice({ metering: -160 });
  expect(await screen.findByText(/could not hear a question/)).toBeOnTheScreen();
});

test('a recording that reaches the limit is explained', async () => {
  await startRecording({ durationMillis: RECORDING_MAX_MS });
  expect(await screen.findByText(/recording was too long/)).toBeOnTheScreen();
});

test('the microphone offers Ultra to a member on Plus', async () => {
  await renderScreen('ask', { '': buildFamily('plus') });
  await fireEvent.press(await screen.findByLabelText('Ask by voice'));
  expect(await screen.findByText('Asking by voice comes with Ultra.')).toBeOnTheScreen();
});

test('the AI helper unlocks when consent arrives', async () => {
  const api = await renderScreen('story/draft', { 'stories/draft': { ...story, consentStatus: 'pending' } });
  expect(await screen.findByLabelText('Suggest')).toBeDisabled();
  await act(() => api.put({ 'stories/draft': story }));
  expect(screen.getByLabelText('Suggest')).toBeEnabled();
});

test("an accepted suggestion is saved after the author's words", async () => {
  const api = await renderScreen('story/draft');
  await fireEvent.press(await screen.findByLabelText('Suggest'));
  await fireEvent.press(await screen.findByLabelText('Add it'));
  const expectedInput = expect.objectContaining({ text: 'My words\n\nA suggestion' });
  await waitFor(() =>
    expect(api.act).toHaveBeenCalledWith('story.saveDraft', expectedInput, expect.anything()),
  );
});

test("another device's version can be added to the draft", async () => {
  await renderScreen('story/draft', { 'stories/draft': { ...story, conflictText: 'Other words' } });
  await fireEvent.press(await screen.findByLabelText('Add it to my draft'));
  expect(screen.getByLabelText('Your words')).toHaveDisplayValue('My words\n\nOther words');
});
