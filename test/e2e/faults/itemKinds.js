import { FAMILY_CHANNEL_ID } from '@porchlight/core/chat';
import { RSVP_ANSWERS } from '@porchlight/core/plan/events';
import { getComposer, openThread } from '../support/chat.js';
import { button, expect, field, tab } from '../support/journey.js';

export const EVENT_TITLE = 'Sunday lunch';

const getAnswerOption = (page, answer) => page.getByRole('radio', { name: new RegExp(`^${answer}$`, 'i') });
const goBack = (page) => button(page, 'Back').click();

async function listTexts(family, query) {
  return (await family.list(query)).map(({ text }) => text);
}

/**
 * How each kind of item is sent through the screens. `open` starts on a tab and `close` returns to one.
 * `listStored` returns the sender's values on the server, and `listExpected` what they must equal.
 */
export const ITEM_KINDS = {
  post: {
    open: (page) => tab(page, 'Wall').click(),
    createValue: ({ name }, index) => `Post ${index} by ${name}`,
    async enter(page, text) {
      await button(page, 'New post').click();
      await field(page, 'Your words').fill(text);
    },
    submit: (page) => button(page, 'Share').click(),
    waitUntilAccepted: (page) => field(page, 'Your words').waitFor({ state: 'hidden' }),
    listStored: ({ family, person }) =>
      listTexts(family, { from: 'posts', where: [['authorId', '==', person.uid]], orderBy: [['createdAt']] }),
    listExpected: (sentValues) => sentValues,
  },

  message: {
    open: (page) => openThread(page, 'The Lamplighters'),
    close: goBack,
    createValue: ({ name }, index) => `Message ${index} by ${name}`,
    enter: (page, text) => getComposer(page).fill(text),
    submit: (page) => button(page, 'Send').click(),
    waitUntilAccepted: (page) => button(page, 'Record a voice note').waitFor(),
    listStored: ({ family, person }) =>
      listTexts(family, {
        from: `channels/${FAMILY_CHANNEL_ID}/messages`,
        where: [['senderId', '==', person.uid]],
        orderBy: [['sentAt']],
      }),
    listExpected: (sentValues) => sentValues,
  },

  rsvp: {
    async open(page) {
      await tab(page, 'Plan').click();
      await button(page, EVENT_TITLE).click();
    },
    close: goBack,
    createValue: (_person, index) => RSVP_ANSWERS[index % RSVP_ANSWERS.length],
    submit: (page, answer) => getAnswerOption(page, answer).click(),
    waitUntilAccepted: (page, answer) => expect(getAnswerOption(page, answer)).toBeChecked(),
    async listStored({ family, event, person }) {
      const rsvp = await family.get(`${event.path}/rsvps/${person.uid}`);
      return rsvp ? [rsvp.answer] : [];
    },
    // Each answer overwrites the previous one.
    listExpected: (sentValues) => sentValues.slice(-1),
  },
};
