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
      <View style={styles.text}>
        <AppText variant="cardTitle" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption">{caption}</AppText>
      </View>
      <View style={styles.amount}>
        <AppText variant="cardTitle">{formatWon(amount)}</AppText>
        {amountCaption && <AppText variant="caption">{amountCaption}</AppText>}
      </View>
      <Icon name="chevron-forward" size={16} color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
  text: { flex: 1 },
  amount: { alignItems: 'flex-end', marginRight: -4 },
});
