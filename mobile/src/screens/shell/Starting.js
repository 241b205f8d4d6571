import { ActivityIndicator } from 'react-native';
import { Down } from '../../components/Layout';
import Logo from '../../components/Logo';
import { t } from '../../i18n';
import { useColors } from '../../theme';

export default function Starting() {
  const { page, violet } = useColors();
  return (
    <Down grow center gap={24} style={{ justifyContent: 'center', backgroundColor: page }}>
      <Logo size={88} />
      <ActivityIndicator color={violet} aria-label={t('common.loading')} />
    </Down>
  );
}
