import { test as base, expect } from '@playwright/test';
import { PHONE, signIn, tab } from '../../support/browser.js';

export * from '../../support/browser.js';
export * from '../../support/world.js';
export { inspect } from './inspect.js';
export { expect };

export const test = base.extend({
  /**
   * `device(person, options)` gives a page in a browser context of its own, signed in through the screens, or at the
   * door with no person. Options are Playwright's for a context. An uncaught error on any page fails the journey.
   */
  async device({ browser }, provide) {
    const contexts = [];
    const uncaught = [];
    await provide(async (person, { path = '/', ...options } = {}) => {
      const context = await browser.newContext({ ...PHONE, ...options });
      contexts.push(context);
      context.on('weberror', (failure) => uncaught.push(failure.error().stack));
      const page = await context.newPage();
      await page.goto(path);
      if (person) await signIn(page, person);
      if (person?.familyId && path === '/') await tab(page, 'Wall').waitFor();
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaught).toEqual([]);
  },
});

/** Presses a control that opens the file picker, and picks `files`: each `{name, mimeType, buffer}`. */
export async function pickFiles(control, files) {
  const [chooser] = await Promise.all([control.page().waitForEvent('filechooser'), control.click()]);
  await chooser.setFiles(files);
}
