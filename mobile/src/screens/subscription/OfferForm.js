import { useState } from 'react';
import { BILLING_PERIODS } from '@porchlight/core/subscription';
import { TIERS } from '@porchlight/core/tiers';
import Button from '../../components/Button';
import ChipGroup from '../../components/ChipGroup';
import { Down } from '../../components/Layout';
import Notice from '../../components/Notice';
import Txt from '../../components/Txt';
import { useEntitlements, useMe } from '../../hooks/useFamily';
import { useActivePlans } from '../../hooks/useSubscription';
import useThunk from '../../hooks/useThunk';
import { t } from '../../i18n';
import { purchaseOffer } from '../../store/subscription';
import BenefitList from './BenefitList';
import OfferCard, { formatOfferPrice } from './OfferCard';

function formatTerms(offer) {
  const price = formatOfferPrice(offer);
  const billingTerms =
    offer.trialDays > 0
      ? t('paywall.trialTerms', { count: offer.trialDays, price })
      : t('paywall.paidTerms', { price });
  return `${billingTerms} ${t('paywall.renewalTerms')}`;
}

/** Lets the member select and purchase one of `offers`, which must not be empty. */
export default function OfferForm({ offers, onPurchased }) {
  const { id: memberId } = useMe();
  const { ownTier } = useEntitlements();
  const ownPlans = useActivePlans().filter((plan) => plan.payerId === memberId);
  const periods = BILLING_PERIODS.filter((period) => offers.some((offer) => offer.period === period));
  const [selectedPeriod, setSelectedPeriod] = useState(periods[0]);
  const [selectedTierId, setSelectedTierId] = useState(ownTier === 'free' ? 'plus' : 'ultra');
  const purchase = useThunk(purchaseOffer, { inline: true, done: t('paywall.purchased') });

  const periodOffers = offers.filter((offer) => offer.period === selectedPeriod);
  const selectedOffer = periodOffers.find((offer) => offer.tierId === selectedTierId) ?? periodOffers[0];
  const tier = t(`tier.${selectedOffer.tierId}`);
  const isCurrent = (offer) =>
    ownPlans.some((plan) => plan.tier === offer.tierId && plan.period === offer.period);
  const isCoveredByOther = ownTier !== 'free' && ownPlans.length === 0;

  async function purchaseSelectedOffer() {
    if (await purchase.run(selectedOffer)) onPurchased();
  }

  return (
    <>
      {isCoveredByOther && <Notice tone="info" text={t('paywall.covered', { tier: t(`tier.${ownTier}`) })} />}
      <ChipGroup
        label={t('paywall.period')}
        options={periods.map((period) => ({ value: period, text: t('paywall.period', { context: period }) }))}
        value={selectedPeriod}
        onChange={setSelectedPeriod}
      />
      <Down gap={10} role="radiogroup" aria-label={t('paywall.tiers')}>
        {periodOffers.map((offer) => (
          <OfferCard
            key={offer.tierId}
            offer={offer}
            isSelected={offer === selectedOffer}
            isCurrent={isCurrent(offer)}
            onSelect={() => setSelectedTierId(offer.tierId)}
          />
        ))}
      </Down>
      <BenefitList label={t('paywall.includes', { tier })} benefits={TIERS[selectedOffer.tierId]} />
      <Notice text={purchase.error} />
      <Button
        title={
          selectedOffer.trialDays > 0 ? t('paywall.startTrial', { tier }) : t('paywall.subscribe', { tier })
        }
        disabled={isCurrent(selectedOffer)}
        busy={purchase.busy}
        onPress={purchaseSelectedOffer}
      />
      <Txt kind="caption" size={11} center>
        {formatTerms(selectedOffer)}
      </Txt>
    </>
  );
}
