import { BlurView } from 'expo-blur';
import { StyleSheet, View } from 'react-native';
import ChipGroup from '../../components/ChipGroup';
import Header from '../../components/Header';
import { Down } from '../../components/Layout';
import Txt from '../../components/Txt';
import { isAlbumUnsent } from '../../hooks/useAlbums';
import { t } from '../../i18n';
import { themed, tint, useColors } from '../../theme';
import AlbumMenu from './AlbumMenu';
import { formatAlbumSummary } from './albumText';

/** The frosted header, drawn over the grid. On Android it blurs the view that `blurTargetRef` points to. */
export default function AlbumHeader({ album, order, blurTargetRef, onOrderChange, onLayout, children }) {
  const styles = useStyles();
  const { scheme } = useColors();
  const orderOptions = [
    { value: 'newest', text: t('album.newestFirst'), icon: 'arrow-down' },
    { value: 'oldest', text: t('album.oldestFirst'), icon: 'arrow-up' },
  ];
  return (
    <View onLayout={onLayout} style={styles.header}>
      <BlurView
        intensity={20}
        tint={scheme}
        blurTarget={blurTargetRef}
        blurMethod="dimezisBlurViewSdk31Plus"
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.content}>
        <Header actions={!isAlbumUnsent(album) && <AlbumMenu album={album} />} style={styles.titleBar}>
          <Down grow gap={0}>
            <Txt kind="title" role="heading" numberOfLines={2}>
              {album.title}
            </Txt>
            <Txt kind="caption" color="body">
              {formatAlbumSummary(album)}
            </Txt>
          </Down>
        </Header>
        <Down gap={6} style={styles.controls}>
          <ChipGroup label={t('album.order')} options={orderOptions} value={order} onChange={onOrderChange} />
          {children}
        </Down>
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  content: {
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
    backgroundColor: tint(colors.page, 0.72),
  },
  titleBar: { borderBottomWidth: 0 },
  controls: { paddingHorizontal: 16, paddingBottom: 8 },
}));
