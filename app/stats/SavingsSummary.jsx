import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { useTheme } from '@/context/ThemeContext';
import { useToday } from '@/context/TodayContext';
import { getMonthOfDay, shiftMonth } from '@/domain/dates';
import { getMonthSavings } from '@/domain/savings';
import { useCampaigns } from '@/hooks/useCampaigns';
import { useFormatters } from '@/hooks/useFormatters';
import { SummaryCard } from './SummaryCard';

function getTrend(change) {
  if (change > 0) return { icon: 'trending-up', messageKey: 'stats.more' };
  if (change < 0) return { icon: 'trending-down', messageKey: 'stats.less' };
  return { icon: 'remove', messageKey: 'stats.same' };
}

/** The month's total, its change from the month before, and the net if anything was spent. */
export function SavingsSummary({ month, savings }) {
  const { t } = useTranslation();
  const { formatWon, formatMonthName } = useFormatters();
  const isCurrentMonth = month === getMonthOfDay(useToday());
  const previousMonth = shiftMonth(month, -1);
  const previousTotal = getMonthSavings(useCampaigns(), previousMonth).total;
  const change = savings.total - previousTotal;
  const trend = getTrend(change);

  return (
    <SummaryCard
      label={
        isCurrentMonth ? t('stats.total') : t('stats.totalIn', { month: formatMonthName(month) })
      }
      amount={savings.total}
    >
      {savings.total + previousTotal > 0 && (
        <SummaryLine
          icon={trend.icon}
          text={t(trend.messageKey, {
            amount: formatWon(Math.abs(change)),
            month: formatMonthName(previousMonth),
          })}
        />
      )}
      {savings.spent > 0 && (
        <SummaryLine
          icon="card-outline"
          text={t('stats.net', { net: formatWon(savings.net), spent: formatWon(savings.spent) })}
        />
      )}
    </SummaryCard>
  );
}

function SummaryLine({ icon, text }) {
  const { colors } = useTheme();
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} />
      <AppText variant="label" color={colors.text} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 8, marginTop: 4 },
  text: { flex: 1 },
});
