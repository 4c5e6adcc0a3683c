import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { SCREEN_MARGIN } from '@/constants/layout';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';

/** The error boundary's fallback, shown after a render error or an unreadable local store. */
export function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { splashScreen } = useServices();

  useEffect(() => {
    splashScreen.hideSplash();
  }, [splashScreen]);

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <StatusBar style="auto" />
      <EmptyState
        icon="bandage-outline"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ icon: 'refresh', label: t('actions.retry'), onPress: resetErrorBoundary }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, padding: SCREEN_MARGIN },
});
