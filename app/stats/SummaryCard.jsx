import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsNarrow } from '@/hooks/useIsNarrow';

const MIN_COMPACT_AMOUNT = 1_000_000_000;

/** The aqua card with one large amount. `children` are lines below the amount. */
export function SummaryCard({ label, amount, style, children }) {
  const { colors } = useTheme();
  const { formatWon } = useFormatters();
  const isNarrow = useIsNarrow();

  return (
    <View accessible style={[styles.card, { backgroundColor: colors.summaryTint }, style]}>
      <AppText>{label}</AppText>
      <AppText
        variant={isNarrow || amount >= MIN_COMPACT_AMOUNT ? 'compactTotal' : 'total'}
        testID="summary-amount"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatWon(amount)}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 20, paddingVertical: 16, borderRadius: RADII.panel },
});
