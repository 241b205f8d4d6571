import { View } from 'react-native';
import { t } from '../i18n';
import { themed } from '../theme';
import Button from './Button';
import Gradient from './Gradient';
import { Across, Down } from './Layout';
import Txt from './Txt';

/** Compression progress and a cancel button for `attach`, the result of `useAttach`. Renders nothing when idle. */
export default function AttachProgress({ attach, style }) {
  const styles = useStyles();
  if (!attach.progress) return null;
  const { index, count, fraction } = attach.progress;
  const percent = Math.floor((100 * (index + fraction)) / count);
  const label = t('attach.preparing', { number: index + 1, count });
  return (
    <Across style={[styles.card, style]}>
      <Down grow gap={6}>
        <Txt size={13} weight="600">
          {label}
        </Txt>
        <View
          accessible
          role="progressbar"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <Gradient style={[styles.bar, { width: `${percent}%` }]} />
        </View>
      </Down>
      <Button
        small
        look="quiet"
        title={t('common.cancel')}
        label={t('attach.cancel')}
        onPress={attach.cancel}
      />
    </Across>
  );
}

const useStyles = themed((colors) => ({
  card: {
    paddingLeft: 14,
    paddingRight: 4,
    paddingVertical: 6,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
  },
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.outline },
  bar: { height: '100%' },
}));
