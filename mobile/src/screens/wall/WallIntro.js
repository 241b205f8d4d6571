import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import Gradient from '../../components/Gradient';
import Icon from '../../components/Icon';
import { Across, Down } from '../../components/Layout';
import Tap from '../../components/Tap';
import Txt from '../../components/Txt';
import Withheld from '../../components/Withheld';
import { useFamily, useMembers } from '../../hooks/useFamily';
import { t } from '../../i18n';
import { themed } from '../../theme';

function FamilyBanner() {
  const styles = useStyles();
  const navigation = useNavigation();
  const name = useFamily()?.name ?? '…';
  const size = t('member.count', { count: useMembers().length || 1 });
  return (
    <Tap label={`${name}, ${size}`} onPress={() => navigation.navigate('Members')}>
      <Gradient style={styles.banner}>
        <Icon name="people" size={26} color="onFill" />
        <Down grow gap={0}>
          <Txt kind="heading" size={16} color="onFill">
            {name}
          </Txt>
          <Txt kind="caption" color="onFill">
            {size}
          </Txt>
        </Down>
        <Icon name="chevron-forward" color="onFill" />
      </Gradient>
    </Tap>
  );
}

/** What stands above the posts. */
export default function WallIntro() {
  const styles = useStyles();
  return (
    <Down gap={16} style={styles.intro}>
      <FamilyBanner />
      <Withheld permission="post" />
      <Across>
        <View style={styles.bar} />
        <Txt kind="label">{t('wall.latest')}</Txt>
      </Across>
    </Down>
  );
}

const useStyles = themed((colors) => ({
  intro: { padding: 16, paddingBottom: 4 },
  banner: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 16, borderRadius: 20 },
  bar: { width: 4, height: 18, borderRadius: 2, backgroundColor: colors.fill },
}));
