import { queryPushTokensByMembers } from '@porchlight/core/queries/alerts';
import { openDirectChat, sendMessageAs } from '../support/chat.js';
import { createEventAs, createTaskAs } from '../../dev/plan.js';
import {
  button,
  expect,
  inspect,
  makeFamily,
  postAs,
  serverContext,
  shown,
  test,
} from './support/journey.js';

/** Playwright cannot see or click a system notification, so the page's Notification API is replaced by a recorder. */
function installNotificationRecorder() {
  window.presentedNotifications = [];
  window.Notification = class {
    static permission = 'default';
    static async requestPermission() {
      this.permission = 'granted';
      return this.permission;
    }
    constructor(title, options) {
      window.presentedNotifications.push(Object.assign(this, { title }, options));
    }
    close() {}
  };
}

const listPresentedBodies = (page) =>
  page.evaluate(() => window.presentedNotifications.map(({ body }) => body));

/** Signs `person` in and turns notifications on. The page is left on the notification settings. */
async function openWithNotifications(device, person) {
  const page = await device(person, { path: '/settings' });
  await page.evaluate(installNotificationRecorder);
  await button(page, 'Notifications').click();
  await button(page, 'Turn on notifications').click();
  await expect(shown(page, 'Notifications are on')).toBeVisible();
  return page;
}

test('a busy chat is one inbox row that opens the thread @alerts', async ({ device }) => {
  const { ann, ben } = await makeFamily({ Ann: null, Ben: null });
  const page = await device(ann);
  await button(page, 'Alerts').click();
  await expect(shown(page, 'No alerts yet')).toBeVisible();
  await inspect(page, 'alerts-empty');

  const channelId = await openDirectChat(ben, ann);
  for (const text of ['Hello', 'Are you up?', 'Call me']) await sendMessageAs(ben, channelId, { text });
  await expect(button(page, /, 3 new,/)).toBeVisible();
  await button(page, 'Ben').click();
  await expect(page).toHaveURL(`/chat/${channelId}`);
});

test('marking everything read clears the bell @alerts', async ({ device }) => {
  const { ann, ben } = await makeFamily({ Ann: null, Ben: null });
  await createEventAs(ben, { title: 'Summer reunion', invitees: [ann] });
  await createTaskAs(ben, { title: 'Book the hall', assignee: ann });
  await sendMessageAs(ben, await openDirectChat(ben, ann), { text: 'Can you bring the big table?' });
  const page = await device(ann);

  await button(page, 'Alerts, 3 unread').click();
  await expect(button(page, /, New,/)).toHaveCount(3);
  await inspect(page, 'alerts');
  await page.getByRole('radio', { name: 'Unread' }).click();
  await button(page, 'Mark all read').click();
  await expect(shown(page, 'You are all caught up')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /^Alerts$/)).toBeVisible();
});

test('with Wall activity set to "At once", a notification opens the new post @alerts', async ({ device }) => {
  const { ann, ben, family } = await makeFamily({ Ann: null, Ben: null });
  const page = await openWithNotifications(device, ann);
  await button(page, 'Wall activity, In the digest').click();
  await inspect(page, 'notification-mode');
  await page.getByRole('radio', { name: 'At once' }).click();
  await expect
    .poll(() => family.get(`members/${ann.uid}/settings/notifications`))
    .toMatchObject({ wall: 'instant' });

  const post = await postAs(ben, { text: 'The pears are ripe' });
  await expect.poll(() => listPresentedBodies(page)).toEqual(['The pears are ripe']);
  await page.evaluate(() => window.presentedNotifications[0].onclick());
  await expect(page).toHaveURL(`/post/${post.id}`);
});

test("quiet hours are saved with the device's time zone @alerts", async ({ device }) => {
  const { ann, family } = await makeFamily({ Ann: null });
  const page = await device(ann, { path: '/settings/notifications', timezoneId: 'Asia/Tokyo' });
  await page.getByRole('switch', { name: 'Quiet hours' }).click();
  await page.getByLabel('Quiet from').fill('21:30');
  await inspect(page, 'notification-settings');

  const settingsPaths = ['notifications', 'timeZone'].map((name) => `members/${ann.uid}/settings/${name}`);
  await expect
    .poll(() => family.getAll(settingsPaths))
    .toMatchObject([{ quietHoursEnabled: true, quietStartMinute: 21 * 60 + 30 }, { timeZone: 'Asia/Tokyo' }]);
});

test("signing out drops the device's token @alerts", async ({ device }) => {
  const { ann, family } = await makeFamily({ Ann: null });
  const countTokens = () => serverContext().root.count(queryPushTokensByMembers(family.id, [ann.uid]));
  const page = await openWithNotifications(device, ann);
  expect(await countTokens()).toBe(1);

  await button(page, 'Back').click();
  await button(page, 'Sign out').click();
  await button(page, 'Yes, sign out').click();
  await expect.poll(countTokens).toBe(0);
});
