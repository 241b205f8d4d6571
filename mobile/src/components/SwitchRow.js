import { View } from 'react-native';
import { PILL, themed } from '../theme';
import Row from './Row';

/** A `Row` that is a switch from end to end. */
export default function SwitchRow({ checked, onChange, ...row }) {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, checked && styles.on]}>
      <View style={styles.knob} />
    </View>
  );
  return <Row role="switch" checked={checked} trailing={track} onPress={() => onChange(!checked)} {...row} />;
}

const useStyles = themed((colors) => ({
  track: { width: 42, height: 24, padding: 2, borderRadius: PILL, backgroundColor: colors.faint },
  on: { alignItems: 'flex-end', backgroundColor: colors.fill },
  knob: { width: 20, height: 20, borderRadius: PILL, backgroundColor: colors.onFill },
}));
