import { MEDIA_PERMISSIONS, getConnectionStats, installCallProbe } from '../../support/callMedia.js';
import { button, expect } from './journey.js';

export * from '../../support/callMedia.js';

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
    .poll(countIncreased, { message: `connections with growing ${metric}`, intervals: [200] })
    .toBe(peerCount);
}

export const expectAudio = (page, peerCount = 1) => expectIncrease(page, 'audioEnergy', peerCount);
export const expectVideo = (page, peerCount = 1) => expectIncrease(page, 'videoFrames', peerCount);

/** Waits until each of `pages` receives sound and video frames from all the others. */
export const expectMediaBetween = (pages) =>
  Promise.all(
    pages.flatMap((page) => [expectAudio(page, pages.length - 1), expectVideo(page, pages.length - 1)]),
  );
