import Icon from '../../components/Icon';
import { Across, Down } from '../../components/Layout';
import Pill from '../../components/Pill';
import Tap from '../../components/Tap';
import Txt from '../../components/Txt';
import { t } from '../../i18n';
import { themed, tint } from '../../theme';

export const formatOfferPrice = ({ price, period }) => t('paywall.price', { price, context: period });

export default function OfferCard({ offer, isSelected, isCurrent, onSelect }) {
  const styles = useStyles();
  const tierName = t(`tier.${offer.tierId}`);
  const price = formatOfferPrice(offer);
  const trialText = offer.trialDays > 0 && t('paywall.trial', { count: offer.trialDays });
  const currentText = isCurrent && t('paywall.current');
  return (
    <Tap
      role="radio"
      checked={isSelected}
      label={[tierName, price, trialText, currentText].filter(Boolean).join(', ')}
      onPress={onSelect}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        color={isSelected ? 'violet' : 'faint'}
      />
      <Down grow gap={4}>
        <Across wrap style={styles.titleRow}>
          <Txt kind="row" weight="700">
            {tierName}
          </Txt>
          <Txt kind="heading" size={16} style={styles.price}>
            {price}
          </Txt>
        </Across>
        {trialText && <Pill icon="gift" color="positive" text={trialText} style={styles.badge} />}
        {currentText && <Pill icon="checkmark" text={currentText} style={styles.badge} />}
      </Down>
    </Tap>
  );
}

const useStyles = themed((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 16,
    borderRadius: 16,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
  },
  selected: { borderColor: colors.violet, backgroundColor: tint(colors.fill) },
  titleRow: { justifyContent: 'space-between', rowGap: 0 },
  price: { flexShrink: 1 },
  badge: { alignSelf: 'flex-start' },
}));
