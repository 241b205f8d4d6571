import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { isVideoId } from '@porchlight/core/media';
import Icon from '../../components/Icon';
import MediaThumbnail from '../../components/MediaThumbnail';
import Tap from '../../components/Tap';
import { t } from '../../i18n';
import { themed } from '../../theme';
import { formatItemDate } from './albumText';

const GAP = 1.5;

function AlbumCell({ item, index, onOpen }) {
  const styles = useStyles();
  const kind = isVideoId(item.id) ? t('album.video') : t('album.photo');
  return (
    <Tap
      testID="album-cell"
      label={`${kind}, ${formatItemDate(item)}`}
      onPress={() => onOpen(index)}
      style={styles.cell}
    >
      <MediaThumbnail
        holder={item.holder}
        mediaId={item.id}
        durationMs={item.durationMs}
        style={styles.thumbnail}
      />
      {item.isQueued && (
        <View style={[StyleSheet.absoluteFill, styles.queuedOverlay]}>
          <Icon name="cloud-upload-outline" size={26} color="onFill" />
        </View>
      )}
    </Tap>
  );
}

export default memo(AlbumCell);

const useStyles = themed((colors) => ({
  cell: { width: '100%', aspectRatio: 1, padding: GAP / 2 },
  thumbnail: { flex: 1 },
  queuedOverlay: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
}));
