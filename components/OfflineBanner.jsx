import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { RADII, SCREEN_MARGIN } from '@/constants/layout';
import { useIsOnline } from '@/context/NetworkContext';
import { useSession } from '@/context/SessionContext';
import { useTheme } from '@/context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function OfflineBanner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const session = useSession();
  const isOnline = useIsOnline();
  if (isOnline) return null;

  return (
    <Animated.View
      entering={FadeIn}
      role="alert"
      style={[styles.banner, { backgroundColor: colors.inverse }]}
    >
      <Icon name="cloud-offline-outline" size={18} color={colors.onInverse} />
      <AppText variant="label" color={colors.onInverse}>
        {t('offline.title')}
      </AppText>
      <AppText variant="caption" color={colors.onInverse} style={styles.message}>
        {t(session ? 'offline.message' : 'offline.signIn')}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginHorizontal: SCREEN_MARGIN,
    marginVertical: 4,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.card,
  },
  message: { flex: 1 },
});
