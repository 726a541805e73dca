import { Image } from 'react-native';

const CORNER_RATIO = 0.26;

export function Logo({ size }) {
  return (
    <Image
      aria-hidden
      source={require('../../assets/logo.png')}
      style={{ width: size, height: size, borderRadius: size * CORNER_RATIO }}
    />
  );
}
