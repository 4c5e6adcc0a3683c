import Svg, { G, Path } from 'react-native-svg';
import { GOOGLE_LOGO_COLORS } from '@/constants/colors';

/** Google's branding rules require the "G" in its four colours. */
export function GoogleLogo() {
  const { red, yellow, green, blue } = GOOGLE_LOGO_COLORS;
  return (
    <Svg width={20} height={20} viewBox="0 0 48 48" aria-hidden>
      <G fill="none" strokeWidth={9.4}>
        <Path stroke={red} d="M36.6 9.6A19.2 19.2 0 0 0 6.5 16.2" />
        <Path stroke={yellow} d="M6.5 16.2A19.2 19.2 0 0 0 6.5 31.8" />
        <Path stroke={green} d="M6.5 31.8A19.2 19.2 0 0 0 35.8 39.1" />
        <Path stroke={blue} d="M35.8 39.1A19.2 19.2 0 0 0 43.2 24.4H24" />
      </G>
    </Svg>
  );
}
