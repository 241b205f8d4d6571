import Banner from '../../components/Banner';
import { useOnline } from '../../hooks/useSession';
import { t } from '../../i18n';

export default function OfflineBanner() {
  return useOnline() ? null : <Banner icon="cloud-offline" text={t('offline.banner')} />;
}
