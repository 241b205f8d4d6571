import { StyleSheet, View } from 'react-native';
import { getMessageKind, getMessagePath } from '@porchlight/core/chat';
import IconButton from '../../components/IconButton';
import MediaThumbnail from '../../components/MediaThumbnail';
import Tap from '../../components/Tap';
import { t } from '../../i18n';
import { PILL, themed } from '../../theme';
import { clockTime } from '../../utils/dates';
import MessageStatus from './MessageStatus';
import { useThreadActions } from './threadContext';

/** A photo or a video poster that opens the viewer. */
export function MediaTile({ message, large, onLongPress, style }) {
  const styles = useStyles();
  const { openViewer } = useThreadActions();
  return (
    <Tap
      label={t(`chat.openMedia.${getMessageKind(message)}`, { time: clockTime(message.sentAt) })}
      onPress={() => openViewer(message.id)}
      onLongPress={onLongPress}
      style={[styles.tile, style]}
    >
      <MediaThumbnail
        holder={getMessagePath(message)}
        mediaId={message.mediaId}
        large={large}
        style={StyleSheet.absoluteFill}
      />
    </Tap>
  );
}

/** A `MessageStatus` over the bottom corner of a picture. */
export function MediaStatus(props) {
  const styles = useStyles();
  return <MessageStatus {...props} color="onFill" style={styles.status} />;
}

/** Consecutive photos and videos in two columns. With an odd count, the first spans both. */
export function MediaGrid({ messages, isOwn, isRead }) {
  const styles = useStyles();
  const { openMenu } = useThreadActions();
  const hasOddCount = messages.length % 2 === 1;
  return (
    <View testID="media-grid" style={styles.grid}>
      {messages.map((message, index) => (
        <View key={message.id} style={[styles.cell, hasOddCount && index === 0 && styles.wideCell]}>
          <MediaTile message={message} onLongPress={() => openMenu(message.id)} style={styles.cellTile} />
          <IconButton
            icon="ellipsis-horizontal"
            fill="scrim"
            color="onFill"
            size={24}
            label={t('chat.messageOptions')}
            onPress={() => openMenu(message.id)}
            style={styles.cellOptions}
          />
        </View>
      ))}
      <MediaStatus message={messages.at(-1)} isOwn={isOwn} isRead={isRead} />
    </View>
  );
}

const useStyles = themed((colors) => ({
  tile: { backgroundColor: colors.well },
  status: {
    position: 'absolute',
    right: 8,
    bottom: 8,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: PILL,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  grid: {
    width: '82%',
    maxWidth: 340,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginVertical: 2,
    borderRadius: 22,
    overflow: 'hidden',
  },
  cell: { width: '50%', aspectRatio: 1, padding: 1 },
  wideCell: { width: '100%', aspectRatio: 1.6 },
  cellTile: { flex: 1 },
  cellOptions: { position: 'absolute', top: 0, left: 0 },
}));
