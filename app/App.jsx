/** The root component. An entry point hands in `services`, the adapters for every SDK and device API. */
import { useFonts } from 'expo-font';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SheetHost } from '@/components/SheetHost';
import { ToastHost } from '@/components/ToastHost';
import { FONT_FILES } from '@/constants/fontFiles';
import { CampaignsProvider } from '@/context/CampaignsContext';
import { NetworkProvider } from '@/context/NetworkContext';
import { QueryProvider } from '@/context/QueryContext';
import { ServicesContext, useServices } from '@/context/ServicesContext';
import { SessionProvider } from '@/context/SessionContext';
import { ThemeProvider } from '@/context/ThemeContext';
import { TodayProvider } from '@/context/TodayContext';
import { createI18n } from '@/locales/createI18n';
import { CrashScreen } from './CrashScreen';
import { RootNavigator } from './RootNavigator';

export function App({ services }) {
  const [i18n] = useState(() => createI18n(services.device.getLanguage()));
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <I18nextProvider i18n={i18n}>
              <ThemeProvider>
                <AppContent />
              </ThemeProvider>
            </I18nextProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** A retry on the crash screen mounts all of this again, starting from the stored data. */
function AppContent() {
  const { crashReporter } = useServices();
  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onError={(error) => crashReporter.recordError(error)}
    >
      <NetworkProvider>
        <TodayProvider>
          <SessionProvider>
            <QueryProvider>
              <CampaignsProvider>
                <SheetHost>
                  <RootNavigator />
                </SheetHost>
              </CampaignsProvider>
            </QueryProvider>
          </SessionProvider>
        </TodayProvider>
      </NetworkProvider>
      <ToastHost />
    </ErrorBoundary>
  );
}
