import { test } from 'node:test';
import { ALBUM_TITLE_MAX } from '@porchlight/core/albums';
import { queryAlbumItemsByOwner, queryAlbumItemsOldestFirst } from '@porchlight/core/queries/albums';
import { timeAt } from '@porchlight/core/stored';
import { allowed, denied, familyWith } from './support/harness.js';
import { ALBUM_PATH, buildAlbum, buildAlbumItem } from './table/albums.js';

const DOCUMENTS = {
  [ALBUM_PATH]: buildAlbum(),
  'media/owner_inside.image': buildAlbumItem('owner_1'),
  'media/owner_outside.image': buildAlbumItem('owner_deleted'),
};

const owner = (await familyWith(DOCUMENTS)).as('owner');
const restrictedFamily = await familyWith(DOCUMENTS);
await restrictedFamily.withhold('owner', 'post');

test('an album title may have the maximum length', () =>
  allowed(owner.set('albums/owner_2', buildAlbum({ title: 'é'.repeat(ALBUM_TITLE_MAX) }))));

for (const [description, fields] of Object.entries({
  'an empty title': { title: '' },
  'a title over the limit': { title: 'a'.repeat(ALBUM_TITLE_MAX + 1) },
  'another author': { authorId: 'member' },
  'another household as its audience': { audience: 'household', audienceKey: 'household:away' },
  'a cover': { coverId: 'owner_inside.image' },
  'an item count': { itemCount: 5 },
  'a false creation time': { createdAt: timeAt(0) },
})) {
  test(`a new album with ${description} is denied`, () =>
    denied(owner.set('albums/owner_3', buildAlbum(fields))));
}

test('a new album with another member’s id prefix is denied', () =>
  denied(owner.set('albums/member_1', buildAlbum())));

test('creating an album requires the post permission', () =>
  denied(restrictedFamily.as('owner').set('albums/owner_2', buildAlbum())));

test('renaming an album requires the post permission', () =>
  denied(restrictedFamily.as('owner').update(ALBUM_PATH, { title: 'Autumn' })));

test('the cover may be an item of the album', () =>
  allowed(owner.update(ALBUM_PATH, { coverId: 'owner_inside.image' })));

for (const [description, fields] of Object.entries({
  'a cover from another album': { coverId: 'owner_outside.image' },
  'an empty title': { title: '' },
  'a new audience': { audience: 'self', audienceKey: 'member:owner' },
  'an item count': { itemCount: 5 },
})) {
  test(`an album update with ${description} is denied`, () => denied(owner.update(ALBUM_PATH, fields)));
}

test('the items of a deleted album cannot be listed', () =>
  denied(owner.list(queryAlbumItemsOldestFirst('owner_deleted'))));

test('a member can list their own items in all albums', () =>
  allowed(owner.list(queryAlbumItemsByOwner('owner'))));

test('a member cannot list another member’s items by owner', () =>
  denied(owner.list(queryAlbumItemsByOwner('member'))));
