import { useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useDispatch } from 'react-redux';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import FeedList from '../../components/FeedList';
import FloatingDisc from '../../components/FloatingDisc';
import Screen from '../../components/Screen';
import { useAlbums } from '../../hooks/useAlbums';
import { useCan } from '../../hooks/useFamily';
import { t } from '../../i18n';
import { createAlbum } from '../../store/albums';
import { COLUMN } from '../../theme';
import AlbumCard from './AlbumCard';
import AlbumFormSheet from './AlbumFormSheet';

const renderAlbum = ({ item }) => <AlbumCard album={item} />;

export default function Albums({ navigation }) {
  const dispatch = useDispatch();
  const albums = useAlbums();
  const canCreate = useCan('post');
  const columnCount = useWindowDimensions().width < COLUMN ? 2 : 3;
  const [isCreating, setIsCreating] = useState(false);
  const openForm = () => setIsCreating(true);

  async function handleCreate(values) {
    const albumId = await dispatch(createAlbum(values));
    navigation.navigate('Album', { albumId });
  }

  return (
    <Screen
      scroll={false}
      title={t('albums.title')}
      floating={canCreate && <FloatingDisc label={t('albums.new')} onPress={openForm} />}
    >
      <Button
        small
        look="outline"
        icon="images"
        title={t('albums.own')}
        style={styles.ownItemsButton}
        onPress={() => navigation.navigate('OwnAlbumItems')}
      />
      <View style={styles.list}>
        <FeedList
          key={columnCount}
          feed={albums}
          numColumns={columnCount}
          renderItem={renderAlbum}
          empty={
            <EmptyState
              icon="albums"
              title={t('albums.empty')}
              text={t('albums.emptyText')}
              action={canCreate && { title: t('albums.emptyAction'), onPress: openForm }}
            />
          }
        />
      </View>
      {isCreating && <AlbumFormSheet onSave={handleCreate} onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  ownItemsButton: { alignSelf: 'flex-start', marginHorizontal: 16, marginTop: 12 },
  list: { flex: 1, paddingHorizontal: 10 },
});
