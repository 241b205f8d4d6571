import { expect, test } from '@playwright/test';
import { build } from 'esbuild';
import { inProject } from '../../scripts/paths.js';

// Every request in these tests is intercepted, so none reaches the network.
const APP_URL = 'https://app.test/';
const MAP_URL = 'https://map.test/';
const API_URL = 'https://api-maps.yandex.ru/v3/?apikey=key&lang=en_US';

const PIN = {
  id: 'ben',
  kind: 'member',
  lat: 51.5,
  lng: -0.12,
  radiusM: 15,
  label: 'Ben',
  caption: 'Just now',
};
const MAP_PROPS = {
  url: `${MAP_URL}?apikey=key`,
  pins: [PIN],
  camera: { lat: 51.5, lng: -0.12, zoom: 15 },
  cameraKey: 0,
};

let hostScript;

test.beforeAll(async () => {
  const { outputFiles } = await build({
    entryPoints: [inProject('test/fixtures/map/hostPage.js')],
    bundle: true,
    write: false,
    jsx: 'automatic',
    loader: { '.js': 'jsx' },
    resolveExtensions: ['.web.js', '.js'],
    alias: { 'react-native': 'react-native-web' },
    define: { global: 'window' },
  });
  hostScript = outputFiles[0].text;
});

test.beforeEach(async ({ context, page }) => {
  await context.route('**', (route) => route.abort());
  await context.route(APP_URL, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<div id="root"></div>' }),
  );
  await context.route(`${MAP_URL}**`, (route) => {
    const fileName = new URL(route.request().url()).pathname.slice(1) || 'index.html';
    return route.fulfill({ path: inProject('mobile/map-page', fileName) });
  });
  await context.route(
    (url) => url.href === API_URL,
    (route) => route.fulfill({ path: inProject('test/fixtures/map/ymaps3StandIn.js') }),
  );
  await page.goto(APP_URL);
  await page.addScriptTag({ content: hostScript });
});

const renderMap = (page, props) =>
  page.evaluate((allProps) => window.renderMap(allProps), { ...MAP_PROPS, ...props });
const getPins = (page) => page.frameLocator('iframe').locator('.pin');
const listMapEvents = (page) => page.evaluate(() => window.mapEvents);

/** Renders the map, waits for its pin, and returns the map page's frame. */
async function openMap(page, props) {
  await renderMap(page, props);
  await expect(getPins(page)).toHaveCount(1);
  return page.mainFrame().childFrames()[0];
}

test.describe('the map page @location', () => {
  test('renders a name that contains markup as text', async ({ page }) => {
    const label = '<b>Ben</b></script>';
    await openMap(page, { pins: [{ ...PIN, label }] });
    await expect(getPins(page).locator('.label')).toHaveText(label);
  });

  test('passes coordinates as longitude, latitude', async ({ page }) => {
    const frame = await openMap(page);
    expect(await frame.evaluate(() => window.standInMap.getChildProps('YMapMarker').coordinates)).toEqual([
      -0.12, 51.5,
    ]);
  });

  test('removes a pin that is no longer in the scene', async ({ page }) => {
    await openMap(page);
    await renderMap(page, { pins: [] });
    await expect(getPins(page)).toHaveCount(0);
  });

  test('reports the coordinates of a press', async ({ page }) => {
    const frame = await openMap(page);
    await frame.evaluate(() =>
      window.standInMap.getChildProps('YMapListener').onClick(undefined, { coordinates: [2, 48] }),
    );
    await expect.poll(() => listMapEvents(page)).toEqual([{ point: { lat: 48, lng: 2 } }]);
  });

  test('keeps the user’s zoom when a pin updates', async ({ page }) => {
    const frame = await openMap(page);
    await frame.getByRole('button', { name: 'Zoom in' }).click();
    await renderMap(page, { pins: [{ ...PIN, caption: '1 min ago' }] });
    await expect(getPins(page)).toContainText('1 min ago');
    expect(await frame.evaluate(() => window.standInMap.zoom)).toBe(16);
  });

  test('runs in its own origin', async ({ page }) => {
    const frame = await openMap(page);
    expect(await frame.evaluate(() => window.origin)).toBe(new URL(MAP_URL).origin);
  });

  test('is not loaded from the app’s own origin', async ({ page }) => {
    await renderMap(page, { url: `${APP_URL}map/?apikey=key` });
    await expect.poll(() => listMapEvents(page)).toEqual([{ error: expect.stringContaining('origin') }]);
    await expect(page.locator('iframe')).toHaveCount(0);
  });

  test('reports an API script that fails to load', async ({ page }) => {
    await renderMap(page, { url: `${MAP_URL}?apikey=rejected` });
    await expect
      .poll(() => listMapEvents(page))
      .toEqual([{ error: expect.stringContaining('Failed to load') }]);
  });
});
