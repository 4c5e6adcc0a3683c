import { Image } from 'react-native';

const HEIGHT_RATIO = 3 / 4;

export function Logo({ width }) {
  return (
    <Image
      aria-hidden
      source={require('@/assets/logo.png')}
      style={{ width, height: width * HEIGHT_RATIO }}
    />
  );
}
