import './testStack.js';
import { PASSWORD } from '../../dev/driver.js';
import { stack } from '../../dev/stack/current.js';
import { findChromium } from '../../dev/stack/prerequisites.js';

export const launchOptions = () => ({
  executablePath: findChromium(),
  args: [
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    '--disable-quic',
    '--disable-gpu',
    '--use-fake-device-for-media-stream',
    '--allow-loopback-in-peer-connection',
  ],
});

export const PHONE = {
  baseURL: stack.urls.web,
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'UTC',
};

/** Matches an accessible name that equals `name`, or starts with `name` and a comma, as a Row's does. */
export const matchName = (name) =>
  name instanceof RegExp ? name : new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&')}(,|$)`);

export const button = (scope, name) => scope.getByRole('button', { name: matchName(name) });
export const field = (scope, name) => scope.getByRole('textbox', { name, exact: true });
export const tab = (page, name) => page.getByRole('tab', { name: new RegExp(`^${name}`) });

/** Text on the screen in front. Screens behind it stay in the page, hidden. */
export const shown = (scope, text) => scope.getByText(text).filter({ visible: true });

export async function signIn(page, { email }, password = PASSWORD) {
  await button(page, 'Get started or sign in').click();
  await button(page, 'Use a password').click();
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

/** A handle on the running app's runtime, for measuring it and for changing its look in place. */
export const runtimeOf = (page) =>
  page.evaluateHandle(() => {
    const root = document.getElementById('root');
    let fiber = root[Object.keys(root).find((key) => key.startsWith('__reactContainer'))].stateNode.current;
    while (!fiber.memoizedProps?.runtime) fiber = fiber.child;
    return fiber.memoizedProps.runtime;
  });

/** Waits until the app's files are kept, so that it can start again offline. */
export const readyForOffline = (page) =>
  page.evaluate(async () => {
    do await new Promise((resolve) => setTimeout(resolve, 400));
    while (!(await caches.match('/.release')));
  });
