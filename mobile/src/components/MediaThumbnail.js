import { StyleSheet, View } from 'react-native';
import { isVideoId } from '@porchlight/core/media';
import { formatVideoDuration } from '@porchlight/core/video';
import { PILL, themed } from '../theme';
import Icon from './Icon';
import Picture from './Picture';
import Txt from './Txt';

/**
 * A photo's thumbnail, or a video's poster with a play badge. With `large`, a photo loads at full size and the badge
 * is centred.
 */
export default function MediaThumbnail({ holder, mediaId, durationMs, large, label, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      <Picture full={large} holder={holder} id={mediaId} label={label} style={StyleSheet.absoluteFill} />
      {isVideoId(mediaId) && (
        <View aria-hidden style={[styles.badge, large ? styles.centredBadge : styles.cornerBadge]}>
          <Icon name="play" size={large ? 30 : 13} color="onFill" />
          {durationMs > 0 && (
            <Txt size={11} weight="700" color="onFill">
              {formatVideoDuration(durationMs)}
            </Txt>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.hairline,
  },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: PILL,
    backgroundColor: colors.scrim,
  },
  centredBadge: { width: 64, height: 64, paddingLeft: 4 },
  cornerBadge: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    minWidth: 26,
    minHeight: 26,
    paddingHorizontal: 7,
  },
}));
