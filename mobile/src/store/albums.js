import { audienceKeyFor, getRequiredAudienceKey } from '@porchlight/core/audience';
import { parseLifeDate } from '@porchlight/core/lifeDate';
import { refuseUnless } from '@porchlight/core/refusal';
import { SERVER_TIME } from '@porchlight/core/stored';
import { t } from '../i18n';
import { newId } from '../utils/ids';
import { act, asMe, send } from './act';

// An album's path is also its outbox lane, so its uploads are sent after its creation.
export const getAlbumPath = (albumId) => `albums/${albumId}`;

/** Queues a new album and resolves to its id. */
export const createAlbum = asMe((me, { title, audience }) => async (dispatch) => {
  const audienceKey = audienceKeyFor(audience, me);
  refuseUnless(audienceKey, 'noHousehold');
  const id = newId(me.id);
  const path = getAlbumPath(id);
  const album = { authorId: me.id, title, audience, audienceKey, coverId: null, createdAt: SERVER_TIME };
  await dispatch(
    send({
      // The rules require the receipt to have the album's id.
      id,
      lane: path,
      permission: 'post',
      about: { what: t('unsent.album'), text: title },
      writes: [{ path, set: album }],
    }),
  );
  return id;
});

/** `fields` has `title`, `coverId` or both. */
export function updateAlbum(albumId, fields) {
  const path = getAlbumPath(albumId);
  return send({
    lane: path,
    permission: 'post',
    deniedReason: 'notFound',
    about: { what: t('unsent.albumEdit'), text: fields.title },
    writes: [{ path, update: fields }],
  });
}

export const setAlbumAudience = (albumId, audience) => act('album.setAudience', { albumId, audience });

export const deleteAlbum = asMe((me, album) => {
  if (album.authorId !== me.id) return act('album.removeAsAdmin', { albumId: album.id });
  const path = getAlbumPath(album.id);
  return send({ lane: path, about: { what: t('unsent.removal') }, writes: [{ path, remove: true }] });
});

/** Each file is its own outbox entry, so a refused file does not block the rest of its batch. */
export const addAlbumItem = asMe((me, album, attachment) => {
  const path = getAlbumPath(album.id);
  return send({
    lane: path,
    about: { what: t('unsent.albumItem', { name: attachment.name, title: album.title }) },
    files: [{ ...attachment, holder: path, requiredAudienceKey: getRequiredAudienceKey(album, me) }],
  });
});

/** Deletes the member's own `item`, or returns another member's to them. */
export const removeAlbumItem = asMe((me, item) =>
  item.ownerId === me.id
    ? act('media.remove', { id: item.id })
    : act('album.returnItem', { mediaId: item.id }),
);

/** `typedDate` is free text such as "1962" or "16 June 1962". */
export function setAlbumItemDate(mediaId, typedDate) {
  const { date: takenDate } = parseLifeDate(typedDate);
  refuseUnless(takenDate, 'takenDateInvalid');
  return act('album.setItemDate', { mediaId, takenDate });
}
