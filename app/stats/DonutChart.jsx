/** Each category's share as an arc of a ring. The list below it gives the same figures as text. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '@/components/AppText';
import { useTheme } from '@/context/ThemeContext';

const SIZE = 164;
const THICKNESS = 24;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - THICKNESS) / 2, strokeWidth: THICKNESS };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const ARC_GAP = 3;
const MIN_ARC_LENGTH = 1;

function getArcs({ categories, total }) {
  const groups = categories.filter((group) => group.total > 0);
  const gap = groups.length > 1 ? ARC_GAP : 0;
  const arcs = [];
  let start = 0;
  for (const group of groups) {
    const span = (group.total / total) * CIRCUMFERENCE;
    arcs.push({ category: group.category, start, length: Math.max(span - gap, MIN_ARC_LENGTH) });
    start += span;
  }
  return arcs;
}

export function DonutChart({ savings }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View accessible style={styles.chart}>
      <Svg width={SIZE} height={SIZE} style={styles.ring}>
        {savings.total === 0 && <Circle {...RING} fill="none" stroke={colors.border} />}
        {getArcs(savings).map(({ category, start, length }) => (
          <Circle
            key={category}
            {...RING}
            fill="none"
            stroke={colors.categories[category].accent}
            strokeDasharray={[length, CIRCUMFERENCE - length]}
            strokeDashoffset={CIRCUMFERENCE - start}
          />
        ))}
      </Svg>
      <AppText variant="screenTitle">{savings.campaignCount}</AppText>
      <AppText variant="caption">{t('stats.donutUnit', { count: savings.campaignCount })}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: SIZE, alignItems: 'center', justifyContent: 'center', marginVertical: 8 },
  // An SVG circle starts at three o'clock.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
