import { StyleSheet } from 'react-native';
import { PAID_TIERS } from '@porchlight/core/subscription';
import { TIERS } from '@porchlight/core/tiers';
import Button from '../../components/Button';
import { useGoBack } from '../../components/Header';
import { Across } from '../../components/Layout';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import Skeleton from '../../components/Skeleton';
import Txt from '../../components/Txt';
import useRuntime from '../../hooks/useRuntime';
import { useOffers } from '../../hooks/useSubscription';
import useThunk from '../../hooks/useThunk';
import { t } from '../../i18n';
import { restorePurchase } from '../../store/subscription';
import BenefitList from './BenefitList';
import OfferForm from './OfferForm';
import TierHeading from './TierHeading';

function StoreUnavailable({ error, onRetry }) {
  const { operatorContact } = useRuntime().settings;
  return (
    <>
      <Notice tone="warning" text={error}>
        <Button small look="outline" title={t('common.tryAgain')} onPress={onRetry} />
      </Notice>
      {PAID_TIERS.map((tierId) => (
        <BenefitList
          key={tierId}
          label={t('paywall.includes', { tier: t(`tier.${tierId}`) })}
          benefits={TIERS[tierId]}
        />
      ))}
      <Txt selectable kind="caption" center>
        {t('paywall.contact', { contact: operatorContact })}
      </Txt>
    </>
  );
}

export default function Paywall({ navigation }) {
  const goBack = useGoBack();
  const { offers, error, reloadOffers } = useOffers();
  const restore = useThunk(restorePurchase, { inline: true, done: t('paywall.restored') });

  // The store can answer after the member has already left this screen.
  function closePaywall() {
    if (navigation.isFocused()) goBack();
  }

  async function restoreAndClose() {
    if (await restore.run()) closePaywall();
  }

  return (
    <Screen glow title={t('paywall.title')}>
      <TierHeading title={t('paywall.headline')} subtitle={t('paywall.subtitle')} />
      {offers && <OfferForm offers={offers} onPurchased={closePaywall} />}
      {error && <StoreUnavailable error={error} onRetry={reloadOffers} />}
      {!offers && !error && <Skeleton />}
      <Notice text={restore.error} />
      <Across wrap gap={0} style={styles.links}>
        <Button
          small
          look="quiet"
          title={t('paywall.restore')}
          busy={restore.busy}
          onPress={restoreAndClose}
        />
        <Button small look="quiet" title={t('paywall.terms')} onPress={() => navigation.navigate('Terms')} />
        <Button
          small
          look="quiet"
          title={t('settings.privacyPolicy')}
          onPress={() => navigation.navigate('PrivacyPolicy')}
        />
      </Across>
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center' },
});
