import { useEntitlements } from '../../hooks/useFamily';
import { t } from '../../i18n';
import LinkRow from './LinkRow';

export default function SubscriptionRow() {
  const tier = t(`tier.${useEntitlements().familyTier}`);
  return (
    <LinkRow
      routeName="Subscription"
      icon="diamond"
      color="amber"
      title={t('more.subscription')}
      detail={t('tier.fullName', { tier })}
    />
  );
}
