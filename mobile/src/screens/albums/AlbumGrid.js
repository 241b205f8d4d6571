import { BlurTargetView } from 'expo-blur';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { ALBUM_UPLOAD_BATCH_MAX } from '@porchlight/core/albums';
import EmptyState from '../../components/EmptyState';
import FloatingDisc from '../../components/FloatingDisc';
import Screen from '../../components/Screen';
import { useAlbumItems } from '../../hooks/useAlbums';
import useAttach from '../../hooks/useAttach';
import { useCan } from '../../hooks/useFamily';
import { t } from '../../i18n';
import { addAlbumItem } from '../../store/albums';
import { themed } from '../../theme';
import AlbumHeader from './AlbumHeader';
import AlbumNotices from './AlbumNotices';
import AlbumViewer from './AlbumViewer';
import ItemGrid from './ItemGrid';

export default function AlbumGrid({ album }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const blurTargetRef = useRef(null);
  const [order, setOrder] = useState('newest');
  const [headerHeight, setHeaderHeight] = useState(0);
  const [viewerIndex, setViewerIndex] = useState(null);
  const items = useAlbumItems(album, order);
  const attach = useAttach((attachment) => dispatch(addAlbumItem(album, attachment)), {
    room: ALBUM_UPLOAD_BATCH_MAX,
    mediaTypes: ['images', 'videos'],
  });
  const canAdd = useCan('post') && !attach.busy;

  return (
    <Screen
      scroll={false}
      header={null}
      floating={canAdd && <FloatingDisc label={t('album.add')} onPress={attach.run} />}
    >
      <AlbumHeader
        album={album}
        order={order}
        blurTargetRef={blurTargetRef}
        onOrderChange={setOrder}
        onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
      >
        <AlbumNotices album={album} attach={attach} parcels={items.parcels} />
      </AlbumHeader>
      <BlurTargetView ref={blurTargetRef} style={styles.grid}>
        <ItemGrid
          key={order}
          testID="album-grid"
          feed={items}
          onOpen={setViewerIndex}
          ListHeaderComponent={<View style={{ height: headerHeight }} />}
          empty={
            <EmptyState
              icon="images"
              title={t('album.empty')}
              text={t('album.emptyText')}
              action={canAdd && { title: t('compose.library'), onPress: attach.run }}
            />
          }
        />
      </BlurTargetView>
      {viewerIndex !== null && (
        <AlbumViewer album={album} feed={items} start={viewerIndex} onClose={() => setViewerIndex(null)} />
      )}
    </Screen>
  );
}

const useStyles = themed((colors) => ({
  grid: { flex: 1, backgroundColor: colors.page },
}));
