import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { shiftMonth } from '@/domain/dates';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { AppText } from './AppText';
import { Chip } from './Chip';
import { IconButton } from './IconButton';

/** The month's name with previous and next buttons, and a "Today" button if `onReset` is given. */
export function MonthSelector({ month, onChange, onReset }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMonth, formatShortMonth } = useFormatters();
  const isNarrow = useIsNarrow();

  return (
    <View style={styles.row}>
      <AppText
        variant={isNarrow ? 'sheetTitle' : 'screenTitle'}
        role="heading"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.title}
      >
        {isNarrow || onReset ? formatShortMonth(month) : formatMonth(month)}
      </AppText>
      {onReset && (
        <Chip
          variant="today"
          label={t('home.today')}
          aria-label={t('month.backToToday')}
          onPress={onReset}
        />
      )}
      <IconButton
        icon="chevron-back"
        label={t('month.previous')}
        backgroundColor={colors.surface}
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      <IconButton
        icon="chevron-forward"
        label={t('month.next')}
        backgroundColor={colors.surface}
        onPress={() => onChange(shiftMonth(month, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingVertical: 8 },
  title: { flex: 1 },
});
