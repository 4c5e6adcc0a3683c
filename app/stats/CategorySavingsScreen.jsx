/** The campaigns behind one category's total in one month. */
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CampaignList } from '@/components/CampaignList';
import { EmptyState } from '@/components/EmptyState';
import { NavigationBar } from '@/components/NavigationBar';
import { Panel } from '@/components/Panel';
import { Screen } from '@/components/Screen';
import { getMonthSavings, sumSavings } from '@/domain/savings';
import { useCampaigns } from '@/hooks/useCampaigns';
import { useFormatters } from '@/hooks/useFormatters';
import { AmountRow } from './AmountRow';
import { CategoryTile } from './CategoryTile';
import { SummaryCard } from './SummaryCard';

export function CategorySavingsScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { formatDay, formatMonth } = useFormatters();
  const { month, category } = route.params;
  const { categories } = getMonthSavings(useCampaigns(), month);
  const campaigns = categories.find((group) => group.category === category)?.campaigns ?? [];

  const renderRow = ({ item: campaign }) => (
    <Panel>
      <AmountRow
        tile={<CategoryTile category={category} />}
        title={campaign.title}
        caption={t('stats.postedOn', { day: formatDay(campaign.postedAt) })}
        amount={sumSavings([campaign])}
        onPress={() => navigation.navigate('CampaignDetail', { id: campaign.id })}
      />
    </Panel>
  );

  return (
    <Screen>
      <NavigationBar title={t(`category.${category}`)} />
      <CampaignList
        campaigns={campaigns}
        renderItem={renderRow}
        ListHeaderComponent={
          <SummaryCard
            label={t('stats.totalIn', { month: formatMonth(month) })}
            amount={sumSavings(campaigns)}
            style={styles.summary}
          />
        }
        ListEmptyComponent={<EmptyState title={t('stats.empty')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: 12 },
});
