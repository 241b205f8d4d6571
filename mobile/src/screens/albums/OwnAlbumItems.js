import { useState } from 'react';
import { StyleSheet } from 'react-native';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import Txt from '../../components/Txt';
import { useOwnAlbumItems } from '../../hooks/useAlbums';
import { t } from '../../i18n';
import AlbumViewer from './AlbumViewer';
import ItemGrid from './ItemGrid';

export default function OwnAlbumItems() {
  const items = useOwnAlbumItems();
  const [viewerIndex, setViewerIndex] = useState(null);
  return (
    <Screen scroll={false} title={t('albums.own')}>
      <ItemGrid
        feed={items}
        onOpen={setViewerIndex}
        ListHeaderComponent={
          <Txt kind="caption" style={styles.hint}>
            {t('albums.ownHint')}
          </Txt>
        }
        empty={<EmptyState icon="images" title={t('albums.ownEmpty')} text={t('albums.ownEmptyText')} />}
      />
      {viewerIndex !== null && (
        <AlbumViewer feed={items} start={viewerIndex} onClose={() => setViewerIndex(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: 16, paddingVertical: 12 },
});
