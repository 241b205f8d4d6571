import FeedState from '../../components/FeedState';
import Screen from '../../components/Screen';
import { useAlbum } from '../../hooks/useAlbums';
import { t } from '../../i18n';
import AlbumGrid from './AlbumGrid';

export default function AlbumPage({ route }) {
  const { albumId } = route.params;
  const feed = useAlbum(albumId);
  if (feed.doc) return <AlbumGrid key={albumId} album={feed.doc} />;
  return (
    <Screen title={t('album.title')}>
      <FeedState feed={feed} />
    </Screen>
  );
}
