import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/components/Chip';
import { SCREEN_MARGIN } from '@/constants/layout';
import { FILTERS } from '@/domain/campaignList';
import { useIsNarrow } from '@/hooks/useIsNarrow';

export function FilterChips({ groups, selectedFilter, onSelect }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();

  /** An empty group shows no count, which would be a false 0 during the first download. */
  function getLabel(filter) {
    const name = t(`filter.${filter}`);
    return groups[filter].length > 0 ? `${name} ${groups[filter].length}` : name;
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {FILTERS.map((filter) => (
        <Chip
          key={filter}
          label={isNarrow ? t(`filter.${filter}`) : getLabel(filter)}
          aria-label={getLabel(filter)}
          variant={filter === selectedFilter ? 'selected' : 'neutral'}
          aria-selected={filter === selectedFilter}
          onPress={() => onSelect(filter)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 6, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
});
