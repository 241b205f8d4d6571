import { MEDIA_PERMISSIONS, getConnectionStats, installCallProbe } from '../../support/callMedia.js';
import { button, expect } from './journey.js';

export * from '../../support/callMedia.js';

// Longer than a DTLS retransmission or several ICE restarts on an overloaded machine.
const MEDIA_TIMEOUT_MS = 90_000;

/** Returns a page on which `person` has the thread of `channelId` open. */
export async function openThread(device, person, channelId, permissions = MEDIA_PERMISSIONS) {
  const page = await device(person, { path: `/chat/${channelId}`, permissions });
  await button(page, 'Video call').waitFor();
  await installCallProbe(page);
  return page;
}

export const getTile = (page, name) => page.getByRole('group', { name });

/** Waits until `metric` has grown from its present value on each of `peerCount` connections. */
async function expectIncrease(page, metric, peerCount) {
  await expect.poll(() => getConnectionStats(page)).toHaveLength(peerCount);
  const initialStats = await getConnectionStats(page);
  const countIncreased = async () =>
    (await getConnectionStats(page)).filter((stats, index) => stats[metric] > initialStats[index][metric])
      .length;
  await expect
    .poll(countIncreased, {
      message: `connections with growing ${metric}`,
      intervals: [200, 500],
      timeout: MEDIA_TIMEOUT_MS,
    })
    .toBe(peerCount);
}

export const expectAudio = (page, peerCount = 1) => expectIncrease(page, 'audioEnergy', peerCount);
export const expectVideo = (page, peerCount = 1) => expectIncrease(page, 'videoFrames', peerCount);

/** Waits until each of `pages` receives sound and video frames from all the others. */
export async function expectMediaBetween(pages) {
  const peerCount = pages.length - 1;
  // One page at a time: polling the statistics of all 30 connections takes CPU time from the call itself.
  for (const page of pages) await Promise.all([expectAudio(page, peerCount), expectVideo(page, peerCount)]);
}
