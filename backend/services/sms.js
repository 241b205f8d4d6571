import { expectSuccess, settingsFor } from './settings.js';

/** SMS: `send({to, text})`, posted as JSON to the operator's gateway. */
export const createSms = (env) => ({
  async send({ to, text }) {
    const [url, token] = settingsFor('sms', env, ['SMS_URL', 'SMS_TOKEN']);
    const response = await fetch(url, {
      method: 'POST',
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body: JSON.stringify({ to, text }),
      signal: AbortSignal.timeout(15_000),
    });
    expectSuccess('SMS gateway', response);
  },
});
