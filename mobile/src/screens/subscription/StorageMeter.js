import { View } from 'react-native';
import Gradient from '../../components/Gradient';
import { Down } from '../../components/Layout';
import Notice from '../../components/Notice';
import Txt from '../../components/Txt';
import { useStorageUsage } from '../../hooks/useSubscription';
import { t } from '../../i18n';
import { PILL, themed } from '../../theme';
import { formatStorageSize } from '../../utils/format';

const WARNING_PERCENT = 90;

export default function StorageMeter() {
  const styles = useStyles();
  const { usedBytes, quotaBytes } = useStorageUsage();
  const quota = formatStorageSize(quotaBytes);
  if (usedBytes === undefined) return <Txt kind="row">{t('storage.unknown', { quota })}</Txt>;

  const usedPercent = Math.min(100, Math.ceil((usedBytes / quotaBytes) * 100));
  const isNearlyFull = usedPercent >= WARNING_PERCENT;
  const barStyle = [styles.bar, { width: `${usedPercent}%` }];
  return (
    <Down gap={8}>
      <Txt kind="row">{t('storage.used', { used: formatStorageSize(usedBytes), quota })}</Txt>
      <View
        accessible
        role="progressbar"
        aria-label={t('storage.title')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={usedPercent}
        style={styles.track}
      >
        {isNearlyFull ? (
          <View style={[barStyle, styles.warningBar]} />
        ) : (
          <Gradient name="signature" style={barStyle} />
        )}
      </View>
      <Txt kind="caption">{t('storage.hint')}</Txt>
      {isNearlyFull && (
        <Notice
          tone="warning"
          text={usedBytes >= quotaBytes ? t('refusal.storageFull') : t('storage.nearlyFull')}
        />
      )}
    </Down>
  );
}

const useStyles = themed((colors) => ({
  track: { height: 10, borderRadius: PILL, overflow: 'hidden', backgroundColor: colors.outline },
  bar: { height: '100%', borderRadius: PILL },
  warningBar: { backgroundColor: colors.amber },
}));
