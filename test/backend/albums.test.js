import { deepEqual, equal, partialDeepStrictEqual } from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { thumbOf } from '@porchlight/core/media';
import { queryAlbumItemsOldestFirst } from '@porchlight/core/queries/albums';
import { cleanUpDeletedAlbum } from '../../backend/models/albums.js';
import { createAlbumAs } from '../../dev/mediaDriver.js';
import { makeFamily, refused, scene, serverContext, uploadAs, waitUntil } from '../support/world.js';

const { ann, ben, cat, family } = await makeFamily({ Ann: 'north', Ben: 'south', Cat: 'south' });
const photo = await scene('lake', 0, 64);

const addPhoto = (person, album, details) =>
  uploadAs(person, album.path, photo, { thumb: photo, ...details });
const getMedia = (id) => family.get(`media/${id}`);
const getUrl = async (person, holder, name) =>
  (await person.act('media.urls', { files: [{ holder, name }] })).urls[0];
const listItemIds = async (album) =>
  (await family.list(queryAlbumItemsOldestFirst(album.id))).map(({ id }) => id);
const listReturnedAlbums = (album) =>
  family.list({ from: 'albums', where: [['sourceAlbumId', '==', album.id]] });

describe('a photo that was queued for a household album', () => {
  let album, details;
  before(async () => {
    album = await createAlbumAs(ben, { audience: 'household' });
    details = { requiredAudienceKey: (await family.get(album.path)).audienceKey };
  });

  test('is refused once the album is widened', async () => {
    await ben.act('album.setAudience', { albumId: album.id, audience: 'everyone' });
    await refused(addPhoto(cat, album, details), 'albumAudienceChanged');
  });

  test('is added while the album has that audience', async () => {
    await ben.act('album.setAudience', { albumId: album.id, audience: 'household' });
    deepEqual([await addPhoto(cat, album, details)], await listItemIds(album));
  });
});

describe('a household album with two contributors', () => {
  let album, benItemId, catItemId;

  before(async () => {
    album = await createAlbumAs(ben, { audience: 'household' });
    benItemId = await addPhoto(ben, album, { takenAt: 0 });
    catItemId = await addPhoto(cat, album, { takenAt: Date.UTC(2015, 5, 1) });
  });

  test('counts its items', async () => equal((await family.get(album.path)).itemCount, 2));

  test('uses its first item as the cover', async () =>
    equal((await family.get(album.path)).coverId, benItemId));

  test('sorts an item with a nonsense camera date by its upload date', async () => {
    deepEqual(await listItemIds(album), [catItemId, benItemId]);
  });

  test('does not count a repeated confirmation', async () => {
    await cat.act('media.confirm', { id: catItemId });
    equal((await family.get(album.path)).itemCount, 2);
  });

  test('serves thumbnails to its audience', async () => {
    equal((await fetch(await getUrl(cat, album.path, thumbOf(benItemId)))).status, 200);
  });

  test('gives no URL outside its audience', async () =>
    equal(await getUrl(ann, album.path, benItemId), null));

  test('gives no URL through another album', async () => {
    const ownAlbum = await createAlbumAs(ann);
    equal(await getUrl(ann, ownAlbum.path, benItemId), null);
    equal(await getUrl(ann, ownAlbum.path, thumbOf(benItemId)), null);
  });

  test('refuses uploads from outside its audience', () => refused(addPhoto(ann, album), 'notAllowed'));

  test('cannot be widened', () =>
    refused(ben.act('album.setAudience', { albumId: album.id, audience: 'everyone' }), 'cannotWiden'));

  test('cannot have its audience changed by a contributor', () =>
    refused(cat.act('album.setAudience', { albumId: album.id, audience: 'self' }), 'notAllowed'));

  test('cannot be deleted by an admin outside its audience', () =>
    refused(ann.act('album.removeAsAdmin', { albumId: album.id }), 'notFound'));

  test('does not let a contributor take out another member’s item', () =>
    refused(cat.act('album.returnItem', { mediaId: benItemId }), 'notAllowed'));

  test('does not let a member change the date of another’s item', () =>
    refused(ben.act('album.setItemDate', { mediaId: catItemId, takenDate: '1962' }), 'notFound'));

  test('refuses a corrected date in the future', () =>
    refused(ben.act('album.setItemDate', { mediaId: benItemId, takenDate: '2999' }), 'takenDateInvalid'));
});

test('a corrected date sorts an item in its year', async () => {
  const album = await createAlbumAs(ben);
  const digitalId = await addPhoto(ben, album, { takenAt: Date.UTC(2015, 5, 1) });
  const scanId = await addPhoto(ben, album);
  await ben.act('album.setItemDate', { mediaId: scanId, takenDate: '1962' });
  deepEqual(await listItemIds(album), [scanId, digitalId]);
});

test('an album with only its author’s items can be widened', async () => {
  const album = await createAlbumAs(ben, { audience: 'self' });
  await addPhoto(ben, album);
  await ben.act('album.setAudience', { albumId: album.id, audience: 'everyone' });
  equal((await family.get(album.path)).audienceKey, 'family');
});

test('deleting the cover makes a remaining item the cover', async () => {
  const album = await createAlbumAs(ben);
  const coverId = await addPhoto(ben, album);
  const remainingId = await addPhoto(ben, album);
  await ben.act('media.remove', { id: coverId });
  partialDeepStrictEqual(await family.get(album.path), { coverId: remainingId, itemCount: 1 });
});

test('an item that the album’s author takes out moves to a private album of its owner', async () => {
  const album = await createAlbumAs(ben);
  const mediaId = await addPhoto(cat, album);
  await ben.act('album.returnItem', { mediaId });
  equal((await family.get((await getMedia(mediaId)).holder)).audienceKey, `member:${cat.uid}`);
});

test('narrowing returns only the items of contributors who lose access', async () => {
  const album = await createAlbumAs(ben);
  await addPhoto(ann, album);
  const housemateItemId = await addPhoto(cat, album);
  await ben.act('album.setAudience', { albumId: album.id, audience: 'household' });
  await waitUntil(async () => deepEqual(await listItemIds(album), [housemateItemId]));
});

test('an upload that finishes after its album is deleted is refused', async () => {
  const album = await createAlbumAs(ben);
  const file = {
    id: `${cat.newId()}.image`,
    holder: album.path,
    contentType: 'image/jpeg',
    bytes: photo.length,
  };
  const [{ url, headers }] = (await cat.act('media.reserve', file)).uploads;
  await fetch(url, { method: 'PUT', headers, body: photo });
  await family.ref(album.path).delete();
  await refused(cat.act('media.confirm', { id: file.id }), 'notAllowed');
});

describe('a deleted album', () => {
  let album, albumData, authorItemUrl, catItemIds, returnedAlbum;

  before(async () => {
    album = await createAlbumAs(ben, { title: 'Wedding' });
    const authorItemId = await addPhoto(ben, album);
    catItemIds = [await addPhoto(cat, album), await addPhoto(cat, album)];
    authorItemUrl = await getUrl(ben, album.path, authorItemId);
    albumData = await family.get(album.path);
    await ann.act('album.removeAsAdmin', { albumId: album.id });
    await waitUntil(async () => equal((await getMedia(authorItemId)).status, 'removed'));
    [returnedAlbum] = await listReturnedAlbums(album);
  });

  test('loses its author’s files', () =>
    waitUntil(async () => equal((await fetch(authorItemUrl)).status, 404)));

  test('leaves each other contributor a private album', () => {
    const expected = { authorId: cat.uid, audienceKey: `member:${cat.uid}`, title: 'Wedding', itemCount: 2 };
    partialDeepStrictEqual(returnedAlbum, expected);
  });

  test('moves the contributor’s items to that album', async () => {
    deepEqual(await listItemIds(returnedAlbum), catItemIds);
  });

  test('keeps returned files readable by their owner', async () => {
    equal((await fetch(await getUrl(cat, `albums/${returnedAlbum.id}`, catItemIds[0]))).status, 200);
  });

  test('hides returned files from its author', async () => {
    equal(await getUrl(ben, album.path, catItemIds[0]), null);
    equal(await getUrl(ben, `albums/${returnedAlbum.id}`, catItemIds[0]), null);
  });

  test('is unaffected by a repeated cleanup', async () => {
    await cleanUpDeletedAlbum(serverContext({ familyId: family.id }), albumData);
    deepEqual(await listReturnedAlbums(album), [returnedAlbum]);
  });
});

describe('a household album whose contributor has moved out', () => {
  let album, benItemId, catItemId;

  before(async () => {
    album = await createAlbumAs(ben, { audience: 'household' });
    benItemId = await addPhoto(ben, album);
    catItemId = await addPhoto(cat, album);
    await family.ref(`members/${cat.uid}`).update({ householdId: 'north' });
  });

  test('serves the contributor’s item to the contributor', async () => {
    equal((await fetch(await getUrl(cat, album.path, catItemId))).status, 200);
  });

  test('serves the contributor’s item to the household', async () => {
    equal((await fetch(await getUrl(ben, album.path, catItemId))).status, 200);
  });

  test('hides its other items from the contributor', async () => {
    equal(await getUrl(cat, album.path, benItemId), null);
  });
});

test('a photo whose camera date is in the year 4501 is stored without it', async () => {
  const mediaId = await addPhoto(ann, await createAlbumAs(ann), { takenAt: Date.UTC(4501, 0) });
  equal((await getMedia(mediaId)).takenAt, null);
});
