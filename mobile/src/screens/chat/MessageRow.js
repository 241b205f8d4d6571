import { memo } from 'react';
import { View } from 'react-native';
import { getMessageKind } from '@porchlight/core/chat';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import { Across } from '../../components/Layout';
import MemberAvatar from '../../components/MemberAvatar';
import ReactionTally from '../../components/ReactionTally';
import SendState from '../../components/SendState';
import Txt from '../../components/Txt';
import { nameOf, useMe, useMember } from '../../hooks/useFamily';
import { useParcel } from '../../hooks/useOutbox';
import { t } from '../../i18n';
import { TARGET, themed, tint } from '../../theme';
import CallMessage from '../calls/CallMessage';
import LiveLocationBubble from '../location/LiveLocationBubble';
import Bubble from './Bubble';
import { MediaGrid } from './MessageMedia';
import MessageStatus from './MessageStatus';
import { useThreadActions } from './threadContext';
import { GroupEvent } from './ThreadMarkers';

const AVATAR_SIZE = 28;

function SenderName({ memberId }) {
  const styles = useStyles();
  return (
    <Txt size={12} weight="700" color="amber" numberOfLines={1} style={styles.senderName}>
      {nameOf(useMember(memberId))}
    </Txt>
  );
}

/** Shows upload progress or a refusal. A plain pending message shows "Sending" inside its bubble instead. */
function DeliveryDetails({ parcelId }) {
  const styles = useStyles();
  const { parcel, percent } = useParcel(parcelId);
  if (!parcel?.refusal && percent === undefined) return null;
  return <SendState parcelId={parcelId} style={parcel.refusal ? styles.refusal : styles.progress} />;
}

function HiddenContent({ text }) {
  const styles = useStyles();
  return (
    <Across gap={6} style={styles.hiddenContent}>
      <Icon name="ban" size={14} color="supporting" />
      <Txt color="supporting" style={styles.hiddenText}>
        {text}
      </Txt>
    </Across>
  );
}

function MessageContent({ message, gridMessages, isOwn, isRead, isBlocked }) {
  const styles = useStyles();
  const { openMenu } = useThreadActions();
  const kind = getMessageKind(message);
  if (kind === 'deleted') return <HiddenContent text={t('chat.kind.deleted')} />;
  if (isBlocked) return <HiddenContent text={t('chat.kind.blocked')} />;
  if (gridMessages) return <MediaGrid messages={gridMessages} isOwn={isOwn} isRead={isRead} />;

  return (
    <View style={[styles.bubbleLine, isOwn && styles.ownBubbleLine]}>
      {kind === 'location' ? (
        <View style={styles.location}>
          <LiveLocationBubble key={message.id} message={message} />
          <MessageStatus message={message} isOwn={isOwn} isRead={isRead} color="supporting" />
        </View>
      ) : (
        <Bubble message={message} isOwn={isOwn} isRead={isRead} />
      )}
      <View style={styles.optionsSlot}>
        {!message.parcelId && (
          <IconButton
            icon="ellipsis-horizontal"
            fill={null}
            color="faint"
            size={26}
            label={t('chat.messageOptions')}
            onPress={() => openMenu(message.id)}
          />
        )}
      </View>
    </View>
  );
}

/** One message, or a grid of `gridMessages` that ends with `message`. Memoized, so it renders only when it changes. */
export default memo(function MessageRow({ message, startsSequence, isGroup, isHighlighted, ...content }) {
  const styles = useStyles();
  const isOwn = message.senderId === useMe().id;
  if (message.event) return <GroupEvent message={message} />;
  if (message.call) return <CallMessage key={message.id} message={message} />;

  const showsSender = isGroup && !isOwn;
  return (
    <View
      testID="message"
      style={[styles.row, startsSequence && styles.firstRow, isHighlighted && styles.highlighted]}
    >
      {showsSender && (
        <View style={styles.avatarSlot}>
          {startsSequence && <MemberAvatar memberId={message.senderId} size={AVATAR_SIZE} />}
        </View>
      )}
      <View style={[styles.column, isOwn && styles.ownColumn]}>
        {showsSender && startsSequence && <SenderName memberId={message.senderId} />}
        <MessageContent message={message} isOwn={isOwn} {...content} />
        {message.reactions && !message.deletedAt && (
          <View style={styles.reactions}>
            <ReactionTally key={message.id} reactions={message.reactions} />
          </View>
        )}
        {message.parcelId && <DeliveryDetails key={message.parcelId} parcelId={message.parcelId} />}
      </View>
    </View>
  );
});

const useStyles = themed((colors) => ({
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: 12 },
  firstRow: { paddingTop: 8 },
  highlighted: { backgroundColor: tint(colors.violet, 0.16) },
  avatarSlot: { width: AVATAR_SIZE },
  column: { flex: 1, alignItems: 'flex-start' },
  ownColumn: { alignItems: 'flex-end' },
  senderName: { paddingLeft: 12 },
  bubbleLine: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
  ownBubbleLine: { flexDirection: 'row-reverse' },
  optionsSlot: { width: TARGET, height: TARGET },
  location: { width: 240, flexShrink: 1, gap: 2, marginVertical: 2 },
  reactions: { marginTop: -10, paddingHorizontal: 8, minHeight: 10 },
  progress: { marginVertical: 2 },
  refusal: { alignSelf: 'stretch', marginVertical: 4 },
  hiddenContent: {
    maxWidth: '86%',
    marginVertical: 2,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  hiddenText: { flexShrink: 1, fontStyle: 'italic' },
}));
