/** The privacy policy. Sign-in and Settings both open it. */
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { RADII, SCREEN_MARGIN } from '@/constants/layout';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';

const SECTIONS = ['stored', 'device', 'crashes', 'processors', 'retention', 'rights', 'contact'];

export function PrivacyScreen() {
  const { t } = useTranslation('privacy');
  const { colors } = useTheme();
  const { operator } = useServices();
  const paddingBottom = useSafeAreaInsets().bottom + SCREEN_MARGIN;

  return (
    <Screen>
      <NavigationBar title={t('title')} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <View style={[styles.summary, { backgroundColor: colors.primaryTint }]}>
          <AppText>{t('summary')}</AppText>
        </View>
        {SECTIONS.map((section) => (
          <View key={section}>
            <SectionHeader title={t(`${section}.title`)} />
            <AppText selectable color={colors.textMuted}>
              {t(`${section}.body`, operator)}
            </AppText>
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: SCREEN_MARGIN },
  summary: { padding: 16, borderRadius: RADII.panel },
});
