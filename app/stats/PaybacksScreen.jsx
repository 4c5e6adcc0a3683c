/** "Payback to collect": posted campaigns whose payback has not arrived, oldest first. */
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { CampaignList } from '@/components/CampaignList';
import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { Touchable } from '@/components/Touchable';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { getOutstandingPaybacks } from '@/domain/savings';
import { useCampaigns } from '@/hooks/useCampaigns';
import { useFormatters } from '@/hooks/useFormatters';
import { SummaryCard } from './SummaryCard';
import { useMarkPaybackReceived } from './useMarkPaybackReceived';

export function PaybacksScreen() {
  const { t } = useTranslation();
  const { campaigns, total } = getOutstandingPaybacks(useCampaigns());
  const markReceived = useMarkPaybackReceived();
  const renderRow = ({ item }) => (
    <PaybackRow campaign={item} onReceived={() => markReceived(item)} />
  );

  return (
    <Screen>
      <NavigationBar title={t('paybacks.title')} />
      <CampaignList
        campaigns={campaigns}
        renderItem={renderRow}
        ListHeaderComponent={
          <SummaryCard label={t('paybacks.total')} amount={total} style={styles.summary} />
        }
        ListEmptyComponent={<EmptyState title={t('paybacks.empty')} />}
      />
    </Screen>
  );
}

function PaybackRow({ campaign, onReceived }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { formatDay, formatWon } = useFormatters();
  const { id, title, category, paybackAmount, postedAt } = campaign;

  return (
    <View style={[styles.row, { backgroundColor: colors.categories[category].tint }]}>
      <Touchable onPress={() => navigation.navigate('CampaignDetail', { id })} style={styles.text}>
        <AppText variant="cardTitle" numberOfLines={1}>
          {title}
        </AppText>
        <View style={styles.details}>
          <AppText variant="label" color={colors.text}>
            {formatWon(paybackAmount)}
          </AppText>
          <AppText variant="caption">{t('stats.postedOn', { day: formatDay(postedAt) })}</AppText>
        </View>
      </Touchable>
      <Chip
        label={t('paybacks.received')}
        aria-label={`${t('paybacks.received')}: ${title}`}
        variant="raised"
        onPress={onReceived}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: 12 },
  row: {
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADII.card,
  },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  text: { flex: 1, justifyContent: 'center', gap: 4 },
});
