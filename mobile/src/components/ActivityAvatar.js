import { View } from 'react-native';
import { PILL, themed } from '../theme';
import IconTile from './IconTile';
import MemberAvatar from './MemberAvatar';

const AVATAR_SIZE = 48;

/** The avatar of `actorId` with `icon` as a badge, or the icon alone when `actorId` is null. */
export default function ActivityAvatar({ actorId, icon, color }) {
  const styles = useStyles();
  if (!actorId) return <IconTile round icon={icon} color={color} size={AVATAR_SIZE} />;
  return (
    <View>
      <MemberAvatar memberId={actorId} size={AVATAR_SIZE} />
      <View style={styles.badge}>
        <IconTile round icon={icon} color={color} size={22} />
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    padding: 1,
    borderRadius: PILL,
    backgroundColor: colors.page,
  },
}));
