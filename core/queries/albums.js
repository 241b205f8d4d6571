import { visibleTo } from './parts/filters.js';

export const queryAlbumsByMember = (member) => ({
  from: 'albums',
  where: [visibleTo(member)],
  orderBy: [['createdAt', 'desc']],
});

export const queryAlbumById = (albumId) => ({ doc: `albums/${albumId}` });

/** The album, if it is still private, that holds the items returned to `ownerId` from `albumId`. */
export const queryReturnedAlbum = (albumId, ownerId) => ({
  from: 'albums',
  where: [
    ['sourceAlbumId', '==', albumId],
    ['audienceKey', '==', `member:${ownerId}`],
  ],
  limit: 1,
});

// Only a media record whose upload is confirmed has an `albumId`.
export const queryAlbumItemsNewestFirst = (albumId) => ({
  from: 'media',
  where: [['albumId', '==', albumId]],
  orderBy: [['sortAt', 'desc']],
});

export const queryAlbumItemsOldestFirst = (albumId) => ({
  from: 'media',
  where: [['albumId', '==', albumId]],
  orderBy: [['sortAt', 'asc']],
});

// Ordering by `sortAt` excludes the media of posts and messages, which lack that field.
export const queryAlbumItemsByOwner = (ownerId) => ({
  from: 'media',
  where: [['ownerId', '==', ownerId]],
  orderBy: [['sortAt', 'desc']],
});

export const queryAlbumItemByOtherMember = (album) => ({
  from: 'media',
  where: [
    ['albumId', '==', album.id],
    ['ownerId', '!=', album.authorId],
  ],
  limit: 1,
});
