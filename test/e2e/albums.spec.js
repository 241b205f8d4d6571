import sharp from 'sharp';
import { createAlbumAs } from '../../dev/mediaDriver.js';
import { seedAlbumItems } from '../support/albums.js';
import {
  button,
  expect,
  field,
  inspect,
  makeFamily,
  pickFiles,
  readyForOffline,
  scene,
  shown,
  test,
  uploadAs,
} from './support/journey.js';

const getCells = (page) => page.getByTestId('album-cell');
const getViewer = (page) => page.getByRole('dialog', { name: 'Viewer' });

/** Returns the cells' labels in visual order, which differs from DOM order in a recycling list. */
const getCellLabels = (page) =>
  getCells(page).evaluateAll((cells) =>
    cells
      .map((cell) => ({ label: cell.ariaLabel, box: cell.getBoundingClientRect() }))
      .sort((a, b) => Math.round(a.box.top - b.box.top) || a.box.left - b.box.left)
      .map(({ label }) => label),
  );

const getFirstRowYears = async (page) =>
  (await getCellLabels(page)).slice(0, 3).map((label) => label.slice(-4));

async function buildPhotoFile(name, dateTimeOriginal) {
  const buffer = await sharp(await scene(name))
    .withExif({ IFD2: { DateTimeOriginal: dateTimeOriginal } })
    .toBuffer();
  return { name: `${name}.jpg`, mimeType: 'image/jpeg', buffer };
}

/** Moves each finger in a straight line. `paths` has a `[startX, endX]` for each, at mid-height of the screen. */
async function dragFingers(page, paths) {
  const stepCount = 10;
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= stepCount; step += 1) {
    const touchPoints = paths.map(([startX, endX], id) => ({
      id,
      x: startX + ((endX - startX) * step) / stepCount,
      y: 380,
    }));
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('oldest first reverses an album across pages, and its header stays in view @check-9', async ({
  device,
}) => {
  const { ann } = await makeFamily({ Ann: null });
  const album = await createAlbumAs(ann, { title: 'Through the years' });
  await seedAlbumItems(ann, album, { count: 54, getTakenAt: (index) => Date.UTC(2020 - index, 5, 15) });
  const page = await device(ann, { path: `/album/${album.id}` });
  await expect.poll(() => getFirstRowYears(page)).toEqual(['2020', '2019', '2018']);

  await page.getByRole('radio', { name: 'Oldest first' }).click();
  await expect.poll(() => getFirstRowYears(page)).toEqual(['1967', '1968', '1969']);

  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 1200);
    await expect(button(page, 'Photo, Taken June 15, 2020')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await expect(page.getByRole('heading', { name: 'Through the years' })).toBeInViewport();
  await expect(page.getByRole('radio', { name: 'Oldest first' })).toBeInViewport();
  await inspect(page, 'album');
});

test('an album is created, filled, dated, given a cover and renamed @media', async ({ device }) => {
  const { ann } = await makeFamily({ Ann: 'north' });
  const page = await device(ann);
  await button(page, 'Albums').click();
  await expect(shown(page, 'No albums yet')).toBeVisible();
  await button(page, 'New album').click();
  await field(page, 'Album name').fill('Shoebox');
  await inspect(page, 'album-form');
  await button(page, 'Create album').click();
  await expect(shown(page, 'Nothing in here yet')).toBeVisible();

  await pickFiles(button(page, 'Add photos and videos'), [
    await buildPhotoFile('lake', '2015:06:01 10:00:00'),
    await buildPhotoFile('party', '1970:01:01 00:00:00'),
  ]);
  await expect
    .poll(() => getCellLabels(page))
    .toEqual([expect.stringMatching(/^Photo, Added/), 'Photo, Taken June 1, 2015']);

  await button(page, /^Photo, Added/).click();
  await button(page, 'Options').click();
  await inspect(page, 'album-item-menu');
  await button(page, 'Change the date').click();
  await field(page, 'When it was taken').fill('june 1962');
  await inspect(page, 'album-item-date');
  await button(page, 'Save').click();
  await expect(shown(page, 'Taken June 1962 · Ann')).toBeVisible();
  await button(page, 'Options').click();
  await button(page, 'Use as album cover').click();
  await expect(shown(page, 'Taken June 1962 · Ann · Album cover')).toBeVisible();
  await inspect(page, 'viewer');
  await button(getViewer(page), 'Close').click();
  await expect.poll(() => getFirstRowYears(page)).toEqual(['2015', '1962']);

  await button(page, 'Album options').click();
  await inspect(page, 'album-menu');
  await button(page, 'Rename album').click();
  await field(page, 'Album name').fill('The wedding');
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await expect(button(page, 'The wedding, 2 items · Everyone')).toBeVisible();
  await inspect(page, 'albums');
});

test('deleting an album returns a contributor’s photo as a private album @media', async ({ device }) => {
  const { ann, ben } = await makeFamily({ Ann: null, Ben: null });
  const album = await createAlbumAs(ann, { title: 'Reunion' });
  await uploadAs(ann, album.path, await scene('lake'));
  await uploadAs(ben, album.path, await scene('snow'));
  const [annPage, benPage] = await Promise.all([
    device(ann, { path: `/album/${album.id}` }),
    device(ben, { path: '/albums' }),
  ]);
  await button(annPage, 'Album options').click();
  await button(annPage, 'Delete album').click();
  await inspect(annPage, 'album-delete');
  await button(annPage, 'Delete').click();

  await button(benPage, 'Reunion, 1 item · Only me').click();
  await expect(shown(benPage, 'These came back to you')).toBeVisible();
  await getCells(benPage).click();
  await expect(getViewer(benPage).locator('img').last()).toHaveJSProperty('naturalWidth', 1000);
});

test('the viewer swipes, zooms, rotates and saves @media', async ({ device }) => {
  const { ann } = await makeFamily({ Ann: null });
  const album = await createAlbumAs(ann);
  await seedAlbumItems(ann, album, { count: 2, getTakenAt: (index) => Date.UTC(2020 - index, 5, 15) });
  const page = await device(ann, { path: `/album/${album.id}`, hasTouch: true });
  await button(page, 'Photo, Taken June 15, 2020').click();
  await expect(getViewer(page).getByAltText('1 of 2').last()).toBeVisible();

  const secondPhoto = getViewer(page).getByAltText('2 of 2').last();
  await secondPhoto.waitFor();
  await dragFingers(page, [[330, 60]]);
  await expect.poll(async () => (await secondPhoto.boundingBox())?.x).toBe(0);

  await dragFingers(page, [
    [170, 60],
    [220, 330],
  ]);
  await expect.poll(async () => (await secondPhoto.boundingBox()).width).toBeGreaterThan(600);
  await button(page, 'Zoom out').click();
  await expect.poll(async () => (await secondPhoto.boundingBox()).width).toBe(390);

  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(() => secondPhoto.boundingBox()).toMatchObject({ x: 0, width: 844 });

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Save to this device').click(),
  ]);
  expect(download.suggestedFilename()).toMatch(/^porchlight-.+\.jpg$/);
});

test('a photo seen before is not downloaded again, and shows offline @media', async ({ device }) => {
  const { ann } = await makeFamily({ Ann: null });
  const album = await createAlbumAs(ann);
  await uploadAs(ann, album.path, await scene('lake'));
  const page = await device(ann, { path: `/album/${album.id}` });
  const thumbnail = getCells(page).locator('img');
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 480);
  await readyForOffline(page);

  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await page.reload();
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 480);
  expect(requestUrls.filter((url) => url.includes('/objects/'))).toEqual([]);

  await page.context().setOffline(true);
  await page.reload();
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 480);
});

test('a contributor who has moved household still opens what they added @media', async ({ device }) => {
  const { ann, ben, family } = await makeFamily({ Ann: 'north', Ben: 'north' });
  const album = await createAlbumAs(ann, { audience: 'household' });
  const photo = await scene('lake');
  for (const person of [ann, ben]) await uploadAs(person, album.path, photo, { thumb: photo });
  await family.ref(`members/${ben.uid}`).update({ householdId: null });

  const page = await device(ben, { path: '/albums' });
  await button(page, 'Added by me').click();
  await expect(getCells(page)).toHaveCount(1);
  await expect(getCells(page).locator('img')).toBeVisible();
  await inspect(page, 'albums-added-by-me');
  await getCells(page).click();
  await expect(getViewer(page)).toContainText('Ben');
});
