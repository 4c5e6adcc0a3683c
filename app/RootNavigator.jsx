/** The native stack: Sign-in without a session, otherwise the tabs and the screens above them. */
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { useTheme } from '@/context/ThemeContext';
import { SignInScreen } from './auth/SignInScreen';
import { CampaignDetailScreen } from './campaigns/detail/CampaignDetailScreen';
import { CampaignEditScreen } from './campaigns/form/CampaignEditScreen';
import { StoreMapScreen } from './campaigns/map/StoreMapScreen';
import { PrivacyScreen } from './settings/PrivacyScreen';
import { CategorySavingsScreen } from './stats/CategorySavingsScreen';
import { PaybacksScreen } from './stats/PaybacksScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

function getNavigationTheme({ colorScheme, colors }) {
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  const { primary, background, text, border } = colors;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, primary, background, text, border, card: background },
  };
}

export function RootNavigator() {
  const theme = useTheme();
  const session = useSession();
  const { splashScreen } = useServices();

  return (
    <NavigationContainer theme={getNavigationTheme(theme)} onReady={splashScreen.hideSplash}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {session ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="CampaignDetail" component={CampaignDetailScreen} />
            {/* Pushed and not modal: iOS would present a modal above the sheets and toasts. */}
            <Stack.Screen
              name="CampaignEdit"
              component={CampaignEditScreen}
              options={{ animation: 'slide_from_bottom', animationDuration: 280 }}
            />
            <Stack.Screen name="StoreMap" component={StoreMapScreen} />
            <Stack.Screen name="CategorySavings" component={CategorySavingsScreen} />
            <Stack.Screen name="Paybacks" component={PaybacksScreen} />
          </>
        ) : (
          <Stack.Screen name="SignIn" component={SignInScreen} />
        )}
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
