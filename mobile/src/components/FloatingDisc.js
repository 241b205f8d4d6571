import { StyleSheet } from 'react-native';
import { PILL, shadows } from '../theme';
import Gradient from './Gradient';
import Icon from './Icon';
import Tap from './Tap';

/** A screen's main action, for `Screen`'s `floating`. */
export default function FloatingDisc({ icon = 'add', ...props }) {
  return (
    <Tap {...props}>
      <Gradient style={styles.disc}>
        <Icon name={icon} size={30} color="onFill" />
      </Gradient>
    </Tap>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 56,
    height: 56,
    borderRadius: PILL,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: shadows.high,
  },
});
