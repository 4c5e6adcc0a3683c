/** List: every campaign by deadline, with search, filter chips and swipe to delete. */
import { useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AddCampaignButton } from '@/components/AddCampaignButton';
import { AppText } from '@/components/AppText';
import { CampaignList } from '@/components/CampaignList';
import { Screen } from '@/components/Screen';
import { SCREEN_MARGIN } from '@/constants/layout';
import { useToday } from '@/context/TodayContext';
import { groupByFilter, searchCampaigns, sortForFilter } from '@/domain/campaignList';
import { useCampaigns } from '@/hooks/useCampaigns';
import { FilterChips } from './FilterChips';
import { NoResults } from './NoResults';
import { SearchField } from './SearchField';
import { SwipeableRow } from './SwipeableRow';

const renderRow = ({ item }) => <SwipeableRow campaign={item} />;

/** A link from another screen, such as Home's overdue chip, resets the search and the filter. */
export function ListScreen({ route }) {
  const { filter = 'active', requestedAt } = route.params ?? {};
  return (
    <Screen>
      <FilteredList key={requestedAt} initialFilter={filter} />
      <AddCampaignButton />
    </Screen>
  );
}

function FilteredList({ initialFilter }) {
  const { t } = useTranslation();
  const today = useToday();
  const campaigns = useCampaigns();
  const listRef = useRef(null);
  const [filter, setFilter] = useState(initialFilter);
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());

  const groups = useMemo(
    () => groupByFilter(searchCampaigns(campaigns, query), today),
    [campaigns, query, today],
  );
  const rows = useMemo(() => sortForFilter(groups[filter], filter), [groups, filter]);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [filter, query]);

  return (
    <>
      <View style={styles.header}>
        <AppText variant="screenTitle" role="heading">
          {t('list.title')}
        </AppText>
        <SearchField value={searchText} onChangeText={setSearchText} />
      </View>
      <FilterChips groups={groups} selectedFilter={filter} onSelect={setFilter} />
      <CampaignList
        ref={listRef}
        campaigns={rows}
        renderItem={renderRow}
        ListEmptyComponent={
          <NoResults
            query={campaigns.length > 0 ? query : ''}
            filter={filter}
            otherCount={groups.all.length}
            onShowAll={() => setFilter('all')}
            onClearSearch={() => setSearchText('')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 12 },
});
