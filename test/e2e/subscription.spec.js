import { devStore } from '../support/admin.js';
import {
  button,
  expect,
  field,
  inspect,
  makeFamily,
  matchName,
  pickFiles,
  scene,
  shown,
  test,
} from './support/journey.js';

const getRadio = (page, name) => page.getByRole('radio', { name: matchName(name) });

test('a post refused with "Storage full" is kept, and is sent after an upgrade @plans', async ({
  device,
}) => {
  const { ann, family } = await makeFamily({ Ann: 'north' });
  await family.ref('usage/storage').update({ usedBytes: 5e9 });
  const page = await device(ann);
  await button(page, 'New post').click();
  await field(page, 'Your words').fill('The lake');
  await pickFiles(button(page, 'Choose from library'), {
    name: 'lake.jpg',
    mimeType: 'image/jpeg',
    buffer: await scene('lake'),
  });
  await expect(button(page, /^Remove/)).toBeVisible();
  await button(page, 'Share').click();
  await expect(shown(page, 'Not sent. Storage full.')).toBeVisible();

  await button(page, 'Upgrade').click();
  await expect(getRadio(page, 'Plus, $4.99 a month, 14-day free trial')).toBeChecked();
  await inspect(page, 'paywall');
  await button(page, 'Try Plus free').click();
  await button(page, 'Send again').click();
  await expect
    .poll(() => family.list({ from: 'posts' }))
    .toMatchObject([{ text: 'The lake', mediaIds: [expect.any(String)] }]);
});

test('the tier changes only when the store approves a purchase @plans', async ({ device }) => {
  const { ann, family } = await makeFamily({ Ann: 'north' });
  await family.ref('usage/storage').update({ usedBytes: 4.6e9 });
  await devStore.applyEvent(ann.uid, 'disconnect');
  const page = await device(ann, { path: '/subscription' });
  await expect(shown(page, '4.6 GB of 5 GB used')).toBeVisible();
  await inspect(page, 'subscription-free');
  await button(page, 'See plans').click();

  await test.step('unreachable', async () => {
    await expect(shown(page, 'The store could not be reached.')).toBeVisible();
    await inspect(page, 'paywall-unreachable');
  });

  await test.step('declined', async () => {
    await devStore.applyEvent(ann.uid, 'declinePurchases');
    await button(page, 'Try again').click();
    await getRadio(page, 'Yearly').click();
    await getRadio(page, 'Ultra, $129.99 a year').click();
    await button(page, 'Subscribe to Ultra').click();
    await expect(shown(page, 'The store refused the purchase.')).toBeVisible();
  });

  await test.step('cancelled', async () => {
    await devStore.applyEvent(ann.uid, 'cancelPurchases');
    await button(page, 'Subscribe to Ultra').click();
    await expect(shown(page, 'The purchase was cancelled.')).toBeVisible();
    expect((await family.get()).planTier).toBe('free');
  });

  await test.step('approved', async () => {
    await devStore.applyEvent(ann.uid, 'approvePurchases');
    await button(page, 'Subscribe to Ultra').click();
    await expect(shown(page, '4.6 GB of 2 TB used')).toBeVisible();
  });
});

test('a purchase made on another device is restored @plans', async ({ device }) => {
  const { ann } = await makeFamily({ Ann: 'north' });
  await devStore.purchaseTier(ann.uid, 'ultra', 'monthly');
  const page = await device(ann, { path: '/subscription' });
  await button(page, 'See plans').click();
  await button(page, 'Restore purchase').click();
  await expect(shown(page, 'Your Ultra plan')).toBeVisible();
  await inspect(page, 'subscription-paid');
});
