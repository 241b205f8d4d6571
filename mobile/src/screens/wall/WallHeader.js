import { useNavigation } from '@react-navigation/native';
import Header from '../../components/Header';
import Logo from '../../components/Logo';
import MemberAvatar from '../../components/MemberAvatar';
import Tap from '../../components/Tap';
import Txt from '../../components/Txt';
import { useMe } from '../../hooks/useFamily';
import { t } from '../../i18n';
import { useTextScale } from '../../theme';
import AlertsButton from '../alerts/AlertsButton';

export default function WallHeader() {
  const navigation = useNavigation();
  const actions = (
    <>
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
      <Logo />
      <Txt kind="title" role="heading" size={20 / useTextScale()} numberOfLines={1} style={{ flexShrink: 1 }}>
        {t('app.name')}
      </Txt>
    </Header>
  );
}
