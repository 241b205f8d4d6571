import { View } from 'react-native';
import { PILL, themed } from '../theme';
import Icon from './Icon';
import Tap from './Tap';
import Txt from './Txt';

/** A pill to press. Given `checked`, it is one of several choices. */
export default function Chip({ text, label = text, icon, checked, ...props }) {
  const styles = useStyles();
  const color = checked ? 'onFill' : 'body';
  return (
    <Tap
      label={label}
      role={checked === undefined ? 'button' : 'radio'}
      checked={checked}
      style={styles.target}
      {...props}
    >
      <View style={[styles.chip, checked && styles.checked]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <Txt size={13} weight="600" color={color} style={styles.text}>
          {text}
        </Txt>
      </View>
    </Tap>
  );
}

const useStyles = themed((colors) => ({
  target: { maxWidth: '100%', paddingVertical: 3 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: PILL,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
  },
  checked: { backgroundColor: colors.fill, borderColor: colors.fill },
  text: { flexShrink: 1 },
}));
