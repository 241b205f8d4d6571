import '../support/testStack.js';
import { seedSample } from '../../dev/sample/index.js';
import { emailOf } from '../../dev/sample/people.js';
import { getNavigationHandle, getSampleParams, listRoutes, openRoute } from '../support/routeVisits.js';
import {
  button,
  createPerson,
  expect,
  inspect,
  runtimeOf,
  serverContext,
  shown,
  tab,
  test,
} from './support/journey.js';
import { listOverflowingElements, listUnfocusableControls } from './support/layoutChecks.js';

// The other journeys run in the dark theme at 390 points. These take the opposite extreme.
const NARROW_PHONE = { viewport: { width: 320, height: 568 } };
const APPEARANCE = { scheme: 'light', textScale: 1.5 };

// One worker runs this file, so that the sample family is seeded once.
test.describe.configure({ mode: 'default' });

let admin;
test.beforeAll(async () => {
  await seedSample();
  const { uid, email, customClaims } = await serverContext().auth.getUserByEmail(emailOf('elena'));
  const { familyId } = customClaims;
  admin = { uid, email, familyId, family: serverContext({ familyId }).family };
});

/** Returns an array of the page's console errors and warnings since its launch, to which later ones are appended. */
async function recordConsoleProblems(page) {
  const problems = [];
  function recordMessage(message) {
    if (['error', 'warning'].includes(message.type())) problems.push(message.text());
  }
  page.on('console', recordMessage);
  (await page.consoleMessages()).forEach(recordMessage);
  return problems;
}

async function inspectRoute(page, name) {
  const loadingIndicators = page.getByRole('progressbar', { name: 'Loading' }).filter({ visible: true });
  await expect(loadingIndicators, `${name}: loading indicators`).toHaveCount(0);
  await expect.soft(shown(page, 'Something went wrong'), `${name}: crash screen`).toHaveCount(0);
  expect.soft(await listOverflowingElements(page), `${name}: horizontal overflow`).toEqual([]);
  expect.soft(await listUnfocusableControls(page), `${name}: keyboard access`).toEqual([]);
  await inspect(page, `route-${name}`);
}

/** Opens and inspects every route that the navigator has registered, so that none can be left out. */
async function inspectAllRoutes(page) {
  const consoleProblems = await recordConsoleProblems(page);
  const runtime = await runtimeOf(page);
  await runtime.evaluate(
    ({ store }, payload) => store.dispatch({ type: 'appearance/changed', payload }),
    APPEARANCE,
  );
  const navigation = await getNavigationHandle(page);
  const getCurrentRouteName = () => navigation.evaluate((container) => container.getCurrentRoute().name);
  for (const route of await listRoutes(navigation)) {
    await test.step(route.name, async () => {
      await openRoute(navigation, { ...route, params: await getSampleParams(route.name, admin) });
      await expect.poll(getCurrentRouteName).toBe(route.name);
      await inspectRoute(page, route.name);
      expect.soft(consoleProblems.splice(0), `${route.name}: console`).toEqual([]);
    });
  }
}

test('every screen of a signed-out visitor is accessible and fits @finish', async ({ device }) => {
  const page = await device(null, NARROW_PHONE);
  await button(page, 'Get started or sign in').waitFor();
  await inspectAllRoutes(page);
});

test('every screen of a user with no family is accessible and fits @finish', async ({ device }) => {
  const page = await device(await createPerson('Noor'), NARROW_PHONE);
  await page.waitForURL('**/begin');
  await inspectAllRoutes(page);
});

test('every screen of the sample family is accessible and fits @finish', async ({ device }) => {
  test.slow();
  await inspectAllRoutes(await device(admin, NARROW_PHONE));
});

test('the keyboard moves between tabs @finish', async ({ device }) => {
  const page = await device(admin);
  await tab(page, 'Wall').focus();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(tab(page, 'Chat')).toHaveAttribute('aria-selected', 'true');
});

test('the space key selects a radio button @finish', async ({ device }) => {
  const page = await device(admin, { path: '/settings/appearance' });
  const lightTheme = page.getByRole('radio', { name: 'Light' });
  await lightTheme.press('Space');
  await expect(lightTheme).toBeChecked();
});

test('the keyboard cannot reach the controls of a hidden tab @finish', async ({ device }) => {
  const page = await device(admin);
  const newPostButton = page.getByRole('button', { name: 'New post', includeHidden: true });
  await tab(page, 'More').click();
  await button(page, 'Settings').waitFor();
  await newPostButton.focus();
  await expect(newPostButton).not.toBeFocused();
});
