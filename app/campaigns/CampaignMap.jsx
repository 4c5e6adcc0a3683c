import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { SCREEN_MARGIN } from '@/constants/layout';
import { useIsOnline } from '@/context/NetworkContext';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';

/** False offline, and in an Android build without a Maps key. */
export function useIsMapAvailable() {
  const { map } = useServices();
  return useIsOnline() && map.StoreMap !== null;
}

/** The map, or the reason why there is none. With `onPinChange` it is interactive. */
export function CampaignMap({ category, pin, onPinChange }) {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const { StoreMap } = useServices().map;

  if (!useIsMapAvailable()) {
    return (
      <View style={[styles.notice, { backgroundColor: colors.surface }]}>
        <Icon name="map-outline" size={28} color={colors.textMuted} />
        <AppText variant="caption" style={styles.message}>
          {t(StoreMap ? 'map.offline' : 'map.unavailable')}
        </AppText>
      </View>
    );
  }
  return (
    <StoreMap
      pin={pin}
      pinColor={colors.categories[category].text}
      colorScheme={colorScheme}
      isInteractive={onPinChange !== undefined}
      onPinChange={onPinChange}
    />
  );
}

const styles = StyleSheet.create({
  notice: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: SCREEN_MARGIN,
  },
  message: { textAlign: 'center' },
});
