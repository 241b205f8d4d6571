import { mkdir } from 'node:fs/promises';
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { inProject } from '../../../scripts/paths.js';
import { runtimeOf } from '../../support/browser.js';

const HEIGHT = 844;
const GAP = 12;
const LOOKS = [
  { scheme: 'dark', textScale: 1, width: 390 },
  { scheme: 'light', textScale: 1, width: 320 },
  { scheme: 'dark', textScale: 1.5, width: 320 },
  { scheme: 'light', textScale: 1, width: Number(process.env.SHOTS) > 1 ? Number(process.env.SHOTS) : 820 },
];

async function wear(page, { width, height = HEIGHT, ...look }) {
  await page.setViewportSize({ width, height });
  const runtime = await runtimeOf(page);
  await runtime.evaluate(
    ({ store }, payload) => store.dispatch({ type: 'appearance/changed', payload }),
    look,
  );
  await page.waitForTimeout(400);
}

async function faultsOn(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    // react-native-web removes the role from a modal that another modal covers.
    .exclude('[aria-modal]:not([role])')
    // A toast that starts to fade in during the analysis would fail on contrast.
    .exclude('[data-testid=toast]:not([style*="opacity: 1;"])')
    .options({ resultTypes: ['violations'] })
    .analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  const small = await page.evaluate(() =>
    [...document.querySelectorAll('[role=button],[role=tab],[role=radio],[role=checkbox],[role=switch]')]
      .filter(
        (control) => control.offsetWidth > 0 && Math.min(control.offsetWidth, control.offsetHeight) < 44,
      )
      .map((control) => `target under 44 points: ${control.ariaLabel}`),
  );
  return [
    ...small,
    ...serious.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(-160)} ${node.any[0]?.message ?? ''}`),
    ),
  ];
}

async function saveContactSheet(page, name) {
  const before = {
    ...page.viewportSize(),
    ...(await (await runtimeOf(page)).evaluate(({ store }) => store.getState().appearance)),
  };
  const panels = [];
  let left = 0;
  for (const look of LOOKS) {
    await wear(page, look);
    if (look === LOOKS[1]) expect.soft(await faultsOn(page), `${name}, light`).toEqual([]);
    panels.push({ input: await page.screenshot(), left, top: 0 });
    left += look.width + GAP;
  }
  await wear(page, before);
  await mkdir(inProject('test-results/screens'), { recursive: true });
  const sheet = sharp({ create: { width: left - GAP, height: HEIGHT, channels: 3, background: 'gray' } });
  await sheet.composite(panels).toFile(inProject('test-results/screens', `${name}.png`));
}

/**
 * Checks the screen in front with axe, and for small targets. With SHOTS=1 it also saves one picture of the screen in
 * four looks to test-results/screens; SHOTS=1280 makes the last that wide.
 */
export async function inspect(page, name) {
  // A toast that is still fading in would fail on contrast.
  await page.waitForFunction(() =>
    [...document.querySelectorAll('[data-testid=toast]')].every(({ style }) => style.opacity === '1'),
  );
  expect.soft(await faultsOn(page), name).toEqual([]);
  if (process.env.SHOTS) await saveContactSheet(page, name);
}

/** Like `inspect`, for a page outside the app. With SHOTS=1 it saves a wide dark and a narrow light screenshot. */
export async function inspectWebPage(page, name) {
  const viewport = page.viewportSize();
  for (const [colorScheme, width] of [
    ['light', 320],
    ['dark', viewport.width],
  ]) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ ...viewport, width });
    expect.soft(await faultsOn(page), `${name}, ${colorScheme}`).toEqual([]);
    if (process.env.SHOTS)
      await page.screenshot({ path: inProject('test-results/screens', `${name}-${colorScheme}.png`) });
  }
}
