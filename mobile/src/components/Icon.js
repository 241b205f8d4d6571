import Ionicons from '@expo/vector-icons/Ionicons';
import { useColors } from '../theme';

export default function Icon({ name, size = 20, color = 'body', style }) {
  return <Ionicons name={name} size={size} color={useColors()[color]} style={style} aria-hidden />;
}
