/** Twelve months of savings as bars that select their month, and the selected year's total. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Panel } from '@/components/Panel';
import { PanelRow } from '@/components/PanelRow';
import { SectionHeader } from '@/components/SectionHeader';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/context/ThemeContext';
import { useToday } from '@/context/TodayContext';
import { getMonthOfDay, getYearOfMonth } from '@/domain/dates';
import { getChartEndMonth, getTwelveMonthTotals, getYearTotal } from '@/domain/savings';
import { useCampaigns } from '@/hooks/useCampaigns';
import { useFormatters } from '@/hooks/useFormatters';

const MAX_BAR_HEIGHT = 96;

export function MonthlyChart({ selectedMonth, onSelectMonth }) {
  const { t } = useTranslation();
  const { formatWon, formatMonthName } = useFormatters();
  const campaigns = useCampaigns();
  const currentMonth = getMonthOfDay(useToday());
  const year = getYearOfMonth(selectedMonth);
  const totals = getTwelveMonthTotals(campaigns, getChartEndMonth(selectedMonth, currentMonth));
  const maxTotal = Math.max(...totals.map(({ total }) => total));
  const selectedTotal = totals.find(({ month }) => month === selectedMonth).total;
  const yearTotal = getYearTotal(campaigns, year);
  if (maxTotal === 0 && yearTotal === 0) return null;

  return (
    <View>
      <SectionHeader title={t('stats.byMonth')}>
        <AppText variant="label">
          {formatMonthName(selectedMonth)} · {formatWon(selectedTotal)}
        </AppText>
      </SectionHeader>
      <Panel>
        <View style={styles.bars}>
          {totals.map(({ month, total }) => (
            <MonthBar
              key={month}
              month={month}
              total={total}
              height={total > 0 ? (total / maxTotal) * MAX_BAR_HEIGHT : 0}
              isSelected={month === selectedMonth}
              onPress={() => onSelectMonth(month)}
            />
          ))}
        </View>
        <PanelRow icon="ribbon-outline" label={t('stats.yearTotal', { year })}>
          <AppText variant="cardTitle" testID="year-total">
            {formatWon(yearTotal)}
          </AppText>
        </PanelRow>
      </Panel>
    </View>
  );
}

function MonthBar({ month, total, height, isSelected, onPress }) {
  const { colors } = useTheme();
  const { formatMonth, formatChartMonth, formatWon } = useFormatters();
  const backgroundColor = isSelected ? colors.primary : colors.chartBar;

  return (
    <Touchable
      aria-label={`${formatMonth(month)}, ${formatWon(total)}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.column}
    >
      <View style={[styles.bar, { height, backgroundColor }]} />
      <AppText variant="chip" color={isSelected ? colors.primary : colors.textMuted}>
        {formatChartMonth(month)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', paddingVertical: 12 },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 4 },
  bar: { width: '68%', minHeight: 4, borderRadius: 6 },
});
