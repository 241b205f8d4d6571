import { Linking, Platform, StyleSheet } from 'react-native';
import Button from '../../components/Button';
import FrostedCard from '../../components/FrostedCard';
import MemberAvatar from '../../components/MemberAvatar';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import Txt from '../../components/Txt';
import { nameOf, useEntitlements, useMe, useMember } from '../../hooks/useFamily';
import { useActivePlans } from '../../hooks/useSubscription';
import useTask from '../../hooks/useTask';
import { t } from '../../i18n';
import { formatDate } from '../../utils/format';
import BenefitList from './BenefitList';
import StorageMeter from './StorageMeter';
import TierHeading from './TierHeading';

const STORE_SUBSCRIPTIONS_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions',
});

function formatPlanTerm({ isTrial, willRenew, expiresAt }) {
  const date = formatDate(expiresAt);
  if (isTrial) return t('subscription.trialEnds', { date });
  return willRenew ? t('subscription.renews', { date }) : t('subscription.ends', { date });
}

function ActivePlanRow({ plan }) {
  const isOwn = useMe().id === plan.payerId;
  const textValues = { tier: t(`tier.${plan.tier}`), name: nameOf(useMember(plan.payerId)) };
  return (
    <Row
      leading={<MemberAvatar memberId={plan.payerId} size={34} />}
      title={isOwn ? t('subscription.ownPlan', textValues) : t('subscription.otherPlan', textValues)}
      detail={formatPlanTerm(plan)}
    />
  );
}

function ActivePlans() {
  const { id: memberId } = useMe();
  const plans = useActivePlans();
  const openStore = useTask(() => Linking.openURL(STORE_SUBSCRIPTIONS_URL));
  const isStorePayer = plans.some((plan) => plan.payerId === memberId && plan.source === 'store');
  if (plans.length === 0) return null;
  return (
    <RowGroup label={t('subscription.plans')}>
      {plans.map((plan, index) => (
        <ActivePlanRow key={index} plan={plan} />
      ))}
      {isStorePayer && Boolean(STORE_SUBSCRIPTIONS_URL) && (
        <Row icon="card" color="link" title={t('subscription.manage')} onPress={openStore.run} />
      )}
    </RowGroup>
  );
}

export default function Subscription({ navigation }) {
  const entitlements = useEntitlements();
  const tier = t(`tier.${entitlements.familyTier}`);
  return (
    <Screen title={t('subscription.title')}>
      <FrostedCard style={styles.summary}>
        <TierHeading title={t('tier.fullName', { tier })} subtitle={t('subscription.current')} />
        <StorageMeter />
        <Button title={t('subscription.seePlans')} onPress={() => navigation.navigate('Paywall')} />
      </FrostedCard>
      <BenefitList label={t('subscription.benefits')} benefits={entitlements} />
      {entitlements.ownTier !== entitlements.familyTier && (
        <Notice tone="info" text={t('subscription.otherHousehold')} />
      )}
      <ActivePlans />
      <Txt kind="caption" center>
        {t('subscription.lapse')}
      </Txt>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 16, padding: 20, borderRadius: 24 },
});
