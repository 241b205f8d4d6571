import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { getChannelLink } from '@porchlight/core/chat';
import Header from '../../components/Header';
import { Down } from '../../components/Layout';
import Screen from '../../components/Screen';
import Tap from '../../components/Tap';
import Txt from '../../components/Txt';
import { useChannel } from '../../hooks/useChannels';
import useChannelTitle from '../../hooks/useChannelTitle';
import useMarkAlertsRead from '../../hooks/useMarkAlertsRead';
import { t } from '../../i18n';
import ActiveCallBar from '../calls/ActiveCallBar';
import CallButtons from '../calls/CallButtons';
import ChannelAvatar from './ChannelAvatar';
import ChannelFallback from './ChannelFallback';
import MessageList from './MessageList';
import MessageMenu from './MessageMenu';
import { ThreadActionsContext, ThreadChannelContext } from './threadContext';
import ThreadFooter from './ThreadFooter';
import ThreadViewer from './ThreadViewer';
import VoicePlayback from './VoicePlayback';

function ThreadHeader({ channel }) {
  const navigation = useNavigation();
  const title = useChannelTitle(channel);
  const subtitle = channel.type === 'group' && t('member.count', { count: channel.memberIds.length });
  return (
    <Header actions={<CallButtons channel={channel} />}>
      <Tap
        label={[title, subtitle, t('chat.info')].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('ChatDetails', { channelId: channel.id })}
        style={styles.identity}
      >
        <ChannelAvatar channel={channel} size={38} />
        <Down grow gap={0}>
          <Txt size={16} weight="700" color="heading" numberOfLines={1}>
            {title}
          </Txt>
          {subtitle && (
            <Txt kind="caption" numberOfLines={1}>
              {subtitle}
            </Txt>
          )}
        </Down>
      </Tap>
    </Header>
  );
}

function Conversation({ channel }) {
  const composerRef = useRef(null);
  const listRef = useRef(null);
  const menuRef = useRef(null);
  const [viewedMessageId, setViewedMessageId] = useState(null);
  const actions = useMemo(
    () => ({
      openMenu: (messageId) => menuRef.current.open(messageId),
      openViewer: setViewedMessageId,
      scrollToMessage: (messageId) => listRef.current.scrollToMessage(messageId),
      startReply: (messageId) => composerRef.current?.startReply(messageId),
    }),
    [],
  );
  useMarkAlertsRead(getChannelLink(channel.id));

  return (
    <ThreadChannelContext value={channel}>
      <ThreadActionsContext value={actions}>
        <VoicePlayback>
          <Screen
            scroll={false}
            header={<ThreadHeader channel={channel} />}
            footer={<ThreadFooter channel={channel} composerRef={composerRef} />}
          >
            <ActiveCallBar channel={channel} />
            <MessageList ref={listRef} channel={channel} />
          </Screen>
        </VoicePlayback>
        <MessageMenu ref={menuRef} channel={channel} />
        {viewedMessageId && (
          <ThreadViewer
            channel={channel}
            messageId={viewedMessageId}
            onClose={() => setViewedMessageId(null)}
          />
        )}
      </ThreadActionsContext>
    </ThreadChannelContext>
  );
}

export default function Thread({ route }) {
  const { channel, feed } = useChannel(route.params.channelId);
  return channel ? <Conversation key={channel.id} channel={channel} /> : <ChannelFallback feed={feed} />;
}

const styles = StyleSheet.create({
  identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
});
