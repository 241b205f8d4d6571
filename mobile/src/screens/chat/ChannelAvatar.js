import { StyleSheet } from 'react-native';
import { FAMILY_CHANNEL_ID, getOtherMemberId } from '@porchlight/core/chat';
import Gradient from '../../components/Gradient';
import Icon from '../../components/Icon';
import MemberAvatar from '../../components/MemberAvatar';
import { useMe } from '../../hooks/useFamily';

function getGroupAppearance(channel) {
  if (channel.id === FAMILY_CHANNEL_ID) return { gradient: 'family', icon: 'heart' };
  return channel.householdId ? { gradient: 'sea', icon: 'home' } : { gradient: 'signature', icon: 'people' };
}

export default function ChannelAvatar({ channel, size }) {
  const myId = useMe().id;
  if (channel.type === 'direct')
    return <MemberAvatar memberId={getOtherMemberId(channel, myId)} size={size} />;
  const { gradient, icon } = getGroupAppearance(channel);
  return (
    <Gradient name={gradient} style={[styles.tile, { width: size, height: size, borderRadius: size * 0.32 }]}>
      <Icon name={icon} size={size / 2} color="onFill" />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
