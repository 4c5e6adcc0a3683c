import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/context/ThemeContext';
import { useFormatters } from '@/hooks/useFormatters';

/** A link with a tile, a title and an amount. */
export function AmountRow({ tile, title, caption, amount, amountCaption, style, onPress }) {
  const { colors } = useTheme();
  const { formatWon } = useFormatters();

  return (
    <Touchable
      aria-label={[title, caption, formatWon(amount), amountCaption].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.row, style]}
    >
      {tile}
      <View style={styles.lines}>
        <View style={styles.line}>
          <AppText variant="cardTitle" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="cardTitle">{formatWon(amount)}</AppText>
        </View>
        <View style={styles.line}>
          <AppText variant="caption">{caption}</AppText>
          {amountCaption && <AppText variant="caption">{amountCaption}</AppText>}
        </View>
      </View>
      <Icon name="chevron-forward" size={16} color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
  lines: { flex: 1, marginRight: -4 },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
});
