import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import { Across } from '../../components/Layout';
import Txt from '../../components/Txt';
import { t } from '../../i18n';
import { shadows, themed } from '../../theme';

/** An opaque one-message bar that can be drawn over the canvas. `children` are its actions. */
export default function MessageBar({ icon, color = 'violet', text, onDismiss, style, children }) {
  const styles = useStyles();
  return (
    <Across gap={0} style={[styles.bar, style]}>
      <Icon name={icon} size={18} color={color} />
      <Txt role="status" size={13} weight="600" style={styles.text}>
        {text}
      </Txt>
      {children}
      {onDismiss && (
        <IconButton
          icon="close"
          fill={null}
          size={32}
          color="supporting"
          label={t('tree.dismiss')}
          onPress={onDismiss}
        />
      )}
    </Across>
  );
}

const useStyles = themed((colors) => ({
  bar: {
    paddingLeft: 12,
    paddingRight: 4,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
    boxShadow: shadows.low,
  },
  text: { flex: 1, paddingVertical: 10, paddingLeft: 8 },
}));
