import { button, field, tab } from '../../support/browser.js';

export * from '../../support/chat.js';

export const getComposer = (page) => field(page, 'Message');

/** Returns the row of the message whose own text, not a quote, contains `text`. */
export const getMessageRow = (page, text) =>
  page.getByTestId('message').filter({ has: page.getByTestId('message-text').filter({ hasText: text }) });

/** Returns the texts of `locator` from top to bottom. The list recycles rows, so DOM order is not visual order. */
export const listTextsInOrder = (locator) =>
  locator.evaluateAll((elements) =>
    elements
      .toSorted((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((element) => element.textContent),
  );

export async function openThread(page, title) {
  await tab(page, 'Chat').click();
  await button(page, title).click();
}

export async function sendText(page, text) {
  await getComposer(page).fill(text);
  await button(page, 'Send').click();
  await button(page, 'Record a voice note').waitFor();
}

export async function chooseMessageAction(page, text, action) {
  await button(getMessageRow(page, text), 'Message options').click();
  await button(page.getByRole('dialog'), action).click();
}

/** Loads `path` with a filter that discards Firestore's write responses once a write containing `marker` is sent. */
export async function loadWithLostWriteResponse(page, path, marker) {
  await page.addInitScript((text) => {
    // Applies to one page load only, so that a reload restores the connection.
    if (sessionStorage.getItem(text)) return;
    sessionStorage.setItem(text, 'filtered');
    const originalFetch = window.fetch;
    let isDiscarding = false;
    window.fetch = async (request, options) => {
      if (!request.url?.includes('/Write/channel')) return originalFetch(request, options);
      if ((await request.clone().text()).includes(text)) isDiscarding = true;
      const response = await originalFetch(request, options);
      const filter = new TransformStream({
        transform(chunk, controller) {
          if (!isDiscarding) controller.enqueue(chunk);
        },
      });
      return new Response(response.body.pipeThrough(filter), response);
    };
  }, marker);
  await page.goto(path);
}
