import {
  getComposer,
  getMessageRow,
  listMessages,
  listTextsInOrder,
  loadWithLostWriteResponse,
  markReadAs,
  openDirectChat,
  openThread,
  sendMessageAs,
  sendText,
  syncChannels,
} from './support/chat.js';
import {
  button,
  expect,
  inspect,
  makeFamily,
  pickFiles,
  readyForOffline,
  scene,
  shown,
  test,
} from './support/journey.js';

async function createDirectChat() {
  const { ann, ben, family } = await makeFamily({ Ann: null, Ben: null });
  const channelId = await openDirectChat(ann, ben);
  const listTexts = async () => (await listMessages(family, channelId)).map(({ text }) => text);
  return { ann, ben, family, channelId, listTexts };
}

/** Sends `count` numbered messages one millisecond apart, waits for their triggers, and returns the first time. */
async function sendNotes(person, { family, channelId }, count) {
  const startMs = Date.now() - 60_000;
  for (let index = 0; index < count; index += 1) {
    await sendMessageAs(person, channelId, { text: `Note ${index}.`, sentAt: startMs + index });
  }
  const getSentTimes = async () => (await family.get(`channels/${channelId}`)).recentSentTimes?.[person.uid];
  await expect
    .poll(getSentTimes, { timeout: 120_000 })
    .toEqual(expect.arrayContaining([startMs + count - 1]));
  return startMs;
}

test('a message sent in airplane mode shows "Sending", then is delivered @check-10', async ({ device }) => {
  const { ann, ben } = await createDirectChat();
  const [annPage, benPage] = await Promise.all([device(ann), device(ben)]);
  await openThread(annPage, 'Ben');
  await expect(shown(annPage, 'Say hello')).toBeVisible();

  await annPage.context().setOffline(true);
  await sendText(annPage, 'Just took off');
  await expect(getMessageRow(annPage, 'Just took off')).toContainText('Sending');

  await annPage.context().setOffline(false);
  await expect(getMessageRow(annPage, 'Just took off').getByRole('img', { name: 'Sent' })).toBeVisible();
  await openThread(benPage, 'Ann');
  await expect(getMessageRow(benPage, 'Just took off')).toBeVisible();
});

test('history, queued messages and the draft survive a restart while offline @chat', async ({ device }) => {
  const { ann, ben, channelId, listTexts } = await createDirectChat();
  await sendMessageAs(ben, channelId, { text: 'Safe trip' });
  const page = await device(ann);
  await openThread(page, 'Ben');
  await expect(getMessageRow(page, 'Safe trip')).toBeVisible();
  await readyForOffline(page);
  await page.context().setOffline(true);
  await sendText(page, 'In the tunnel');
  await sendText(page, 'Still in it');
  await getComposer(page).fill('Half a thought');

  await page.reload();
  await expect(getMessageRow(page, 'Safe trip')).toBeVisible();
  await expect(getMessageRow(page, 'Still in it')).toContainText('Sending');
  await expect(getComposer(page)).toHaveValue('Half a thought');
  await inspect(page, 'chat-offline');

  await page.context().setOffline(false);
  await expect(shown(page, 'Sending')).toHaveCount(0);
  expect(await listTexts()).toEqual(['Safe trip', 'In the tunnel', 'Still in it']);
});

test('a write whose response is lost is neither doubled nor refused @chat', async ({ device }) => {
  const { ann, channelId, listTexts } = await createDirectChat();
  const page = await device(ann);
  await loadWithLostWriteResponse(page, `/chat/${channelId}`, 'Landed');
  await sendText(page, 'Landed');
  await expect.poll(listTexts).toEqual(['Landed']);
  await expect(getMessageRow(page, 'Landed')).toContainText('Sending');

  await page.reload();
  await expect(getMessageRow(page, 'Landed').getByRole('img', { name: 'Sent' })).toBeVisible();
  expect(await listTexts()).toEqual(['Landed']);
});

test('a refused message shows the reason and can be sent again @chat', async ({ device }) => {
  const { ann, ben, family, listTexts } = await createDirectChat();
  const block = family.ref(`members/${ben.uid}/blocks/${ann.uid}`);
  await block.set({ blockedId: ann.uid, createdAt: new Date() });
  const page = await device(ann);
  await openThread(page, 'Ben');
  await sendText(page, 'Are you there?');
  await expect(getMessageRow(page, 'Are you there?')).toContainText(
    'Not sent. You can no longer write in this chat.',
  );
  await inspect(page, 'chat-refused');

  await block.delete();
  await button(page, 'Send again').click();
  await expect.poll(listTexts).toEqual(['Are you there?']);
});

test('readers in Tokyo and Los Angeles see their own days and one order @chat', async ({ device }) => {
  const { ann, ben, channelId } = await createDirectChat();
  const attachment = { type: 'image', content: await scene('lake') };
  await sendMessageAs(ann, channelId, { attachment, sentAt: Date.parse('2026-03-10T10:00Z') });
  await sendMessageAs(ben, channelId, { text: 'Beautiful', sentAt: Date.parse('2026-03-10T20:00Z') });

  async function openReader(person, timezoneId, time) {
    const page = await device(person, { timezoneId });
    await page.clock.install({ time });
    await page.goto(`/chat/${channelId}`);
    return page;
  }
  // The two device clocks are three hours apart, and both are far behind the server's.
  const [tokyoPage, losAngelesPage] = await Promise.all([
    openReader(ann, 'Asia/Tokyo', '2026-03-11T18:50+09:00'),
    openReader(ben, 'America/Los_Angeles', '2026-03-10T23:50-07:00'),
  ]);
  const pollTexts = (page, testId) => expect.poll(() => listTextsInOrder(page.getByTestId(testId)));

  await test.step('day separators follow the time zone', async () => {
    await pollTexts(tokyoPage, 'day-separator').toEqual(['Yesterday', 'Today']);
    await pollTexts(losAngelesPage, 'day-separator').toEqual(['Today']);
  });

  await test.step('the viewer shows the day sent', async () => {
    await button(tokyoPage, 'Open photo').click();
    await expect(tokyoPage.getByRole('dialog')).toContainText(/Yesterday, 7:00\sPM/);
    await button(tokyoPage, 'Close').click();
  });

  await test.step('a separator changes at midnight', async () => {
    await losAngelesPage.clock.fastForward('15:00');
    await pollTexts(losAngelesPage, 'day-separator').toEqual(['Yesterday']);
  });

  await test.step('the order ignores the device clocks', async () => {
    await sendText(tokyoPage, 'Question');
    await expect(getMessageRow(losAngelesPage, 'Question')).toBeVisible();
    await sendText(losAngelesPage, 'Answer');
    for (const page of [tokyoPage, losAngelesPage]) {
      await pollTexts(page, 'message-text').toEqual(['Beautiful', 'Question', 'Answer']);
    }
  });
});

test('paged history keeps its scroll position @chat', async ({ device }) => {
  const { ann, ben, family, channelId } = await createDirectChat();
  await sendNotes(ann, { family, channelId }, 45);
  const page = await device(ann);
  await openThread(page, 'Ben');
  await expect(getMessageRow(page, 'Note 44.')).toBeInViewport();
  const oldestOnFirstPage = getMessageRow(page, 'Note 15.');

  await test.step('an earlier page loads above the visible messages', async () => {
    await getMessageRow(page, 'Note 44.').hover();
    await page.mouse.wheel(0, -5000);
    await expect(button(page, 'Earlier messages')).toHaveCount(0);
    await expect(oldestOnFirstPage).toBeInViewport();
    await expect(getMessageRow(page, 'Note 10.')).not.toBeInViewport();
  });

  await test.step('a new message does not move the list', async () => {
    const expected = await oldestOnFirstPage.boundingBox();
    await sendMessageAs(ben, channelId, { text: 'Meanwhile' });
    await expect(button(page, 'Go to the latest message')).toContainText('1');
    expect((await oldestOnFirstPage.boundingBox()).y).toBeCloseTo(expected.y, -1);
  });

  await test.step('the button returns to the latest message', async () => {
    await button(page, 'Go to the latest message').click();
    await expect(getMessageRow(page, 'Meanwhile')).toBeInViewport();
  });
});

test('a thread opens at its first unread message, even on an earlier page @chat', async ({ device }) => {
  const { ann, ben, family, channelId } = await createDirectChat();
  const startMs = await sendNotes(ben, { family, channelId }, 40);
  await markReadAs(ann, channelId, startMs + 6);
  const page = await device(ann);
  await openThread(page, 'Ben');
  await expect(shown(page, 'New messages')).toBeInViewport();
  await expect(getMessageRow(page, 'Note 7.')).toBeInViewport();
});

test('a slow upload shows its progress and does not delay another chat @chat', async ({ device }) => {
  const { ann, listTexts } = await createDirectChat();
  await syncChannels(ann);
  const page = await device(ann);
  const upload = Promise.withResolvers();
  await page.route(/\.file/, (route) => upload.promise.then(() => route.continue()));
  await openThread(page, 'The Lamplighters');
  await button(page, 'Attach').click();
  await pickFiles(button(page, 'File'), [
    { name: 'plan.txt', mimeType: 'text/plain', buffer: Buffer.from('Go') },
  ]);
  await button(page, 'Send').click();
  await expect(shown(page, 'Sending 0%')).toBeVisible();
  await inspect(page, 'chat-uploading');

  await button(page, 'Back').click();
  await button(page, 'Ben').click();
  await sendText(page, 'Meanwhile');
  await expect.poll(listTexts).toEqual(['Meanwhile']);
  upload.resolve();
  await button(page, 'Back').click();
  await expect(button(page, 'The Lamplighters')).toContainText('You: File · plan.txt');
});
