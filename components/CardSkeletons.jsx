import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';

const TITLE_WIDTHS = ['70%', '50%', '62%'];
const PULSE_MS = 800;

/** Pulsing outlines of campaign cards, shown during the first download. */
export function CardSkeletons() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const shapeColor = { backgroundColor: colors.border };

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('download.loading')}
      style={[styles.list, { opacity }]}
    >
      {TITLE_WIDTHS.map((width) => (
        <View key={width} style={[styles.card, { backgroundColor: colors.surface }]}>
          <View style={[styles.tile, shapeColor]} />
          <View style={styles.lines}>
            <View style={[styles.line, shapeColor, { width }]} />
            <View style={[styles.line, styles.caption, shapeColor]} />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8, marginTop: 8 },
  card: { flexDirection: 'row', gap: 12, padding: 16, borderRadius: RADII.card },
  tile: { width: 44, height: 44, borderRadius: RADII.card },
  lines: { flex: 1, justifyContent: 'center', gap: 8 },
  line: { height: 12, borderRadius: RADII.pill },
  caption: { width: '35%' },
});
