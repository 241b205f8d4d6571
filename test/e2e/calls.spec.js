import { RING_TIMEOUT_MS } from '@porchlight/core/calls';
import {
  addPlan,
  button,
  expect,
  inspect,
  makeFamily,
  shown,
  sweep,
  test as base,
} from './support/journey.js';
import {
  MEDIA_PERMISSIONS,
  expectAudio,
  expectMediaBetween,
  expectVideo,
  getConnectionStats,
  getTile,
  installCallProbe,
  listCapturingKinds,
  openThread,
  pauseCurrentSenders,
  preferLowCpuAudioCodec,
} from './support/calls.js';
import { startTurnServer } from './support/turnServer.js';
import { createGroupChat, openDirectChat } from '../support/chat.js';
import { createRelay } from '../../backend/services/relay.js';

const test = base.extend({
  /** A family of Ann and Ben, with `openChat(person, permissions)` to open their direct chat on a new device. */
  async pair({ device }, provide) {
    const people = await makeFamily({ Ann: null, Ben: null });
    const channelId = await openDirectChat(people.ann, people.ben);
    const openChat = (person, permissions) => openThread(device, person, channelId, permissions);
    await provide({
      ...people,
      openChat,
      openBothChats: () => Promise.all([people.ann, people.ben].map((person) => openChat(person))),
    });
  },
});

async function connectCall(callerPage, calleePage, buttonName = 'Video call') {
  await button(callerPage, buttonName).click();
  await button(calleePage, 'Accept').click();
  await Promise.all([callerPage, calleePage].map((page) => page.getByRole('timer').waitFor()));
}

const listBitrates = async (page) => (await getConnectionStats(page)).map((stats) => stats.maxBitrate);

test('a fifth member is refused on Free, and six can join after an upgrade @check-4', async ({ device }) => {
  test.slow();
  const { family, ...people } = await makeFamily({
    Ann: null,
    Ben: null,
    Cat: null,
    Dan: null,
    Eve: null,
    Fay: null,
  });
  const [owner, ...others] = Object.values(people);
  const channelId = await createGroupChat(owner, others);
  const pages = [];
  for (const person of [owner, ...others]) pages.push(await openThread(device, person, channelId));
  await Promise.all(pages.map(preferLowCpuAudioCodec));
  const [ann, ben, cat, dan, eve, fay] = pages;

  await button(ann, 'Video call').click();
  for (const name of ['Ben', 'Cat', 'Dan']) await ann.getByRole('checkbox', { name }).click();
  await expect(ann.getByRole('checkbox', { name: 'Eve' })).toBeDisabled();
  await inspect(ann, 'call-picker');
  await button(ann, 'Start video call').click();
  await Promise.all([ben, cat, dan].map((page) => button(page, 'Accept').click()));
  await expectMediaBetween([ann, ben, cat, dan]);
  // Two cores cannot carry all 30 streams at once, so each connection is paused after its frames are verified.
  await Promise.all(pages.map(pauseCurrentSenders));
  await inspect(ann, 'call-grid');

  await button(eve, 'Join call').click();
  await expect(shown(eve, 'This call is full')).toBeVisible();
  await expect(button(eve, 'Upgrade')).toBeVisible();
  await inspect(eve, 'call-full');

  await addPlan(owner, 'plus');
  await button(eve, 'Try again').click();
  await Promise.all([expectAudio(eve, 4), expectVideo(eve, 4)]);
  await Promise.all(pages.map(pauseCurrentSenders));
  await button(fay, 'Join call').click();
  await Promise.all([expectAudio(fay, 5), expectVideo(fay, 5)]);
  await expect.poll(() => listBitrates(ann)).toEqual(Array(5).fill(200_000));
});

test('a video call carries sound and picture, and leaving releases the devices @calls', async ({ pair }) => {
  const [ann, ben] = await pair.openBothChats();
  await button(ann, 'Video call').click();
  await expect(getTile(ann, 'Ben, Ringing')).toBeVisible();
  await expect(shown(ben, 'Incoming video call')).toBeVisible();
  await Promise.all([inspect(ann, 'call-outgoing'), inspect(ben, 'call-incoming')]);
  await button(ben, 'Accept').click();
  await expectMediaBetween([ann, ben]);
  await expect(getTile(ann, 'Ben').locator('video')).not.toHaveJSProperty('videoWidth', 0);
  await inspect(ann, 'call-video');

  await button(ann, 'Leave call').click();
  await expect(shown(ben, 'Call ended')).toBeVisible();
  for (const page of [ann, ben]) expect(await listCapturingKinds(page)).toEqual([]);
  await expect(shown(ann, /^Lasted \d+:\d\d/)).toBeVisible();
});

test('mute, camera and minimize take effect during a voice call @calls', async ({ pair }) => {
  const [ann, ben] = await pair.openBothChats();
  await connectCall(ann, ben, 'Voice call');

  await test.step('the speaker is marked', () => expect(getTile(ben, 'Ann, Speaking')).toBeVisible());

  await test.step('muting silences the microphone and shows on the other side', async () => {
    await button(ann, 'Mute').click();
    await expect(getTile(ben, 'Ann, Muted')).toBeVisible();
    expect(await listCapturingKinds(ann)).toEqual([]);
    await inspect(ben, 'call-voice');
  });

  await test.step('either side can add video', async () => {
    for (const page of [ann, ben]) await button(page, 'Turn camera on').click();
    await Promise.all([expectVideo(ann), expectVideo(ben)]);
  });

  await test.step('turning the camera off releases it', async () => {
    await button(ben, 'Turn camera off').click();
    await expect(getTile(ann, 'Ben').locator('video')).toHaveCount(0);
    expect(await listCapturingKinds(ben)).toEqual(['audio']);
  });

  await test.step('sound continues while the call is minimized', async () => {
    await button(ann, 'Keep talking and go back').click();
    await expect(shown(ann, 'You are in a call')).toBeVisible();
    await expectAudio(ann);
    await inspect(ann, 'call-minimized');
    await button(ann, 'Return to call').first().click();
    await expect(button(ann, 'Unmute')).toBeVisible();
  });
});

test('a call from a profile can take a third person @calls', async ({ device }) => {
  const people = await makeFamily({ Ann: null, Ben: null, Cat: null });
  const permissions = MEDIA_PERMISSIONS;
  const pages = await Promise.all([
    device(people.ann, { path: `/members/${people.ben.uid}`, permissions }),
    device(people.ben, { permissions }),
    device(people.cat, { permissions }),
  ]);
  await Promise.all(pages.map(installCallProbe));
  const [ann, ben, cat] = pages;
  await connectCall(ann, ben);

  await button(ben, 'Add people').click();
  await ben.getByRole('checkbox', { name: 'Cat' }).click();
  await inspect(ben, 'call-add-people');
  await button(ben, 'Ring them').click();
  await button(cat, 'Accept').click();
  await expectMediaBetween(pages);
});

test('two people who call each other at once share one call @calls', async ({ pair }) => {
  const pages = await pair.openBothChats();
  // Both requests are held until both people have tapped, so neither sees the other's call first.
  const bothTapped = Promise.withResolvers();
  for (const page of pages) {
    await page.route('**/porchlight-act', (route) => bothTapped.promise.then(() => route.continue()));
    await button(page, 'Video call').click();
  }
  bothTapped.resolve();
  await expectMediaBetween(pages);
});

test('a call recovers from a network change @calls', async ({ pair }) => {
  const [ann, ben] = await pair.openBothChats();
  await connectCall(ann, ben);
  const getIceUsername = async () => (await getConnectionStats(ben))[0].remoteIceUsername;
  const initialIceUsername = await getIceUsername();

  await ann.context().setOffline(true);
  await expect(shown(ann, 'Reconnecting…').first()).toBeVisible();
  await ann.context().setOffline(false);
  await expect.poll(getIceUsername).not.toBe(initialIceUsername);
  await expectMediaBetween([ann, ben]);
  await expect(ann.getByRole('timer')).toBeVisible();
});

test('a participant whose app restarts can rejoin from the call’s link @calls', async ({ pair }) => {
  const [ann, ben] = await pair.openBothChats();
  await connectCall(ann, ben);
  await ann.reload();
  await expect(button(ann, 'Join without video')).toBeVisible();
  await installCallProbe(ann);
  await inspect(ann, 'call-preview');
  await button(ann, 'Join call').click();
  await ann.getByRole('timer').waitFor();
  await expectMediaBetween([ann, ben]);
});

test('a removed member is dropped from the call @calls', async ({ pair }) => {
  const [ann, ben] = await pair.openBothChats();
  await connectCall(ann, ben);
  await pair.family.ref(`members/${pair.ben.uid}`).update({ status: 'removed' });
  await expect(shown(ann, 'Call ended')).toBeVisible();
  await expect.poll(() => listCapturingKinds(ben)).toEqual([]);
});

test('a declined call tells the caller @calls', async ({ pair }) => {
  const [ann, ben] = await pair.openBothChats();
  await button(ann, 'Voice call').click();
  await button(ben, 'Decline').click();
  await expect(shown(ann, 'They cannot talk right now.')).toBeVisible();
});

test('an unanswered call shows as missed @calls', async ({ pair }) => {
  const [ann, ben] = await pair.openBothChats();
  await button(ann, 'Voice call').click();
  await button(ben, 'Accept').waitFor();
  await sweep('expireCalls', pair.family, { now: Date.now() + RING_TIMEOUT_MS });
  await expect(shown(ann, /^Nobody picked up/)).toBeVisible();
  await expect(button(ben, 'Accept')).toBeHidden();
  await expect(ben.getByTestId('call-message')).toContainText('Missed voice call');
  await Promise.all([inspect(ann, 'call-no-answer'), inspect(ben, 'call-missed')]);
});

test('without the camera, a video call continues as voice @calls', async ({ pair }) => {
  const [ann, ben] = await Promise.all([pair.openChat(pair.ann, ['microphone']), pair.openChat(pair.ben)]);
  await connectCall(ann, ben);
  await expect(shown(ann, /not allowed to use the camera/)).toBeVisible();
  await Promise.all([expectAudio(ben), expectVideo(ann)]);
  await inspect(ann, 'call-no-camera');
});

test('a denied microphone is explained, and nobody is rung @calls', async ({ pair }) => {
  const ann = await pair.openChat(pair.ann, ['camera']);
  await button(ann, 'Voice call').click();
  await expect(shown(ann, /not allowed to use the microphone/)).toBeVisible();
  expect(await pair.family.list({ from: 'calls' })).toEqual([]);
});

test('calling while offline is explained @calls', async ({ pair }) => {
  const ann = await pair.openChat(pair.ann);
  await ann.context().setOffline(true);
  await shown(ann, 'You are offline').waitFor();
  await button(ann, 'Voice call').click();
  await expect(shown(ann, /^Calls need a connection/)).toBeVisible();
});

/** Runs the page's call actions in this process with `relay`, because the shared emulator has no TURN settings. */
function routeCallActions(page, person, relay) {
  return page.route('**/porchlight-act', async (route) => {
    const { action, input } = route.request().postDataJSON().data;
    if (!action.startsWith('call.')) return route.continue();
    const result = await person.act(action, input, { services: { relay } });
    return route.fulfill({ json: { result } });
  });
}

test('a relay-only call passes through the TURN server @calls @relay', async ({ pair }, testInfo) => {
  const turnServer = await startTurnServer(testInfo.outputDir);
  try {
    const relay = createRelay(turnServer.settings);
    const [ann, ben] = await pair.openBothChats();
    await Promise.all([routeCallActions(ann, pair.ann, relay), routeCallActions(ben, pair.ben, relay)]);
    await connectCall(ann, ben);
    await expectMediaBetween([ann, ben]);
    for (const page of [ann, ben])
      expect(await getConnectionStats(page)).toMatchObject([{ candidateType: 'relay' }]);
  } finally {
    await turnServer.stop();
  }
});
