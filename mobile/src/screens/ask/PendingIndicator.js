import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Across } from '../../components/Layout';
import { PILL, themed } from '../../theme';

const DELAYS_MS = [0, 150, 300];
const BOUNCE_HEIGHT = 5;
const BOUNCE_MS = 350;
const INFINITE_REPEAT = -1;

function Dot({ delayMs }) {
  const styles = useStyles();
  const offset = useSharedValue(0);
  useEffect(() => {
    const bounce = withTiming(-BOUNCE_HEIGHT, { duration: BOUNCE_MS });
    offset.set(withDelay(delayMs, withRepeat(bounce, INFINITE_REPEAT, true)));
  }, [delayMs, offset]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return <Animated.View style={[styles.dot, animatedStyle]} />;
}

export default function PendingIndicator({ label }) {
  const styles = useStyles();
  return (
    <Across gap={5} accessible role="progressbar" aria-label={label} style={styles.dots}>
      {DELAYS_MS.map((delayMs) => (
        <Dot key={delayMs} delayMs={delayMs} />
      ))}
    </Across>
  );
}

const useStyles = themed((colors) => ({
  dots: { height: 22, paddingTop: BOUNCE_HEIGHT },
  dot: { width: 7, height: 7, borderRadius: PILL, backgroundColor: colors.violet },
}));
