import { getPlacePath } from '@porchlight/core/places';
import { t } from '../../i18n';
import { newId } from '../../utils/ids';
import { asMe, send } from '../act';

const sendPlaceWrite = (name, write) =>
  send({
    lane: write.path,
    permission: 'viewLocation',
    about: { what: t('place.unsent'), text: name },
    writes: [write],
  });

/** These two take the output of `placeFormSchema`. */
export const createPlace = asMe((me, { name, coordinates, radiusM, watchedMemberId }) =>
  sendPlaceWrite(name, {
    path: getPlacePath(newId(me.id)),
    set: { ownerId: me.id, watchedMemberId, name, ...coordinates, radiusM },
  }),
);
export const updatePlace = (placeId, { name, coordinates, radiusM }) =>
  sendPlaceWrite(name, { path: getPlacePath(placeId), update: { name, ...coordinates, radiusM } });

export function deletePlace(placeId) {
  const path = getPlacePath(placeId);
  return send({ lane: path, about: { what: t('unsent.removal') }, writes: [{ path, remove: true }] });
}
