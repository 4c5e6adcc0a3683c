import { StyleSheet, View } from 'react-native';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { STEPS } from '@/domain/progress';
import { Badge } from './Badge';

/** The campaign's stage, with one segment per progress step. */
export function StageChip({ campaign, label, isBookingNeeded }) {
  const { colors } = useTheme();
  const color = colors.categories[campaign.category].text;

  if (isBookingNeeded) {
    return (
      <Badge
        icon="call"
        label={label}
        color={colors.brandGreen}
        backgroundColor={colors.brandYellow}
      />
    );
  }
  return (
    <Badge label={label} color={color} backgroundColor={colors.background}>
      <View style={styles.segments}>
        {STEPS.map((step) => (
          <View
            key={step}
            style={[
              styles.segment,
              { backgroundColor: color },
              campaign[step] === null && styles.unticked,
            ]}
          />
        ))}
      </View>
    </Badge>
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: 'row', gap: 2, marginLeft: 2 },
  segment: { width: 7, height: 4, borderRadius: RADII.pill },
  unticked: { opacity: 0.2 },
});
