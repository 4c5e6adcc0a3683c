/** The "Continue with" buttons of the providers that this platform offers. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import { GoogleLogo } from './GoogleLogo';
import { useAuthRequest } from './useAuthRequest';

const PROVIDER_BUTTONS = {
  'apple.com': { labelKey: 'auth.apple', variant: 'apple', icon: 'logo-apple' },
  'google.com': { labelKey: 'auth.google', variant: 'outline', logo: <GoogleLogo /> },
};

export function SocialButtons() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { auth, socialSignIn } = useServices();
  const lineStyle = [styles.line, { backgroundColor: colors.border }];

  const request = useAuthRequest(async (providerId) => {
    const credentials = await socialSignIn.requestCredentials(providerId);
    if (credentials) await auth.signIn(credentials);
  });

  return (
    <View style={styles.container}>
      <View style={styles.divider}>
        <View style={lineStyle} />
        <AppText variant="caption">{t('auth.or')}</AppText>
        <View style={lineStyle} />
      </View>
      {socialSignIn.providerIds.map((providerId) => {
        const { labelKey, ...buttonProps } = PROVIDER_BUTTONS[providerId];
        return (
          <Button
            key={providerId}
            label={t(labelKey)}
            isBusy={request.isPending && request.variables === providerId}
            disabled={request.isPending}
            onPress={() => request.mutate(providerId)}
            {...buttonProps}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 12 },
  divider: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  line: { flex: 1, height: 1 },
});
