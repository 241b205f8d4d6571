import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import Header from '../../components/Header';
import Logo from '../../components/Logo';
import MemberAvatar from '../../components/MemberAvatar';
import Tap from '../../components/Tap';
import Txt from '../../components/Txt';
import { useMe } from '../../hooks/useFamily';
import { t } from '../../i18n';
import { useTextScale } from '../../theme';
import AlertsButton from '../alerts/AlertsButton';
import AskPill from '../ask/AskPill';

// In a narrower window, the logo would truncate the app's name.
const LOGO_WINDOW_WIDTH_MIN = 360;

export default function WallHeader() {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const actions = (
    <>
      <AskPill />
      <AlertsButton />
      <Tap
        label={t('wall.myProfile')}
        onPress={() => navigation.navigate('Profile')}
        style={{ alignItems: 'center' }}
      >
        <MemberAvatar memberId={useMe().id} size={32} />
      </Tap>
    </>
  );
  return (
    <Header back={false} actions={actions}>
      {width >= LOGO_WINDOW_WIDTH_MIN && <Logo />}
      <Txt kind="title" role="heading" size={20 / useTextScale()} numberOfLines={1} style={{ flexShrink: 1 }}>
        {t('app.name')}
      </Txt>
    </Header>
  );
}
