import { expectSuccess } from '../../backend/services/settings.js';
import { stack } from '../stack/current.js';

const MAILBOX = `${stack.urls.server}/mailbox`;

/** Mail or SMS that goes to the dev server's mailbox page. */
export const mailboxStandIn = (channel) => ({
  async send(letter) {
    const body = JSON.stringify({ channel, ...letter });
    expectSuccess(
      'dev server',
      await fetch(MAILBOX, { method: 'POST', headers: { 'content-type': 'application/json' }, body }),
    );
  },
});

/** What an address has been sent, newest first. */
export const lettersTo = async (address) => (await fetch(`${MAILBOX}/${encodeURIComponent(address)}`)).json();
