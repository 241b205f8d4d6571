import { Pressable, StyleSheet, View } from 'react-native';
import { getMessageKind } from '@porchlight/core/chat';
import { isVisualMessage } from '@porchlight/core/threadRows';
import Gradient from '../../components/Gradient';
import LinkedText from '../../components/LinkedText';
import { gradients, themed } from '../../theme';
import FileAttachment from './FileAttachment';
import { getBubbleTextColor } from './formatting';
import { MediaStatus, MediaTile } from './MessageMedia';
import MessageStatus from './MessageStatus';
import { BubbleQuote } from './Quote';
import { useThreadActions } from './threadContext';
import VoiceNote from './VoiceNote';

export default function Bubble({ message, isOwn, isRead }) {
  const styles = useStyles();
  const { openMenu } = useThreadActions();
  const kind = getMessageKind(message);
  const color = getBubbleTextColor(isOwn);
  const isVisual = isVisualMessage(message);
  const status = { message, isOwn, isRead };
  const handleLongPress = message.parcelId ? undefined : () => openMenu(message.id);

  return (
    // The long press is a shortcut. Screen readers and keyboards use the options button beside the bubble.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onLongPress={handleLongPress}
      style={[styles.bubble, isOwn ? styles.sent : styles.received, kind !== 'text' && styles.withAttachment]}
    >
      {isOwn && <Gradient name="sent" style={StyleSheet.absoluteFill} />}
      {message.replyToId && <BubbleQuote key={message.id} messageId={message.replyToId} isOwn={isOwn} />}
      {isVisual && <MediaTile large message={message} onLongPress={handleLongPress} style={styles.media} />}
      {kind === 'file' && (
        <FileAttachment key={message.mediaId} message={message} color={color} onLongPress={handleLongPress} />
      )}
      {kind === 'audio' && <VoiceNote message={message} isOwn={isOwn} />}
      {isVisual && !message.text ? (
        <MediaStatus {...status} />
      ) : (
        <View style={[styles.body, !message.text && styles.statusOnly]}>
          {Boolean(message.text) && (
            <LinkedText
              testID="message-text"
              text={message.text}
              size={15}
              color={color}
              style={styles.text}
            />
          )}
          <MessageStatus {...status} color={color} style={!isOwn && styles.receivedStatus} />
        </View>
      )}
    </Pressable>
  );
}

const useStyles = themed((colors) => ({
  bubble: {
    flexShrink: 1,
    maxWidth: 340,
    marginVertical: 2,
    borderRadius: 22,
    overflow: 'hidden',
    cursor: 'auto',
  },
  sent: { borderBottomRightRadius: 6, backgroundColor: gradients.sent[0] },
  received: {
    borderBottomLeftRadius: 6,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.received,
  },
  withAttachment: { width: 260 },
  media: { width: '100%', aspectRatio: 4 / 5 },
  body: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: 8,
    paddingHorizontal: 12,
    paddingVertical: 9,
  },
  statusOnly: { paddingTop: 0 },
  text: { flexShrink: 1, maxWidth: '100%' },
  receivedStatus: { opacity: 0.7 },
}));
