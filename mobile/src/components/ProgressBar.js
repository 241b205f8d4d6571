import { View } from 'react-native';
import { themed } from '../theme';
import Gradient from './Gradient';

export default function ProgressBar({ label, percent }) {
  const styles = useStyles();
  return (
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
  );
}

const useStyles = themed((colors) => ({
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.outline },
  bar: { height: '100%' },
}));
