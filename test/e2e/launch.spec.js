import { expect, makeFamily, postAs, shown, test } from './support/journey.js';

const POST_TEXT = 'From before';

test('the cached Wall opens while the sign-in server does not answer @wall', async ({ device }) => {
  const { ann } = await makeFamily({ Ann: null });
  await postAs(ann, { text: POST_TEXT });
  const page = await device(ann, { serviceWorkers: 'block' });
  await page.waitForFunction((text) => JSON.stringify(localStorage).includes(text), POST_TEXT);

  const stalledRoutes = [];
  await page.route(/accounts:lookup/, (route) => stalledRoutes.push(route));
  await page.reload();

  // Shorter than Firebase Auth's 30 s request timeout, after which it would report the user by itself.
  await expect(shown(page, POST_TEXT)).toBeVisible({ timeout: 20_000 });
  expect(stalledRoutes).toHaveLength(1);
});
