import { deepEqual, doesNotMatch, match, rejects } from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json, text } from 'node:stream/consumers';
import { test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { createMail } from '../../backend/services/mail.js';
import { createSms } from '../../backend/services/sms.js';

/** Sends `mail` through the production adapter to a loopback SMTP server. Returns what the server received. */
async function captureMail(context, mail) {
  const received = {};
  const smtpServer = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    async onData(stream, session, callback) {
      received.recipients = session.envelope.rcptTo.map(({ address }) => address);
      received.source = await text(stream);
      callback();
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  context.after(() => smtpServer.close());
  const env = {
    SMTP_URL: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    MAIL_FROM: 'hello@example.com',
  };
  await createMail(env).send(mail);
  return received;
}

/** Starts a loopback SMS gateway that responds with `statusCode`. Returns the adapter and the received requests. */
async function startSmsGateway(context, statusCode) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({ authorization: request.headers.authorization, body: await json(request) });
    response.writeHead(statusCode).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  context.after(() => server.close());
  return {
    requests,
    sms: createSms({ SMS_URL: `http://127.0.0.1:${server.address().port}`, SMS_TOKEN: 'token' }),
  };
}

const MAIL = { to: 'rosa@example.com', subject: 'Hello', text: '<b>Hi</b>' };
const SMS = { to: '+447700900123', text: 'Hi' };

test('mail is delivered to its one recipient', async (context) => {
  deepEqual((await captureMail(context, MAIL)).recipients, [MAIL.to]);
});

test('a mail body is sent as plain text', async (context) => {
  match((await captureMail(context, MAIL)).source, /^Content-Type: text\/plain/m);
});

test('a line break in the subject does not add a header', async (context) => {
  const { source } = await captureMail(context, { ...MAIL, subject: 'Hello\r\nBcc: other@example.com' });
  doesNotMatch(source, /^Bcc:/m);
});

test('mail without settings is refused with notSetUp', () =>
  rejects(createMail({}).send(MAIL), { reason: 'notSetUp' }));

test('an SMS is posted as JSON with the bearer token', async (context) => {
  const { sms, requests } = await startSmsGateway(context, 200);
  await sms.send(SMS);
  deepEqual(requests, [{ authorization: 'Bearer token', body: SMS }]);
});

test('an SMS gateway error rejects with its status code', async (context) => {
  const { sms } = await startSmsGateway(context, 503);
  await rejects(sms.send(SMS), /503/);
});
