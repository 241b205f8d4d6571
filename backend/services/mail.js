import { settingsFor } from './settings.js';

/** Mail: `send({to, subject, text})`, over SMTP. */
export const createMail = (env) => ({
  async send({ to, subject, text }) {
    const [url, from] = settingsFor('mail', env, ['SMTP_URL', 'MAIL_FROM']);
    const { createTransport } = await import('nodemailer');
    await createTransport(url).sendMail({ from, to, subject, text });
  },
});
