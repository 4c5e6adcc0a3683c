import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { PanelRow } from '@/components/PanelRow';
import { useIsOnline } from '@/context/NetworkContext';
import { useTheme } from '@/context/ThemeContext';
import { useLocateCampaign, useLookupStatus } from '@/hooks/useLocateCampaign';

function getCaptionKey(lookupStatus, isOnline) {
  if (!isOnline) return 'location.searchOffline';
  if (lookupStatus === 'error') return 'location.failed';
  return lookupStatus === 'success' ? 'location.checkAddress' : 'location.searchAgain';
}

/**
 * Says why an address has no pin, and offers to look it up again. The lookup waits for a tap,
 * because an automatic write would win over another device's offline edit.
 */
export function MissingPinNote({ campaign }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const locateCampaign = useLocateCampaign();
  const lookupStatus = useLookupStatus(campaign);
  const isSearching = lookupStatus === 'pending';

  return (
    <View style={[styles.note, { backgroundColor: colors.surface }]}>
      <PanelRow
        icon="location-outline"
        color={isSearching ? colors.textMuted : colors.warning}
        label={t(isSearching ? 'location.searching' : 'location.notFound')}
        caption={!isSearching && t(getCaptionKey(lookupStatus, isOnline))}
      >
        {isOnline && (
          <Chip
            label={t('actions.retry')}
            variant="raised"
            isBusy={isSearching}
            onPress={() => locateCampaign(campaign)}
          />
        )}
      </PanelRow>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: 16, paddingVertical: 4 },
});
