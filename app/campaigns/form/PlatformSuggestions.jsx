import { useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/components/Chip';
import { getRecentPlatforms, suggestPlatforms } from '@/domain/recentPlatforms';
import { useCampaigns } from '@/hooks/useCampaigns';

/** Chips for the user's recent platforms that match what has been typed. */
export function PlatformSuggestions() {
  const { setValue } = useFormContext();
  const typedText = useWatch({ name: 'platform' });
  const campaigns = useCampaigns();
  const recentPlatforms = useMemo(() => getRecentPlatforms(campaigns), [campaigns]);

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {suggestPlatforms(recentPlatforms, typedText).map((platform) => (
        <Chip
          key={platform}
          label={platform}
          onPress={() => setValue('platform', platform, { shouldDirty: true })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: 6 },
});
