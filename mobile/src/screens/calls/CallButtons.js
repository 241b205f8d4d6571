import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { CALL_KINDS } from '@porchlight/core/calls';
import { isActive } from '@porchlight/core/permissions';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import { Across } from '../../components/Layout';
import { useActiveCall, useOpenCall } from '../../hooks/useCalls';
import { useMe, useMember } from '../../hooks/useFamily';
import { t } from '../../i18n';
import InviteePicker from './InviteePicker';
import { KIND_ICONS } from './callDisplay';

function ChannelCallButtons({ channel }) {
  const openCall = useOpenCall();
  const memberId = useMe().id;
  const activeCall = useActiveCall(channel.id);
  const [pickerKind, setPickerKind] = useState(null);
  const otherMemberIds = channel.memberIds.filter((id) => id !== memberId);
  if (otherMemberIds.length === 0) return null;

  function requestCall(kind, inviteeIds) {
    setPickerKind(null);
    openCall({ channelId: channel.id, kind, inviteeIds });
  }

  function selectKind(kind) {
    if (activeCall) openCall({ callId: activeCall.id, kind });
    else if (otherMemberIds.length === 1) requestCall(kind, otherMemberIds);
    else setPickerKind(kind);
  }

  return (
    <Across gap={0}>
      {CALL_KINDS.map((kind) => (
        <IconButton
          key={kind}
          size={34}
          icon={KIND_ICONS[kind]}
          label={t(`call.kind.${kind}`)}
          onPress={() => selectKind(kind)}
        />
      ))}
      {pickerKind && (
        <InviteePicker
          title={t('call.picker.title')}
          candidateIds={otherMemberIds}
          occupiedCount={1}
          submit={{ title: t(`call.start.${pickerKind}`), icon: KIND_ICONS[pickerKind] }}
          onSubmit={(inviteeIds) => requestCall(pickerKind, inviteeIds)}
          onClose={() => setPickerKind(null)}
        />
      )}
    </Across>
  );
}

function MemberCallButtons({ memberId }) {
  const openCall = useOpenCall();
  const isSelf = useMe().id === memberId;
  const member = useMember(memberId);
  if (isSelf || !isActive(member)) return null;

  return (
    <Across wrap style={styles.row}>
      {CALL_KINDS.map((kind) => (
        <Button
          key={kind}
          look="outline"
          icon={KIND_ICONS[kind]}
          title={t(`call.kind.${kind}`)}
          style={styles.button}
          onPress={() => openCall({ memberId, kind })}
        />
      ))}
    </Across>
  );
}

/** Voice and video call buttons: icons for the header of `channel`, or a full-width row for the profile of `memberId`. */
export default function CallButtons({ channel, memberId }) {
  return channel ? <ChannelCallButtons channel={channel} /> : <MemberCallButtons memberId={memberId} />;
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch' },
  button: { flexGrow: 1, paddingHorizontal: 12 },
});
