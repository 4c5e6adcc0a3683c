/** Sign-in, account creation and password reset under the illustrated brand header. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { SheetSurface } from '@/components/SheetSurface';
import { TextButton } from '@/components/TextButton';
import { useTheme } from '@/context/ThemeContext';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { EmailForm } from './EmailForm';
import { SocialButtons } from './SocialButtons';

/** Keeps the password field and the submit button above the keyboard. */
const KEYBOARD_OFFSET = 160;

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrow();

  return (
    <Screen backgroundColor={colors.brandYellow} statusBarStyle="dark">
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.brand}>
          <Logo width={isNarrow ? 140 : 208} />
          <AppText variant="brand" role="heading" color={colors.brandGreen}>
            {t('app.name')}
          </AppText>
          <AppText color={colors.brandGreen} style={styles.tagline}>
            {t('app.tagline')}
          </AppText>
        </View>
        <SheetSurface style={[styles.form, { paddingBottom: insets.bottom }]}>
          <EmailForm />
          <SocialButtons />
          <TextButton
            variant="label"
            color={colors.textMuted}
            label={t('privacy:title')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </SheetSurface>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 20 },
  tagline: { textAlign: 'center' },
  form: { gap: 4, paddingHorizontal: 24, paddingTop: 24 },
});
