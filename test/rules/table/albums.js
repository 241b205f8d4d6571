import { queryAlbumItemsNewestFirst, queryAlbumsByMember } from '@porchlight/core/queries/albums';
import { SERVER_TIME } from '@porchlight/core/stored';
import { MEMBERS } from '../support/harness.js';

export const ALBUM_PATH = 'albums/owner_1';

export const buildAlbum = (fields) => ({
  authorId: 'owner',
  title: 'Summer',
  audience: 'everyone',
  audienceKey: 'family',
  coverId: null,
  createdAt: SERVER_TIME,
  ...fields,
});

export const buildAlbumItem = (albumId) => ({
  ownerId: 'owner',
  holder: `albums/${albumId}`,
  albumId,
  sortAt: SERVER_TIME,
});

const OWNER = ['owner'];
const AUDIENCES = [
  ['everyone', 'family', MEMBERS],
  ['household', 'household:home', OWNER],
];

const newAlbumRow = {
  name: 'a new private album',
  path: ALBUM_PATH,
  data: buildAlbum({ audience: 'self', audienceKey: 'member:owner' }),
  change: { title: 'Autumn' },
  query: queryAlbumsByMember,
  get: OWNER,
  list: MEMBERS,
  create: OWNER,
  update: OWNER,
};

const sentAlbumRows = AUDIENCES.flatMap(([audience, audienceKey, readers]) => {
  const album = buildAlbum({ audience, audienceKey });
  return [
    {
      name: `a sent album for ${audience}`,
      path: ALBUM_PATH,
      data: album,
      given: { 'members/owner/receipts/owner_1': { at: SERVER_TIME } },
      change: { title: 'Autumn' },
      query: () => ({ from: 'albums', where: [['audienceKey', '==', audienceKey]] }),
      get: readers,
      list: readers,
      update: OWNER,
      remove: OWNER,
    },
    {
      name: `an item in an album for ${audience}`,
      path: 'media/owner_2.image',
      data: buildAlbumItem('owner_1'),
      given: { [ALBUM_PATH]: album },
      query: () => queryAlbumItemsNewestFirst('owner_1'),
      list: readers,
    },
  ];
});

export default [newAlbumRow, ...sentAlbumRows];
