import { LinearGradient } from 'expo-linear-gradient';
import { gradients } from '../theme';

const CORNER = { x: 0, y: 0 };
const ACROSS = { x: 1, y: 1 };

/** One of the theme's gradients, on the diagonal. */
export default function Gradient({ name = 'lettered', ...props }) {
  return <LinearGradient colors={gradients[name]} start={CORNER} end={ACROSS} {...props} />;
}
