import { Image } from 'expo-image';

export default function Logo({ size = 40 }) {
  return (
    <Image
      source={require('../../assets/logo.png')}
      alt=""
      accessibilityLabel=""
      aria-hidden
      style={{ width: size, height: size, borderRadius: size * 0.3 }}
    />
  );
}
