import AttachProgress from '../../components/AttachProgress';
import Notice from '../../components/Notice';
import SendState from '../../components/SendState';
import Txt from '../../components/Txt';
import Withheld from '../../components/Withheld';
import { t } from '../../i18n';

/** Compression and upload status for the album's outbox `parcels`, and the origin of a returned album. */
export default function AlbumNotices({ album, attach, parcels }) {
  const refusedParcel = parcels.find(({ status }) => status === 'refused');
  const waitingParcels = parcels.filter(({ status }) => status === 'waiting');
  const waitingFileCount = waitingParcels.filter(({ files }) => files).length;
  const isReturned = Boolean(album.sourceAlbumId) && album.audience === 'self';
  return (
    <>
      <Withheld permission="post" />
      {isReturned && <Notice tone="info" icon="lock-closed" text={t('album.returned')} />}
      <AttachProgress attach={attach} />
      {waitingFileCount > 1 && <Txt size={13}>{t('album.uploadsLeft', { count: waitingFileCount })}</Txt>}
      {waitingParcels.length > 0 && <SendState key={waitingParcels[0].id} parcelId={waitingParcels[0].id} />}
      {refusedParcel && <SendState key={refusedParcel.id} parcelId={refusedParcel.id} />}
    </>
  );
}
