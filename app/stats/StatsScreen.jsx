/** Stats: one month's savings by category, the paybacks still owed, and twelve months' totals. */
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MonthSelector } from '@/components/MonthSelector';
import { NoCampaignsState } from '@/components/NoCampaignsState';
import { Screen } from '@/components/Screen';
import { SCREEN_MARGIN } from '@/constants/layout';
import { useToday } from '@/context/TodayContext';
import { getMonthOfDay } from '@/domain/dates';
import { getMonthSavings } from '@/domain/savings';
import { useCampaigns, useDownloadStatus } from '@/hooks/useCampaigns';
import { CategoryTotals } from './CategoryTotals';
import { DonutChart } from './DonutChart';
import { MonthlyChart } from './MonthlyChart';
import { PaybackLink } from './PaybackLink';
import { SavingsSummary } from './SavingsSummary';

export function StatsScreen() {
  const { t } = useTranslation();
  const campaigns = useCampaigns();
  const currentMonth = getMonthOfDay(useToday());
  // Totals of a partial download would be wrong, so none is shown until it has finished.
  const isDownloaded = useDownloadStatus() === 'ready';
  const scrollRef = useRef(null);
  const [selection, setSelection] = useState(null);
  const month = selection?.month ?? currentMonth;
  const savings = getMonthSavings(campaigns, month);
  const emptyState = <NoCampaignsState title={t('stats.empty')} message={t('stats.emptyHint')} />;

  /** Another month has another number of rows above the chart, which would move it. */
  function keepChartInView() {
    if (selection?.isFromChart) scrollRef.current.scrollToEnd({ animated: false });
  }

  return (
    <Screen>
      <View style={styles.header}>
        <MonthSelector
          month={month}
          onChange={(nextMonth) => setSelection({ month: nextMonth })}
          onReset={month === currentMonth ? undefined : () => setSelection(null)}
        />
      </View>
      {isDownloaded ? (
        <ScrollView
          ref={scrollRef}
          onContentSizeChange={keepChartInView}
          contentContainerStyle={styles.content}
        >
          <SavingsSummary month={month} savings={savings} />
          {savings.campaignCount === 0 ? (
            emptyState
          ) : (
            <View>
              <DonutChart savings={savings} />
              <CategoryTotals month={month} savings={savings} />
            </View>
          )}
          <PaybackLink />
          <MonthlyChart
            selectedMonth={month}
            onSelectMonth={(nextMonth) => setSelection({ month: nextMonth, isFromChart: true })}
          />
        </ScrollView>
      ) : (
        <View style={styles.content}>{emptyState}</View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN },
  content: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 24 },
});
