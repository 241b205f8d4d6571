import { deepEqual, equal, notEqual, ok, rejects } from 'node:assert/strict';
import { hash, randomInt, randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  createUserWithEmailAndPassword,
  signInWithCustomToken,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import { queryPushTokensByAccount } from '@porchlight/core/queries/account';
import { MINUTE } from '@porchlight/core/time';
import { bareClient } from '../support/client.js';
import {
  createPerson,
  lettersTo,
  makeFamily,
  refused,
  serverContext,
  stranger,
  sweep,
} from '../support/world.js';

const newEmail = () => `${randomUUID()}@example.com`;
const otherThan = (code) => (code === '000000' ? '111111' : '000000');
const check = (address, code, options) => stranger().act('signIn.checkCode', { address, code }, options);

async function codeFor(typed, { region, ...options } = {}) {
  const { address } = await stranger().act('signIn.sendCode', { address: typed, region }, options);
  return (await lettersTo(address))[0].text.match(/\d{6}/)[0];
}

const uidFrom = async ({ token }) => (await signInWithCustomToken((await bareClient()).auth, token)).user.uid;

test('a code signs in once, and is not stored as sent', async () => {
  const { email, uid } = await createPerson('Ann');
  const code = await codeFor(email);
  const kept = await serverContext().root.get(`codes/${hash('sha256', email)}`);
  deepEqual(Object.keys(kept).sort(), ['digest', 'expiresAt', 'id', 'salt', 'tries']);
  ok(!kept.digest.includes(code));
  equal(await uidFrom(await check(` ${email.toUpperCase()}`, `${code.slice(0, 3)} ${code.slice(3)}`)), uid);
  await refused(check(email, code), 'codeExpired');
});

test('a phone number is one account however it is typed', async () => {
  const line = randomInt(100000, 999999);
  const first = await uidFrom(
    await check(`+44 7700 ${line}`, await codeFor(`07700 ${line}`, { region: 'GB' })),
  );
  equal(await uidFrom(await check(`+447700${line}`, await codeFor(`0044 7700-${line}`))), first);
});

test('a code expires after ten minutes, and is then swept', async () => {
  const email = newEmail();
  await refused(check(email, await codeFor(email, { now: Date.now() - 10 * MINUTE })), 'codeExpired');
  await sweep('expiredCodes', null);
  equal(await serverContext().root.get(`codes/${hash('sha256', email)}`), null);
});

test('five wrong tries lock a code', async () => {
  const email = newEmail();
  const code = await codeFor(email);
  for (let tries = 0; tries < 5; tries += 1) await refused(check(email, otherThan(code)), 'codeWrong');
  await refused(check(email, code), 'codeLocked');
});

test('an address is sent five codes an hour, whoever asks', async () => {
  const email = newEmail();
  for (let sent = 0; sent < 5; sent += 1) await codeFor(email);
  await refused(codeFor(email), 'tooFast');
  equal((await lettersTo(email)).length, 5);
});

test('replies are the same for a known and an unknown address', async () => {
  for (const address of [(await createPerson('Ann')).email, newEmail()]) {
    await refused(check(address, '123456'), 'codeExpired');
    deepEqual(await stranger().act('signIn.sendCode', { address }), { address });
  }
});

test('someone who registered another’s address gains nothing', async () => {
  const email = newEmail();
  const squatter = await bareClient();
  const { user } = await createUserWithEmailAndPassword(squatter.auth, email, 'squatting');
  const found = () => squatter.act('family.create', { name: 'Mine', displayName: 'Sam' });
  await rejects(found(), { code: 'functions/unauthenticated' });

  notEqual(await uidFrom(await check(email, await codeFor(email))), user.uid);
  await rejects(found(), { code: 'functions/unauthenticated' });
  await rejects(signInWithEmailAndPassword(squatter.auth, email, 'squatting'), {
    code: 'auth/wrong-password',
  });
});

test('setting a password ends the member’s location shares', async () => {
  const { ann, ben, family } = await makeFamily({ Ann: null, Ben: null });
  const share = await ann.act('location.start', { mode: 'always', viewerIds: [ben.uid] });
  const input = { address: ann.email, code: await codeFor(ann.email), newPassword: 'a longer password' };
  await stranger().act('signIn.checkCode', input);
  equal((await family.get(`locationShares/${share.id}`)).status, 'ended');
});

test('setting a password unregisters the member’s devices from push', async () => {
  const { ann } = await makeFamily({ Ann: null });
  await ann.act('pushToken.register', { token: randomUUID(), platform: 'ios' });
  const input = { address: ann.email, code: await codeFor(ann.email), newPassword: 'a longer password' };
  await stranger().act('signIn.checkCode', input);
  equal(await serverContext().root.count(queryPushTokensByAccount(ann.uid)), 0);
});
