import { ActivityIndicator } from 'react-native';
import MemberAvatar from '../../components/MemberAvatar';
import Row from '../../components/Row';
import useStartChat from '../../hooks/useStartChat';
import useTask from '../../hooks/useTask';
import { openDirectChannel } from '../../store/channels';

/** A relative's row, which opens the direct chat with them. */
export default function ContactRow({ member, detail }) {
  const startChat = useStartChat();
  const open = useTask(() => startChat(openDirectChannel(member.id)));
  return (
    <Row
      title={member.displayName}
      detail={detail}
      leading={<MemberAvatar memberId={member.id} size={54} />}
      trailing={open.busy ? <ActivityIndicator aria-hidden /> : undefined}
      disabled={open.busy}
      onPress={open.run}
    />
  );
}
