import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FAMILY_CHANNEL_ID, getOtherMemberId, isCustomGroup } from '@porchlight/core/chat';
import { Down } from '../../components/Layout';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import Txt from '../../components/Txt';
import { useChannel } from '../../hooks/useChannels';
import useChannelTitle from '../../hooks/useChannelTitle';
import { useCan, useMe } from '../../hooks/useFamily';
import { t } from '../../i18n';
import MemberSafetyRows from '../help/MemberSafetyRows';
import ChannelAvatar from './ChannelAvatar';
import ChannelFallback from './ChannelFallback';
import ChannelMembers from './ChannelMembers';
import { AddMembersSheet, LeaveGroupSheet, RenameGroupSheet } from './GroupSheets';
import MuteRow from './MuteRow';

function ChannelSummary({ channel }) {
  const title = useChannelTitle(channel);
  const description =
    (channel.id === FAMILY_CHANNEL_ID && t('chat.info.family')) ||
    (channel.householdId && t('chat.info.household'));
  return (
    <Down center gap={8}>
      <ChannelAvatar channel={channel} size={90} />
      <Txt kind="title" center>
        {title}
      </Txt>
      <Txt color="supporting" center>
        {description || t('chat.threadEmptyText')}
      </Txt>
    </Down>
  );
}

function DirectDetails({ channel }) {
  const navigation = useNavigation();
  const memberId = getOtherMemberId(channel, useMe().id);
  return (
    <>
      <RowGroup>
        <Row
          icon="person"
          title={t('chat.viewProfile')}
          onPress={() => navigation.navigate('Member', { memberId })}
        />
        <MuteRow channelId={channel.id} />
      </RowGroup>
      <MemberSafetyRows memberId={memberId} />
    </>
  );
}

function GroupDetails({ channel }) {
  const canEdit = useCan('chat') && isCustomGroup(channel);
  const [openSheet, setOpenSheet] = useState(null);
  const sheetProps = { channel, onClose: () => setOpenSheet(null) };
  return (
    <>
      <RowGroup>
        <MuteRow channelId={channel.id} />
        {canEdit && (
          <Row icon="pencil" color="link" title={t('chat.rename')} onPress={() => setOpenSheet('rename')} />
        )}
        {canEdit && (
          <Row
            icon="person-add"
            color="positive"
            title={t('chat.addMembers')}
            onPress={() => setOpenSheet('add')}
          />
        )}
      </RowGroup>
      <ChannelMembers channel={channel} />
      {isCustomGroup(channel) && (
        <RowGroup>
          <Row
            danger
            icon="exit"
            title={t('chat.leave')}
            trailing={null}
            onPress={() => setOpenSheet('leave')}
          />
        </RowGroup>
      )}
      {openSheet === 'rename' && <RenameGroupSheet {...sheetProps} />}
      {openSheet === 'add' && <AddMembersSheet {...sheetProps} />}
      {openSheet === 'leave' && <LeaveGroupSheet {...sheetProps} />}
    </>
  );
}

export default function ChatDetails({ route }) {
  const { channel, feed } = useChannel(route.params.channelId);
  if (!channel) return <ChannelFallback feed={feed} />;
  return (
    <Screen title={t('chat.info')}>
      <ChannelSummary channel={channel} />
      {channel.type === 'direct' ? <DirectDetails channel={channel} /> : <GroupDetails channel={channel} />}
    </Screen>
  );
}
