import { useMemo } from 'react';
import { thumbOf } from '@porchlight/core/media';
import {
  queryAlbumById,
  queryAlbumItemsByOwner,
  queryAlbumItemsNewestFirst,
  queryAlbumItemsOldestFirst,
  queryAlbumsByMember,
} from '@porchlight/core/queries/albums';
import { getAlbumPath } from '../store/albums';
import { useMe } from './useFamily';
import useLive from './useLive';
import { useUnsent } from './useOutbox';
import { usePrimedPictures } from './usePicture';

const ALBUM_PAGE_SIZE = 24;
const ITEM_PAGE_SIZE = 48;

const ITEM_QUERIES = { newest: queryAlbumItemsNewestFirst, oldest: queryAlbumItemsOldestFirst };

const getCoverFile = (album) => ({ holder: getAlbumPath(album.id), name: thumbOf(album.coverId) });
const getThumbnailFile = (item) => ({ holder: item.holder, name: thumbOf(item.id) });

/** Whether `album` exists only in the outbox so far. */
export const isAlbumUnsent = (album) => album.parcelId === album.id;

const useAlbumFeed = () => useLive(queryAlbumsByMember(useMe()), { pageSize: ALBUM_PAGE_SIZE });

export function useAlbums() {
  const albums = useAlbumFeed();
  const coverFiles = useMemo(
    () => albums.docs.filter((album) => album.coverId).map(getCoverFile),
    [albums.docs],
  );
  usePrimedPictures(coverFiles);
  return albums;
}

/** Returns the feed of one album. The list's copy is preferred, since it covers cached and unsent albums. */
export function useAlbum(albumId) {
  const albums = useAlbumFeed();
  const listedAlbum = albums.docs.find(({ id }) => id === albumId);
  const feed = useLive(listedAlbum ? null : queryAlbumById(albumId));
  return listedAlbum ? { ...albums, docs: [listedAlbum], doc: listedAlbum } : feed;
}

function useItemFeed(query) {
  const feed = useLive(query, { pageSize: ITEM_PAGE_SIZE });
  usePrimedPictures(useMemo(() => feed.docs.slice(-2 * ITEM_PAGE_SIZE).map(getThumbnailFile), [feed.docs]));
  return feed;
}

/** Returns the feed of the signed-in member's items in all albums, including albums that they can no longer see. */
export const useOwnAlbumItems = () => useItemFeed(queryAlbumItemsByOwner(useMe().id));

/**
 * Returns the feed of `album`'s items in `order` ('newest' or 'oldest'), preceded by the files in the outbox.
 * `parcels` lists the album's outbox entries.
 */
export function useAlbumItems(album, order) {
  // The rules deny the query until the album exists.
  const isUnsent = isAlbumUnsent(album);
  const feed = useItemFeed(isUnsent ? null : ITEM_QUERIES[order](album.id));

  const unsent = useUnsent();
  const parcels = useMemo(
    () => unsent.filter(({ lane }) => lane === getAlbumPath(album.id)),
    [album.id, unsent],
  );

  const docs = useMemo(() => {
    const storedIds = new Set(feed.docs.map(({ id }) => id));
    const queuedFiles = parcels.flatMap(({ files = [] }) => files).filter(({ id }) => !storedIds.has(id));
    return [...queuedFiles.map((file) => ({ ...file, isQueued: true })), ...feed.docs];
  }, [feed.docs, parcels]);

  return { ...feed, status: isUnsent ? 'cached' : feed.status, docs, parcels };
}
