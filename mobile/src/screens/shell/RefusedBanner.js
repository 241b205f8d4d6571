import { useNavigation } from '@react-navigation/native';
import Banner from '../../components/Banner';
import { useUnsent } from '../../hooks/useOutbox';
import { t } from '../../i18n';

/** A refused item may belong to a post or chat that is gone, so this is the way to it from anywhere. */
export default function RefusedBanner() {
  const navigation = useNavigation();
  const count = useUnsent().filter(({ refusal }) => refusal).length;
  if (count === 0) return null;
  return (
    <Banner
      tone="error"
      icon="alert-circle"
      text={t('unsent.banner', { count })}
      action={{ title: t('unsent.review'), onPress: () => navigation.navigate('Unsent') }}
    />
  );
}
