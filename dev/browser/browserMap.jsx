/** A browser stand-in for react-native-maps: invented streets with a pin that a click moves. */
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { Icon } from '@/components/Icon';

const SEOUL = { lat: 37.5665, lng: 126.978 };
const POINTS_PER_DEGREE = 50_000;
const PIN_SIZE = 40;

const MAP_COLORS = {
  light: { land: '#E9EFE4', road: '#FFFFFF', park: '#CDE8C7', water: '#C4E1F2' },
  dark: { land: '#222C26', road: '#39463E', park: '#24422D', water: '#1D3544' },
};

export const browserMap = {
  StoreMap,
  providerIds: ['naver', 'kakao', 'google'],
  appId: 'postdue-preview',
};

function StoreMap({ pin, pinColor, colorScheme, onPinChange }) {
  const [initialCenter] = useState(pin ?? SEOUL);
  const center = onPinChange ? initialCenter : pin;
  const { land, road, park, water } = MAP_COLORS[colorScheme];

  function movePin({ currentTarget, clientX, clientY }) {
    const { x, y, width, height } = currentTarget.getBoundingClientRect();
    onPinChange({
      lat: center.lat - (clientY - y - height / 2) / POINTS_PER_DEGREE,
      lng: center.lng + (clientX - x - width / 2) / POINTS_PER_DEGREE,
    });
  }

  const transform = pin && [
    { translateX: (pin.lng - center.lng) * POINTS_PER_DEGREE },
    { translateY: (center.lat - pin.lat) * POINTS_PER_DEGREE - PIN_SIZE / 2 },
  ];

  return (
    <View style={[styles.map, { backgroundColor: land }]}>
      <Svg width={900} height={900} viewBox="-450 -450 900 900" style={styles.streets}>
        <Rect x={80} y={8} width={170} height={120} rx={12} fill={park} />
        <Rect x={-230} y={-240} width={110} height={90} rx={12} fill={park} />
        <Path d="M-450 300Q-100 180 450 250" stroke={water} strokeWidth={56} fill="none" />
        <G stroke={road} fill="none">
          <Path d="M-450 80L450-66M-70-450L150 450" strokeWidth={12} />
          <Path d="M-250-450L90 450M-450-90L450-190M-450 190L450 110" strokeWidth={7} />
          <Path d="M-450-60L-92-34M130-450L170-20M-180 36L-130 230" strokeWidth={5} />
        </G>
      </Svg>
      {pin && <Icon name="location" size={PIN_SIZE} color={pinColor} style={{ transform }} />}
      {onPinChange && <Pressable testID="map" onPress={movePin} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  streets: { position: 'absolute' },
});
