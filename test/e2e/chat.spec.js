import { readFile, rm, truncate, writeFile } from 'node:fs/promises';
import { MESSAGE_TEXT_MAX } from '@porchlight/core/chat';
import { MEDIA_BYTES_MAX } from '@porchlight/core/media';
import { generateVideo } from '../support/videos.js';
import {
  chooseMessageAction,
  getComposer,
  getMessageRow,
  openThread,
  sendMessageAs,
  sendText,
  syncChannels,
} from './support/chat.js';
import {
  button,
  expect,
  field,
  inspect,
  makeFamily,
  pickFiles,
  scene,
  shown,
  tab,
  test,
} from './support/journey.js';

const buildPhoto = async (name) => ({
  name: `${name}.jpg`,
  mimeType: 'image/jpeg',
  buffer: await scene(name),
});

async function attachFiles(page, action, files) {
  await button(page, 'Attach').click();
  await pickFiles(button(page, action), files);
}

test('two relatives hold a conversation @chat', async ({ device }) => {
  const { ann, ben } = await makeFamily({ Ann: 'Orchard', Ben: 'Orchard' });
  await syncChannels(ann, ben);
  const [annPage, benPage] = await Promise.all([
    device(ann),
    device(ben, { permissions: ['clipboard-read', 'clipboard-write'] }),
  ]);

  await test.step('a search by name starts a direct chat', async () => {
    await tab(annPage, 'Chat').click();
    await field(annPage, 'Search by name').fill('bén');
    await button(annPage, 'Ben').click();
    await sendText(annPage, 'Lunch on <b>Sunday</b>? The menu is at example.com/menu');
  });

  await test.step('the tab and the list count unread messages', async () => {
    await sendMessageAs(ann, 'family', { text: 'Who is bringing dessert?' });
    await tab(benPage, 'Chat, 2 unread').click();
    await expect(button(benPage, 'Ann')).toHaveAccessibleName(/Lunch on <b>Sunday<\/b>.*, 1 unread$/);
    await inspect(benPage, 'chat-list');
  });

  await test.step('opening the chat marks it read for the sender', async () => {
    await button(benPage, 'Ann').click();
    await expect(getMessageRow(annPage, 'Lunch').getByRole('img', { name: 'Read' })).toBeVisible();
  });

  await test.step('a web address is a link', async () => {
    await expect(getMessageRow(benPage, 'Lunch').getByRole('link')).toHaveText('example.com/menu');
  });

  await test.step('a message can be copied', async () => {
    await chooseMessageAction(benPage, 'Lunch', 'Copy text');
    await expect.poll(() => benPage.evaluate(() => navigator.clipboard.readText())).toContain('Lunch on');
  });

  await test.step('a long press offers reactions', async () => {
    await getMessageRow(benPage, 'Lunch')
      .getByTestId('message-text')
      .hover({ position: { x: 5, y: 5 } });
    await benPage.mouse.down();
    await benPage.getByRole('dialog').waitFor();
    await benPage.mouse.up();
    await inspect(benPage, 'chat-message-menu');
    await benPage.getByRole('checkbox', { name: 'Love' }).click();
    await expect(button(annPage, '1 reaction')).toBeVisible();
  });

  await test.step('a reply quotes its message', async () => {
    await chooseMessageAction(benPage, 'Lunch', 'Reply');
    await expect(shown(benPage, 'Replying to Ann')).toBeVisible();
    await expect(getComposer(benPage)).toBeFocused();
    await sendText(benPage, 'Count me in');
    await expect(getMessageRow(annPage, 'Count me in')).toContainText('Lunch on');
    await inspect(annPage, 'chat-thread');
  });

  await test.step('an edit reaches the message and its quote', async () => {
    await chooseMessageAction(annPage, 'Lunch', 'Edit message');
    await field(annPage, 'Your message').fill('Lunch on Saturday?');
    await inspect(annPage, 'chat-edit');
    await button(annPage, 'Save').click();
    await expect(getMessageRow(benPage, 'Lunch on Saturday?')).toContainText('Edited');
    await expect(getMessageRow(benPage, 'Count me in')).toContainText('Lunch on Saturday?');
  });

  await test.step('a deletion removes the text from the message and its quote', async () => {
    await chooseMessageAction(annPage, 'Lunch', 'Delete message');
    await inspect(annPage, 'chat-delete');
    await button(annPage, 'Delete').click();
    await expect(shown(benPage, 'This message was deleted')).toHaveCount(2);
    await expect(benPage.getByText('Lunch')).toHaveCount(0);
  });

  await test.step('another member’s message can be reported', async () => {
    await chooseMessageAction(annPage, 'Count me in', 'Report');
    await expect(annPage).toHaveURL(/report/);
  });

  await test.step('a muted chat leaves the tab badge', async () => {
    await benPage.goto('/chat/family/details');
    await button(benPage, 'Mute').click();
    await inspect(benPage, 'chat-mute');
    await button(benPage, 'For 8 hours').click();
    await expect(button(benPage, 'Unmute')).toBeVisible();
    await button(benPage, 'Back').click();
    await tab(benPage, 'Chat').click();
    await expect(button(benPage, 'The Lamplighters')).toHaveAccessibleName(/1 unread, Muted$/);
    await expect(tab(benPage, 'Chat')).toHaveAccessibleName('Chat');
  });

  await test.step('blocking from the details screen closes the composer', async () => {
    await button(benPage, 'Ann').click();
    await button(benPage, /Chat details$/).click();
    await expect(button(benPage, 'Block Ann')).toBeVisible();
    await inspect(benPage, 'chat-direct-details');
    await button(benPage, 'Block Ann').click();
    await button(benPage, 'Block').click();
    await button(benPage, 'Back').click();
    await expect(shown(benPage, 'You blocked Ann')).toBeVisible();
    await expect(getComposer(benPage)).toHaveCount(0);
  });
});

test('a group is created, renamed, joined and left @chat', async ({ device }) => {
  const { ann, ben } = await makeFamily({ Ann: null, Ben: null, Cat: null });
  const [adminPage, benPage] = await Promise.all([device(ann), device(ben)]);

  await test.step('a member creates it', async () => {
    await tab(benPage, 'Chat').click();
    await button(benPage, 'New chat').click();
    await inspect(benPage, 'chat-new');
    await button(benPage, 'New group').click();
    await field(benPage, 'Group name').fill('Surprise party');
    await benPage.getByRole('checkbox', { name: 'Cat' }).click();
    await inspect(benPage, 'chat-new-group');
    await button(benPage, 'Create group').click();
    await sendText(benPage, 'The cake is hidden in the shed');
    await expect(benPage.getByRole('img', { name: 'Sent' })).toBeVisible();
  });

  await test.step('an admin outside it cannot open it', async () => {
    await adminPage.goto(benPage.url());
    await expect(shown(adminPage, 'You are not in this chat')).toBeVisible();
  });

  await test.step('it is renamed', async () => {
    await button(benPage, /Chat details$/).click();
    await button(benPage, 'Rename group').click();
    await field(benPage, 'Group name').fill('Siblings');
    await inspect(benPage, 'chat-rename');
    await button(benPage, 'Save').click();
    await expect(benPage.getByRole('dialog')).toHaveCount(0);
    await expect(shown(benPage, 'Siblings')).toBeVisible();
    await inspect(benPage, 'chat-details');
  });

  await test.step('an added member sees no earlier messages', async () => {
    await button(benPage, 'Add people').click();
    await benPage.getByRole('checkbox', { name: 'Ann' }).click();
    await inspect(benPage, 'chat-add-members');
    await button(benPage, 'Add to group').click();
    await expect(shown(adminPage, 'Ben added you')).toBeVisible();
    await expect(adminPage.getByText('cake')).toHaveCount(0);
  });

  await test.step('a removed member loses the open thread', async () => {
    await button(benPage, 'Ann').click();
    await inspect(benPage, 'chat-member-menu');
    await button(benPage, 'Remove from group').click();
    await inspect(benPage, 'chat-remove-member');
    await button(benPage, 'Remove').click();
    await expect(shown(adminPage, 'You are not in this chat')).toBeVisible();
  });

  await test.step('leaving removes it from the list', async () => {
    await button(benPage, 'Leave group').click();
    await inspect(benPage, 'chat-leave');
    await button(benPage, 'Leave').click();
    await expect(shown(benPage, 'No other chats yet')).toBeVisible();
  });
});

test('photos, videos, files and voice notes arrive @chat', async ({ browser, device }, testInfo) => {
  const { ann, ben } = await makeFamily({ Ann: null, Ben: null });
  await syncChannels(ann, ben);
  const [annPage, benPage] = await Promise.all([device(ann, { permissions: ['microphone'] }), device(ben)]);
  await Promise.all([annPage, benPage].map((page) => openThread(page, 'The Lamplighters')));

  await test.step('photos are grouped', async () => {
    await button(annPage, 'Attach').click();
    await inspect(annPage, 'chat-attach');
    await pickFiles(
      button(annPage, 'Photos and videos'),
      await Promise.all(['lake', 'beach'].map(buildPhoto)),
    );
    await expect(button(annPage, 'Remove beach.jpg')).toBeVisible();
    await attachFiles(annPage, 'File', [
      { name: 'récipe.txt', mimeType: 'text/plain', buffer: Buffer.from('Flour') },
    ]);
    await expect(button(annPage, 'Remove récipe.txt')).toBeVisible();
    await inspect(annPage, 'chat-draft');
    await sendText(annPage, 'From the weekend');
    await expect(benPage.getByTestId('media-grid').locator('img')).toHaveCount(2);
  });

  await test.step('a file downloads under its name', async () => {
    const [download] = await Promise.all([
      benPage.waitForEvent('download'),
      button(benPage, 'Open récipe.txt').click(),
    ]);
    expect(download.suggestedFilename()).toBe('récipe.txt');
    expect(await readFile(await download.path(), 'utf8')).toBe('Flour');
  });

  await test.step('a voice note is recorded and played', async () => {
    await button(annPage, 'Record a voice note').click();
    await expect(annPage.getByRole('timer')).not.toHaveText(/^0:0[01]$/);
    await inspect(annPage, 'chat-recording');
    await button(annPage, 'Send voice note').click();
    await button(benPage, 'Play voice note').click();
    await expect(button(benPage, 'Pause voice note')).toBeVisible();
    await inspect(benPage, 'chat-attachments');
  });

  await test.step('a video plays in the viewer', async () => {
    const buffer = await generateVideo(browser, await scene('party', 0, 320));
    await attachFiles(annPage, 'Photos and videos', [{ name: 'party.mp4', mimeType: 'video/mp4', buffer }]);
    await expect(button(annPage, 'Remove party.mp4')).toBeVisible();
    await sendText(annPage, 'The candles');
    await expect(getMessageRow(benPage, 'The candles').locator('img')).toBeVisible();
    await inspect(benPage, 'chat-video');
    await button(benPage, 'Play video').click();
    await expect(benPage.getByRole('dialog').locator('video')).toHaveJSProperty('videoWidth', 180);
  });

  await test.step('too large a file is refused with the limit', async () => {
    const sparseFile = testInfo.outputPath('archive.zip');
    await writeFile(sparseFile, '');
    await truncate(sparseFile, MEDIA_BYTES_MAX + 1);
    await attachFiles(annPage, 'File', [sparseFile]);
    await expect(shown(annPage, 'The limit is 500 MB.')).toBeVisible();
    await rm(sparseFile);
  });

  await test.step('too long a text is refused with the limit', async () => {
    await getComposer(annPage).fill('a '.repeat(MESSAGE_TEXT_MAX));
    await expect(shown(annPage, 'The limit is 10,000 characters.')).toBeVisible();
  });
});
