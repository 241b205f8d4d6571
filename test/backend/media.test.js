import { deepEqual, equal, match, rejects } from 'node:assert/strict';
import { test } from 'node:test';
import { MEDIA_BYTES_MAX, mediaId } from '@porchlight/core/media';
import { TIERS } from '@porchlight/core/tiers';
import { DAY, HOUR } from '@porchlight/core/time';
import { makeFamily, postAs, refused, scene, sweep, uploadAs } from '../support/world.js';

const { ann, ben, cat, family } = await makeFamily({ Ann: 'north', Ben: 'south', Cat: 'south' });
const photo = await scene('lake', 0, 64);
const householdPost = await postAs(ben, { audience: 'household', photos: [photo] });
const householdFile = { holder: householdPost.path, name: householdPost.mediaIds[0] };

const getUsedBytes = async () => (await ann.act('media.usage')).usedBytes;
const getUrl = async (person, file, options) =>
  (await person.act('media.urls', { files: [file] }, options)).urls[0];
const sweepAfterDays = (dayCount) =>
  sweep('abandonedUploads', family, { now: Date.now() + dayCount * (DAY + HOUR) });

const buildReservation = (person, fields) => ({
  id: mediaId(person.newId(), 'video'),
  holder: `posts/${person.newId()}`,
  contentType: 'video/mp4',
  bytes: 100,
  ...fields,
});

test('parallel reservations cannot exceed the quota', async () => {
  const { dan, family: fullFamily } = await makeFamily({ Dan: null });
  await fullFamily.ref('usage/storage').update({ usedBytes: TIERS.free.storageBytes - 150 });
  const results = await Promise.allSettled(
    [1, 2, 3].map(() => dan.act('media.reserve', buildReservation(dan))),
  );
  deepEqual(results.map(({ reason: error }) => error?.reason ?? 'reserved').sort(), [
    'reserved',
    'storageFull',
    'storageFull',
  ]);
});

test('a repeated reservation is counted once', async () => {
  const usedBytesBefore = await getUsedBytes();
  const reservation = buildReservation(ben);
  await ben.act('media.reserve', reservation);
  await ben.act('media.reserve', reservation);
  equal(await getUsedBytes(), usedBytesBefore + reservation.bytes);
});

test('a file of exactly 500 MB is accepted', async () => {
  const { uploads } = await ben.act('media.reserve', buildReservation(ben, { bytes: MEDIA_BYTES_MAX }));
  equal(uploads.length, 1);
});

test('a file over 500 MB is refused with the limit', () =>
  rejects(ben.act('media.reserve', buildReservation(ben, { bytes: MEDIA_BYTES_MAX + 1 })), {
    reason: 'fileTooLarge',
    values: { limit: 500 },
  }));

test('an upload cannot be confirmed before its object is stored', async () => {
  const reservation = buildReservation(ben);
  await ben.act('media.reserve', reservation);
  await refused(ben.act('media.confirm', { id: reservation.id }), 'uploadInterrupted');
});

test('a member of the audience gets a working URL', async () => {
  equal((await fetch(await getUrl(cat, householdFile))).status, 200);
});

test('an admin outside the audience gets no URL', async () => {
  equal(await getUrl(ann, householdFile), null);
});

test('a read URL is signed to expire after 15 minutes', async (context) => {
  const signRead = context.mock.fn(async () => 'url');
  await getUrl(cat, householdFile, { services: { objects: { signRead } } });
  equal(signRead.mock.calls[0].arguments[1].seconds, 15 * 60);
});

test('listing another member’s media id in one’s own post does not expose the file', async () => {
  const ownPost = await postAs(ann, { text: 'Mine' });
  await family.ref(ownPost.path).update({ mediaIds: [householdFile.name] });
  equal((await fetch(await getUrl(ann, { ...householdFile, holder: ownPost.path }))).status, 404);
});

test('another member’s media id cannot be reserved', () => {
  const reservation = buildReservation(ann, { id: householdFile.name, contentType: 'image/jpeg' });
  return refused(ann.act('media.reserve', reservation), 'notAllowed');
});

test('a file cannot be added to another member’s post', () =>
  refused(cat.act('media.reserve', buildReservation(cat, { holder: householdPost.path })), 'notAllowed'));

test('another member’s file cannot be removed', () =>
  refused(cat.act('media.remove', { id: householdFile.name }), 'notAllowed'));

for (const [type, contentType] of [
  ['file', 'text/html'],
  ['image', 'image/svg+xml'],
]) {
  test(`an upload declared as ${contentType} is refused`, () => {
    const reservation = buildReservation(ben, { id: mediaId(ben.newId(), type), contentType });
    return refused(ben.act('media.reserve', reservation), 'badInput');
  });
}

test('an HTML file is served as an attachment even when no file name is requested', async () => {
  const { path: holder } = await postAs(ben, { text: 'A page' });
  const name = await uploadAs(ben, holder, Buffer.from('<!doctype html><h1>Hello</h1>'), { type: 'file' });
  const { headers } = await fetch(await getUrl(cat, { holder, name }));
  match(headers.get('content-disposition'), /^attachment/);
});

test('removing a file twice refunds its size once', async () => {
  const usedBytesBefore = await getUsedBytes();
  const id = await uploadAs(ben, `posts/${ben.newId()}`, photo);
  await ben.act('media.remove', { id });
  await ben.act('media.remove', { id });
  equal(await getUsedBytes(), usedBytesBefore);
});

test('the sweep keeps a file that its post uses', async () => {
  await sweepAfterDays(1);
  equal((await fetch(await getUrl(cat, householdFile))).status, 200);
});

test('the sweep refunds a reservation that was never uploaded', async () => {
  await sweepAfterDays(1);
  const usedBytesBefore = await getUsedBytes();
  await ben.act('media.reserve', buildReservation(ben));
  await sweepAfterDays(1);
  equal(await getUsedBytes(), usedBytesBefore);
});

test('the sweep deletes an upload whose post was never written', async () => {
  const id = await uploadAs(ben, `posts/${ben.newId()}`, photo);
  const { url } = await ben.act('media.confirm', { id });
  await sweepAfterDays(1);
  equal((await fetch(url)).status, 404);
});

test('the sweep keeps a reservation that was retried recently', async () => {
  const reservation = buildReservation(ben);
  await ben.act('media.reserve', reservation);
  await ben.act('media.reserve', reservation, { now: Date.now() + DAY });
  await sweepAfterDays(1);
  equal((await family.get(`media/${reservation.id}`)).status, 'reserved');
});
