import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';
import { StyleSheet, View } from 'react-native';
import { FAMILY_CHANNEL_ID } from '@porchlight/core/chat';
import Badge from '../../components/Badge';
import Gradient from '../../components/Gradient';
import Icon from '../../components/Icon';
import IconTile from '../../components/IconTile';
import { Across, Down } from '../../components/Layout';
import Tap from '../../components/Tap';
import Txt from '../../components/Txt';
import { useMe } from '../../hooks/useFamily';
import useIsLargeText from '../../hooks/useIsLargeText';
import useMessageSummary, { useGetSenderName } from '../../hooks/useMessageSummary';
import useNow from '../../hooks/useNow';
import { t } from '../../i18n';
import { gradients, themed, tint } from '../../theme';
import { clockTime, dayName } from '../../utils/dates';
import ChannelAvatar from './ChannelAvatar';

const formatActivityTime = (time, now) => (isSameDay(time, now) ? clockTime(time) : dayName(time, now));

function usePreviewText({ type, lastMessage }) {
  const myId = useMe().id;
  const text = useMessageSummary(lastMessage);
  const getSenderName = useGetSenderName();
  if (!lastMessage) return t('chat.preview.none');
  const { deliveryState, senderId, event, call } = lastMessage;
  if (deliveryState) return t(`chat.preview.${deliveryState}`, { text });
  if (event || call || (type === 'direct' && senderId !== myId)) return text;
  return t('chat.preview.withSender', { name: getSenderName(senderId), text });
}

/** A row of the chat list. The whole-family chat is drawn as a green card. */
export default function ChatRow({ chat }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const now = useNow();
  const lineCount = useIsLargeText() ? 2 : 1;
  const previewText = usePreviewText(chat);
  const { id, title, lastMessage, unreadCount, isMuted } = chat;

  const isCard = id === FAMILY_CHANNEL_ID;
  const isUnread = unreadCount > 0;
  const primaryColor = isCard ? 'onFill' : 'heading';
  const secondaryColor = isCard ? 'onFill' : 'supporting';
  const time = lastMessage && formatActivityTime(lastMessage.sentAt, now);
  const labelParts = [
    title,
    time,
    previewText,
    isUnread && t('chat.unreadCount', { count: unreadCount }),
    isMuted && t('chat.muted'),
  ];

  return (
    <Tap
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Thread', { channelId: id })}
      style={[styles.row, isCard && styles.card]}
    >
      {isCard ? (
        <>
          <Gradient name="family" style={StyleSheet.absoluteFill} />
          <View style={styles.cardDecoration} />
          <IconTile round icon="heart" color="onFill" size={52} />
        </>
      ) : (
        <ChannelAvatar channel={chat} size={54} />
      )}
      <Down grow gap={2}>
        <Across>
          <Txt
            size={isCard ? 16 : 15}
            weight={isUnread || isCard ? '800' : '600'}
            color={primaryColor}
            numberOfLines={lineCount}
            style={styles.fill}
          >
            {title}
          </Txt>
          <Txt size={11} weight={isUnread ? '700' : '500'} color={secondaryColor}>
            {time}
          </Txt>
        </Across>
        <Across gap={6}>
          <Txt
            size={13}
            weight={isUnread ? '600' : '400'}
            color={isUnread ? primaryColor : secondaryColor}
            numberOfLines={lineCount}
            style={styles.fill}
          >
            {previewText}
          </Txt>
          {isMuted && <Icon name="notifications-off" size={14} color={secondaryColor} />}
          <Badge count={unreadCount} fill="fill" size={20} />
        </Across>
      </Down>
    </Tap>
  );
}

const useStyles = themed((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 16, paddingVertical: 11 },
  card: {
    marginHorizontal: 16,
    marginBottom: 8,
    paddingVertical: 16,
    borderRadius: 20,
    overflow: 'hidden',
    backgroundColor: gradients.family[0],
  },
  cardDecoration: {
    position: 'absolute',
    top: -50,
    left: -30,
    width: 150,
    height: 150,
    borderRadius: 75,
    backgroundColor: tint(colors.onFill, 0.05),
  },
  fill: { flex: 1 },
}));
