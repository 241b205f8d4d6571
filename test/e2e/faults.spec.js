import * as fc from 'fast-check';
import { MINUTE, SECOND } from '@porchlight/core/time';
import { startFaultProxy } from './faults/faultProxy.js';
import { FAULTS, restartEmulators } from './faults/faults.js';
import { EVENT_TITLE, ITEM_KINDS } from './faults/itemKinds.js';
import Sender from './faults/Sender.js';
import { syncChannels } from './support/chat.js';
import { expect, makeFamily, postAs, shown, test } from './support/journey.js';
import { createEventAs } from '../../dev/plan.js';

const KIND_NAMES = Object.keys(ITEM_KINDS);
const SENDER_COUNT = 3;
const BURST_SIZE_MIN = 2;
const BURST_SIZE_MAX = 16;
const BURSTS_PER_CYCLE = SENDER_COUNT * FAULTS.length;
const ITEM_COUNT = Number(process.env.FAULTS_COUNT ?? BURSTS_PER_CYCLE * BURST_SIZE_MIN);
const SEED = Number(process.env.FAULTS_SEED ?? 1);
// Set by `npm run test:faults`, which runs this journey alone. A restart would fail concurrent journeys.
const CAN_RESTART_EMULATORS = Boolean(process.env.FAULTS_RESTART);

/**
 * Returns rounds that send at least ITEM_COUNT items. Each cycle has every fault once, in random order. In a round,
 * each sender sends a different kind of item, so every fault meets every kind.
 */
async function generateRounds() {
  const cycleCount = Math.ceil(ITEM_COUNT / (BURSTS_PER_CYCLE * BURST_SIZE_MAX));
  const burstSize = Math.max(BURST_SIZE_MIN, Math.ceil(ITEM_COUNT / (BURSTS_PER_CYCLE * cycleCount)));
  const shuffle = (items) => fc.shuffledSubarray(items, { minLength: items.length });
  const sample = (arbitrary, numRuns) => fc.sample(arbitrary, { seed: SEED, numRuns, unbiased: true });
  const faults = (await sample(shuffle(FAULTS), cycleCount)).flat();
  const parameters = fc.record({
    kindNames: shuffle(KIND_NAMES),
    firstCount: fc.integer({ min: 1, max: burstSize - 1 }),
  });
  const roundParameters = await sample(parameters, faults.length);
  return roundParameters.map(({ kindNames, firstCount }, index) => ({
    injectFault: faults[index],
    kindNames,
    counts: { firstCount, secondCount: burstSize - firstCount },
  }));
}

async function createSenders(device, proxy) {
  const { ann, ben, cat, family } = await makeFamily({ Ann: null, Ben: null, Cat: null });
  const event = await createEventAs(ann, { title: EVENT_TITLE, invitees: [ben, cat] });
  await syncChannels(ann, ben, cat);
  async function createSender(person) {
    // Otherwise the app commits the time zone itself, which `countCommits` would count.
    await family.ref(`members/${person.uid}/settings/timeZone`).set({ timeZone: 'UTC' });
    const { connection, contextOptions } = proxy.addConnection(person.name);
    return new Sender({ person, page: await device(person, contextOptions), connection, family, event });
  }
  return Promise.all([ann, ben, cat].map(createSender));
}

async function expectDelivered(sender) {
  await sender.waitUntilOutboxEmpty();
  await sender.expectStored(sender.kindName);
}

async function runBurst(sender, kindName, { injectFault, counts }) {
  await sender.openScreen(kindName);
  await injectFault(sender, counts);
  await expectDelivered(sender);
}

async function runRestartRound(senders, { kindNames, counts }) {
  await Promise.all(senders.map((sender, index) => sender.openScreen(kindNames[index])));
  await restartEmulators(senders, counts);
  await Promise.all(senders.map(expectDelivered));
}

let proxy;
test.beforeAll(async () => {
  proxy = await startFaultProxy();
});
test.afterAll(() => proxy.stop());

test(`none of ${ITEM_COUNT} items is lost, doubled or reordered (seed ${SEED}) @faults`, async ({
  device,
}) => {
  test.setTimeout(4 * MINUTE + ITEM_COUNT * 2 * SECOND);
  const rounds = await generateRounds();
  const senders = await createSenders(device, proxy);

  for (const [roundIndex, round] of rounds.entries()) {
    await test.step(`round ${roundIndex + 1}: ${round.injectFault.name}`, () =>
      Promise.all(senders.map((sender, index) => runBurst(sender, round.kindNames[index], round))));
    if (CAN_RESTART_EMULATORS && roundIndex === Math.floor(rounds.length / 2)) {
      await test.step('the emulators restart', () => runRestartRound(senders, round));
    }
  }

  await test.step('no late replay has changed an earlier round', async () => {
    for (const sender of senders) {
      for (const kindName of KIND_NAMES) await sender.expectStored(kindName);
      expect(await sender.countCommits()).toBe(sender.sentCount);
      expect(sender.sentCount).toBeGreaterThanOrEqual(ITEM_COUNT / SENDER_COUNT);
    }
  });

  await test.step('every device still receives posts', async () => {
    await Promise.all(senders.map((sender) => sender.openScreen('post')));
    await postAs(senders[0].person, { text: 'Last post' });
    for (const { page } of senders) await expect(shown(page, 'Last post')).toBeVisible();
  });
});
