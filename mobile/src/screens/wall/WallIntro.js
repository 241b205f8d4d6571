import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import Chip from '../../components/Chip';
import Gradient from '../../components/Gradient';
import Icon from '../../components/Icon';
import { Across, Down } from '../../components/Layout';
import Tap from '../../components/Tap';
import Txt from '../../components/Txt';
import Withheld from '../../components/Withheld';
import { useFamily, useMembers } from '../../hooks/useFamily';
import { t } from '../../i18n';
import { themed } from '../../theme';
import FirstStepsCard from '../more/FirstStepsCard';
import SparksStrip from '../sparks/SparksStrip';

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

/** The header of the Wall's list. */
export default function WallIntro() {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <>
      <SparksStrip />
      <Down gap={12} style={styles.intro}>
        <FamilyBanner />
        <FirstStepsCard />
        <Withheld permission="post" />
        <Across wrap style={styles.section}>
          <Across>
            <View style={styles.bar} />
            <Txt kind="label">{t('wall.latest')}</Txt>
          </Across>
          <Across>
            <Chip icon="flash" text={t('sparks.title')} onPress={() => navigation.navigate('Sparks')} />
            <Chip icon="albums" text={t('albums.title')} onPress={() => navigation.navigate('Albums')} />
          </Across>
        </Across>
      </Down>
    </>
  );
}

const useStyles = themed((colors) => ({
  intro: { padding: 16, paddingBottom: 0 },
  section: { justifyContent: 'space-between' },
  banner: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 16, borderRadius: 20 },
  bar: { width: 4, height: 18, borderRadius: 2, backgroundColor: colors.fill },
}));
