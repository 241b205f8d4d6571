import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { createSparkAs } from '../../dev/mediaDriver.js';
import { inProject } from '../../scripts/paths.js';
import { generateVideo } from '../support/videos.js';
import {
  button,
  expect,
  field,
  inspect,
  makeFamily,
  pickFiles,
  scene,
  shown,
  test,
} from './support/journey.js';

const CAMERA_PERMISSIONS = ['camera', 'microphone'];

/** Returns 'playing', 'preloaded' or 'loading' for each video element. */
const getVideoStates = (page) =>
  page.locator('video').evaluateAll((videos) =>
    videos.map((video) => {
      if (video.readyState < video.HAVE_FUTURE_DATA) return 'loading';
      return video.paused ? 'preloaded' : 'playing';
    }),
  );

test('a recorded Spark plays for another member, who reacts and comments @media', async ({ device }) => {
  const { ann, ben } = await makeFamily({ Ann: 'north', Ben: 'south' });
  const [annPage, benPage] = await Promise.all([
    device(ann, { permissions: CAMERA_PERMISSIONS }),
    device(ben),
  ]);
  await button(annPage, 'New Spark').click();
  await button(annPage, 'Flip camera').click();
  await expect(button(annPage, 'Start recording')).toBeEnabled();
  await inspect(annPage, 'spark-camera');
  await button(annPage, 'Start recording').click();
  await expect(annPage.getByRole('timer')).not.toContainText('0:00');
  await button(annPage, 'Stop recording').click();
  await field(annPage, 'Caption').fill('Hello from the porch');
  await inspect(annPage, 'spark-review');
  await button(annPage, 'Share').click();

  await button(benPage, 'Play the Spark by Ann').click();
  await expect(shown(benPage, 'Hello from the porch')).toBeVisible();
  await expect.poll(() => getVideoStates(benPage)).toEqual(['playing']);
  await button(benPage, 'React').click();
  await benPage.getByRole('checkbox', { name: 'Love' }).click();
  await button(benPage, 'Comment').click();
  await field(benPage, 'Write a comment').fill('Hello back');
  await button(benPage, 'Send comment').click();
  await expect(benPage.getByTestId('comment')).toContainText('Hello back');
  await inspect(benPage, 'spark-comments');

  await button(annPage, 'Play the Spark by Ann').click();
  await expect(button(annPage, '1 reaction')).toBeVisible();
  await expect(button(annPage, '1 comment')).toBeVisible();
});

test('one Spark plays at a time, the next is preloaded, and mute carries over @media', async ({ device }) => {
  const { ann } = await makeFamily({ Ann: null });
  for (const name of ['snow', 'party', 'lake']) {
    const video = await readFile(inProject(`dev/sample/clips/${name}.mp4`));
    const poster = await sharp(await scene(name))
      .resize(270, 480)
      .toBuffer();
    await createSparkAs(ann, { video, poster, text: `At the ${name}` });
  }
  const page = await device(ann);
  await expect(button(page, 'Play the Spark by Ann')).toHaveCount(3);
  await inspect(page, 'wall-sparks');
  await button(page, 'Sparks').click();
  await expect.poll(() => getVideoStates(page)).toEqual(['playing', 'preloaded']);

  await button(page, 'Mute').click();
  await button(page, 'Next').click();
  await expect(shown(page, 'At the party')).toBeVisible();
  await expect.poll(() => getVideoStates(page)).toEqual(['playing', 'preloaded']);
  await expect(page.locator('video').first()).toHaveJSProperty('muted', true);
  await inspect(page, 'sparks');
});

test('a recording stops at 60 seconds and can be retaken @media', async ({ device }) => {
  const { ann } = await makeFamily({ Ann: null });
  const page = await device(ann, { permissions: CAMERA_PERMISSIONS });
  await page.clock.install();
  await button(page, 'New Spark').click();
  await button(page, 'Start recording').click();
  await expect(page.getByRole('timer')).not.toContainText('0:00');
  await page.clock.fastForward(59_000);

  await button(page, 'Retake').click();
  await button(page, 'Discard').click();
  await expect(button(page, 'Start recording')).toBeEnabled();
});

test('a denied camera is explained, and a library video over 60 seconds is refused @media', async ({
  browser,
  device,
}) => {
  const { ann } = await makeFamily({ Ann: null });
  const page = await device(ann, { path: '/sparks/new', permissions: [] });
  await expect(shown(page, 'Porchlight needs the camera')).toBeVisible();
  await inspect(page, 'spark-camera-denied');

  const buffer = await generateVideo(browser, await scene('lake', 0, 64), { seconds: 75, frameRate: 1 });
  await pickFiles(button(page, 'Choose a video'), [{ name: 'speech.mp4', mimeType: 'video/mp4', buffer }]);
  await expect(
    shown(page, '“speech.mp4” runs for 1:15. Choose a video of 60 seconds or less.'),
  ).toBeVisible();
});
