import { t } from '../i18n';
import { themed } from '../theme';
import Button from './Button';
import { Across, Down } from './Layout';
import ProgressBar from './ProgressBar';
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
        <ProgressBar label={label} percent={percent} />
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
}));
