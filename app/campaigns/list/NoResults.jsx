import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { NoCampaignsState } from '@/components/NoCampaignsState';

/** Says why the list is empty. `otherCount` is the number of matches under the other filters. */
export function NoResults({ query, filter, otherCount, onShowAll, onClearSearch }) {
  const { t } = useTranslation();

  if (otherCount > 0) {
    return (
      <EmptyState
        icon="funnel-outline"
        title={query ? t('list.noMatchInFilter') : t(`list.emptyFilter.${filter}`)}
        action={{ label: t('list.showAll', { count: otherCount }), onPress: onShowAll }}
      />
    );
  }
  if (query) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('list.noMatch', { query })}
        message={t('list.noMatchHint')}
        action={{ label: t('list.clearSearch'), onPress: onClearSearch }}
      />
    );
  }
  return <NoCampaignsState title={t('list.emptyTitle')} message={t('list.emptyMessage')} />;
}
