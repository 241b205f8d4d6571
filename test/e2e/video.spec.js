import { readFile, truncate, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { MEDIA_BYTES_MAX, thumbOf } from '@porchlight/core/media';
import { GPS_COORDINATES, generateVideo, readVideoProperties } from '../support/videos.js';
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

const GPS_EXIF = {
  IFD3: {
    GPSLatitudeRef: 'N',
    GPSLatitude: '48/1 51/1 30/1',
    GPSLongitudeRef: 'E',
    GPSLongitude: '2/1 17/1 40/1',
  },
};

const buildVideoFile = (name, buffer) => ({ name, mimeType: 'video/mp4', buffer });

async function downloadStoredFile(person, holder, name) {
  const { urls } = await person.act('media.urls', { files: [{ holder, name }] });
  return Buffer.from(await (await fetch(urls[0])).arrayBuffer());
}

test('a 1080p video and a photo are stored compressed and without GPS, despite a dropped upload @media', async ({
  browser,
  device,
}) => {
  const { ann, family } = await makeFamily({ Ann: null });
  const image = await scene('lake');
  const photo = await sharp(image).withExif(GPS_EXIF).toBuffer();
  const video = await generateVideo(browser, image, {
    width: 1920,
    height: 1080,
    rotation: 90,
    hasAudio: true,
    location: GPS_COORDINATES,
  });
  expect(video.includes(GPS_COORDINATES)).toBe(true);
  expect((await sharp(photo).metadata()).exif).toBeDefined();

  const page = await device(ann, { path: '/compose' });
  await page.route(/\/objects\/.*\.video\?/, (route) => route.abort('connectionreset'), { times: 1 });
  await pickFiles(button(page, 'Choose from library'), [
    buildVideoFile('clip.mp4', video),
    { name: 'lake.jpg', mimeType: 'image/jpeg', buffer: photo },
  ]);
  await expect(button(page, 'Remove lake.jpg')).toBeVisible();
  const droppedUpload = page.waitForEvent('requestfailed', (request) => request.method() === 'PUT');
  await button(page, 'Share').click();
  await droppedUpload;
  await expect.poll(() => family.count({ from: 'posts' })).toBe(1);
  const [post] = await family.list({ from: 'posts' });
  const [videoId, photoId] = post.mediaIds;
  const [storedVideo, storedPoster, storedPhoto] = await Promise.all(
    [videoId, thumbOf(videoId), photoId].map((name) => downloadStoredFile(ann, `posts/${post.id}`, name)),
  );

  await test.step('the video is upright 720p with its sound', async () => {
    expect(await readVideoProperties(storedVideo)).toEqual({
      width: 720,
      height: 1280,
      audioSeconds: expect.closeTo(1, 0),
    });
  });
  await test.step('the video has an upright poster', async () => {
    expect(await sharp(storedPoster).metadata()).toMatchObject({ width: 270, height: 480 });
  });
  await test.step('neither file has GPS', async () => {
    expect(storedVideo.includes(GPS_COORDINATES)).toBe(false);
    expect((await sharp(storedPhoto).metadata()).exif).toBeUndefined();
  });
  await test.step('the video plays in the viewer', async () => {
    await button(page, 'Play video 1 of 2').click();
    await expect(page.locator('video')).toHaveJSProperty('ended', true);
    await inspect(page, 'viewer-video');
  });
  await test.step('the viewer saves the stored video', async () => {
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      button(page, 'Save to this device').click(),
    ]);
    expect((await readFile(await download.path())).equals(storedVideo)).toBe(true);
  });
});

test('a video that is unreadable, too large or cancelled is left out, and the draft is kept @media', async ({
  browser,
  device,
}, testInfo) => {
  const { ann } = await makeFamily({ Ann: null });
  const page = await device(ann, { path: '/compose' });
  const libraryButton = button(page, 'Choose from library');
  await field(page, 'Your words').fill('Sports day');

  await test.step('each unreadable file is named', async () => {
    await pickFiles(libraryButton, [
      buildVideoFile('torn.mp4', Buffer.from('not a video')),
      { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('not a photo') },
    ]);
    await expect(shown(page, /“torn.mp4” could not be read[^]*“notes.txt” could not be read/)).toBeVisible();
  });
  await test.step('a file over 500 MB is refused with the limit', async () => {
    const sparseFilePath = testInfo.outputPath('huge.mp4');
    await writeFile(sparseFilePath, '');
    await truncate(sparseFilePath, MEDIA_BYTES_MAX + 1);
    await pickFiles(libraryButton, sparseFilePath);
    await expect(shown(page, '“huge.mp4” is too large. The limit is 500 MB.')).toBeVisible();
  });
  await test.step('compression can be cancelled', async () => {
    const longVideo = await generateVideo(browser, await scene('lake', 0, 64), {
      width: 32,
      height: 32,
      seconds: 100,
      frameRate: 30,
    });
    await pickFiles(
      libraryButton,
      Array.from({ length: 20 }, (_, index) => buildVideoFile(`${index}.mp4`, longVideo)),
    );
    await button(page, 'Cancel adding').click();
    await expect(button(page, 'Share')).toBeEnabled();
    await expect(button(page, 'Remove 19.mp4')).toHaveCount(0);
  });
  await expect(field(page, 'Your words')).toHaveValue('Sports day');
});
