import { runTreeEdit } from '../support/tree.js';
import { button, expect, field, inspect, readyForOffline, shown, tab, test } from './support/journey.js';
import { TREE, createSampleFamily, getCard, getChip, getSheet } from './support/tree.js';

/** Returns the card's screen rectangle once it has not changed for ten frames. */
function getSettledBox(page, name) {
  return getCard(page, name).evaluate(async (element) => {
    const readBox = () => JSON.stringify(element.getBoundingClientRect());
    for (let stableFrameCount = 0; stableFrameCount < 10;) {
      const previousBox = readBox();
      await new Promise(requestAnimationFrame);
      stableFrameCount = readBox() === previousBox ? stableFrameCount + 1 : 0;
    }
    const { x, y, width } = element.getBoundingClientRect();
    return { x, y, width };
  });
}

async function expectCardAt(page, name, { x, y, width }) {
  const expected = {
    x: expect.closeTo(x, -0.5),
    y: expect.closeTo(y, -0.5),
    width: expect.closeTo(width, 0),
  };
  await expect.poll(() => getSettledBox(page, name)).toEqual(expected);
}

async function dragCanvas(page, deltaX, deltaY) {
  await page.mouse.move(195, 400);
  await page.mouse.down();
  await page.mouse.move(195 + deltaX, 400 + deltaY, { steps: 8 });
  await page.mouse.up();
}

test('the tree reopens at the same viewport', { tag: '@check-11' }, async ({ device }) => {
  const { elena } = await createSampleFamily();
  const page = await device(elena);
  await tab(page, 'Tree').click();
  await button(page, 'Find someone').click();
  await field(page, 'Search by name').fill('ines');
  await button(getSheet(page), 'Inés Reyes').click();
  await button(page, 'Zoom in').click();
  await expect.poll(async () => (await getSettledBox(page, 'Inés Reyes')).width).toBeCloseTo(135);
  const expected = await getSettledBox(page, 'Inés Reyes');

  const reopenedPage = await page.context().newPage();
  await page.close();
  await reopenedPage.goto('/');
  await tab(reopenedPage, 'Tree').click();
  await expectCardAt(reopenedPage, 'Inés Reyes', expected);
});

test('the side filter and viewport are restored on another device', TREE, async ({ device }) => {
  const { elena } = await createSampleFamily();
  const page = await device(elena, { path: '/tree' });
  await getChip(page, 'Maternal').click();
  await button(page, 'Fit to screen').click();
  const expected = await getSettledBox(page, 'Carmen Reyes');

  const otherPage = await device(elena, { path: '/tree' });
  await expectCardAt(otherPage, 'Carmen Reyes', expected);
  await expect(getChip(otherPage, 'Maternal')).toBeChecked();
  await expect(getCard(otherPage, 'Ignacio Alvarez')).toHaveCount(0);
});

test('the tree and a viewport set offline are restored offline', TREE, async ({ device }) => {
  const { elena } = await createSampleFamily();
  const page = await device(elena, { path: '/tree' });
  await getCard(page, 'Elena Okafor').waitFor();
  await inspect(page, 'tree');
  await readyForOffline(page);
  await page.context().setOffline(true);
  await button(page, 'Zoom in').click();
  const expected = await getSettledBox(page, 'Elena Okafor');
  await page.reload();
  await expectCardAt(page, 'Elena Okafor', expected);
});

test('wheel, pinch and drag move the camera', TREE, async ({ device }) => {
  const { elena } = await createSampleFamily();
  const page = await device(elena, { path: '/tree', hasTouch: true });
  const readBox = () => getSettledBox(page, 'Elena Okafor');

  await test.step('pinch zooms in', async () => {
    const { width } = await readBox();
    const session = await page.context().newCDPSession(page);
    const sendTouches = (type, offsets) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: offsets.map((offset, id) => ({ id, x: 195 + offset, y: 400 })),
      });
    await sendTouches('touchStart', [-40, 40]);
    for (let offset = 50; offset <= 100; offset += 10) await sendTouches('touchMove', [-offset, offset]);
    await sendTouches('touchEnd', []);
    expect((await readBox()).width).toBeGreaterThan(width * 1.2);
  });

  await test.step('wheel zooms out', async () => {
    const { width } = await readBox();
    await page.mouse.move(195, 400);
    await page.mouse.wheel(0, 2000);
    await expect.poll(async () => (await readBox()).width).toBeLessThan(width / 2);
  });

  await test.step('drag pans without opening the card under the pointer', async () => {
    const { x } = await readBox();
    await dragCanvas(page, 80, 0);
    expect((await readBox()).x).toBeGreaterThan(x + 30);
    await expect(page).toHaveURL(/\/tree$/);
  });
});

test('a remote edit keeps the person in view in position', TREE, async ({ device }) => {
  const { elena } = await createSampleFamily();
  const page = await device(elena, { path: '/tree' });
  const expected = await getSettledBox(page, 'Elena Okafor');
  await runTreeEdit(elena, 'addParents', {
    personId: 'carmen',
    relatives: [{ profile: { givenName: 'Luz' } }],
  });
  await expect(shown(page, '26 people')).toBeVisible();
  await expectCardAt(page, 'Elena Okafor', expected);
});

test('the viewport survives a restart after its anchor is deleted', TREE, async ({ device }) => {
  const { elena, family } = await createSampleFamily();
  const page = await device(elena, { path: '/tree' });
  const getAnchorId = async () => (await family.get(`members/${elena.uid}/settings/tree`))?.anchorId;
  await button(page, 'Find someone').click();
  await field(page, 'Search by name').fill('carmen');
  await button(getSheet(page), 'Carmen Reyes').click();
  await expect.poll(getAnchorId).toBe('carmen');
  await runTreeEdit(elena, 'deletePerson', { personId: 'carmen' });
  await expect.poll(getAnchorId).not.toBe('carmen');
  const { givenName, surname } = await family.get(`persons/${await getAnchorId()}`);
  const expected = await getSettledBox(page, `${givenName} ${surname}`);
  await page.reload();
  await expectCardAt(page, `${givenName} ${surname}`, expected);
});
