import { intlFormat } from 'date-fns/intlFormat';
import { wordLifeDate } from '@porchlight/core/lifeDate';
import { t } from '../../i18n';

const formatDay = (timestamp) => intlFormat(timestamp, { day: 'numeric', month: 'long', year: 'numeric' });

export const formatAlbumSummary = (album) =>
  `${t('album.itemCount', { count: album.itemCount ?? 0 })} · ${t(`audience.${album.audience}`)}`;

/** Returns the date by which `item` is sorted: the owner's correction, else the camera's date, else the upload date. */
export function formatItemDate(item) {
  if (item.isQueued) return t('album.itemQueued');
  if (item.takenDate) return t('album.itemTaken', { date: wordLifeDate(item.takenDate) });
  if (item.takenAt) return t('album.itemTaken', { date: formatDay(item.takenAt) });
  return t('album.itemUploaded', { date: formatDay(item.uploadedAt) });
}
