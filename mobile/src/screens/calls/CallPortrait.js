import { View } from 'react-native';
import { Down } from '../../components/Layout';
import MemberAvatar from '../../components/MemberAvatar';
import Txt from '../../components/Txt';
import { nameOf, useMember } from '../../hooks/useFamily';
import { PILL, themed, tint } from '../../theme';

/** A member's large avatar and name above a `status` line. `title` replaces the name. */
export default function CallPortrait({ memberId, title, status, isSpeaking, children }) {
  const styles = useStyles();
  const member = useMember(memberId);
  return (
    <Down grow center gap={8} style={styles.portrait}>
      <View style={styles.outerRing}>
        <View style={[styles.innerRing, isSpeaking && styles.speaking]}>
          <MemberAvatar memberId={memberId} size={110} />
        </View>
      </View>
      <Txt kind="title" role="heading" size={26} center numberOfLines={2}>
        {title ?? nameOf(member)}
      </Txt>
      {Boolean(status) && (
        <Txt size={15} color="supporting" center>
          {status}
        </Txt>
      )}
      {children}
    </Down>
  );
}

const useStyles = themed((colors) => ({
  portrait: { justifyContent: 'center', paddingHorizontal: 24, overflow: 'hidden' },
  outerRing: { padding: 14, marginBottom: 8, borderRadius: PILL, backgroundColor: tint(colors.fill, 0.1) },
  innerRing: {
    padding: 10,
    borderRadius: PILL,
    borderWidth: 3,
    borderColor: 'transparent',
    backgroundColor: tint(colors.fill, 0.2),
  },
  speaking: { borderColor: colors.positive },
}));
