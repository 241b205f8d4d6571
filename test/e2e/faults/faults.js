import { DAY } from '@porchlight/core/time';
import { startEmulatorsRemotely, stopEmulatorsRemotely } from '../../support/emulatorControl.js';
import { expect, shown } from '../support/journey.js';

// Each fault sends `firstCount + secondCount` items, both at least 1, and leaves the device working.

/**
 * Runs in the browser. Replaces the cache and any earlier filler with a value at `key` that uses all free space.
 * Returns false instead while the outbox has an entry, such as a read mark, whose delivery would free space again.
 */
function fillLocalStorage(key) {
  if (Object.keys(localStorage).some((name) => name.includes('/outbox/'))) return false;
  const removableKeys = Object.keys(localStorage).filter((name) => /\/cache\/|filler$/.test(name));
  removableKeys.forEach((name) => localStorage.removeItem(name));
  let length = 0;
  for (let step = 2 ** 23; step >= 1; step /= 2) {
    try {
      localStorage.setItem(key, 'x'.repeat(length + step));
      length += step;
    } catch (error) {
      if (error.name !== 'QuotaExceededError') throw error;
    }
  }
  return true;
}

/** Sends `itemCount` items. The server commits the first, and the device receives no response. */
async function sendWithoutResponse(sender, itemCount) {
  const expectedCommitCount = sender.sentCount + 1;
  sender.connection.state = 'losingNextCommit';
  await sender.sendItems(itemCount);
  await expect.poll(() => sender.countCommits(), { intervals: [100] }).toBe(expectedCommitCount);
  expect(sender.connection.state).toBe('losingResponses');
}

async function dropConnection(sender, { firstCount, secondCount }) {
  // At first the browser still reports that it is online.
  sender.connection.closeSockets('dropped');
  await sender.sendItems(firstCount);
  await sender.context.setOffline(true);
  await sender.sendItems(secondCount);
  await sender.connection.resetSessions('up');
  await sender.context.setOffline(false);
}

async function loseResponse(sender, { firstCount, secondCount }) {
  await sendWithoutResponse(sender, firstCount);
  await sender.connection.resetSessions('up');
  await sender.sendItems(secondCount);
}

async function killApp(sender, { firstCount, secondCount }) {
  await sendWithoutResponse(sender, firstCount);
  await sender.page.close();
  await sender.connection.resetSessions('up');
  sender.page = await sender.openTab();
  await sender.sendItems(secondCount);
}

async function interruptBackend(sender, { firstCount, secondCount }) {
  await sender.sendItems(firstCount);
  await sender.connection.resetSessions('unavailable');
  await sender.sendItems(secondCount);
  await sender.connection.resetSessions('up');
}

async function setWrongClock(sender, { firstCount, secondCount }) {
  const { context } = sender;
  await context.setOffline(true);
  await context.clock.setSystemTime(Date.now() + 2 * DAY);
  await sender.sendItems(firstCount);
  await context.clock.setSystemTime(Date.now() - 2 * DAY);
  await sender.sendItems(secondCount);
  await context.setOffline(false);
  await sender.waitUntilOutboxEmpty();
  await context.clock.setSystemTime(Date.now());
}

async function useTwoTabs(sender, { firstCount, secondCount }) {
  const secondTab = await sender.openTab();
  // Both tabs hold an unacknowledged commit, and then drain the shared outbox concurrently.
  sender.connection.closeSockets('dropped');
  await sender.sendItems(firstCount, secondTab);
  await sender.sendItems(secondCount);
  await sender.context.setOffline(true);
  await sender.connection.resetSessions('up');
  await sender.context.setOffline(false);
  await sender.waitUntilOutboxEmpty();
  await secondTab.close();
}

async function fillStorage(sender, { firstCount, secondCount }) {
  const { page, person, kind } = sender;
  const value = await sender.enterItem();
  await page.waitForFunction(fillLocalStorage, 'filler');
  await kind.submit(page, value);
  await expect(shown(page, 'This device has no room').first()).toBeVisible();
  // Storage stays full, but now with cache, which the app must evict.
  await page.waitForFunction(fillLocalStorage, `porchlight/${person.uid}/cache/filler`);
  await sender.submitItem(value);
  await sender.sendItems(firstCount + secondCount - 1);
}

export const FAULTS = [
  dropConnection,
  loseResponse,
  killApp,
  interruptBackend,
  setWrongClock,
  useTwoTabs,
  fillStorage,
];

/** Stops the emulator processes between a commit and its acknowledgement, sends more items, and starts them again. */
export async function restartEmulators(senders, { firstCount, secondCount }) {
  await Promise.all(senders.map((sender) => sendWithoutResponse(sender, firstCount)));
  await stopEmulatorsRemotely();
  senders.forEach(({ connection }) => connection.closeSockets('up'));
  await Promise.all(senders.map((sender) => sender.sendItems(secondCount)));
  await startEmulatorsRemotely(senders.map(({ person }) => person.uid));
}
