/** The four bottom tabs. */
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/Icon';
import { useTheme } from '@/context/ThemeContext';
import { useOpenHomeOnReminderTap } from '@/hooks/useOpenHomeOnReminderTap';
import { useTimeZoneReload } from '@/hooks/useTimeZoneReload';
import { HomeScreen } from './calendar/HomeScreen';
import { ListScreen } from './campaigns/list/ListScreen';
import { SettingsScreen } from './settings/SettingsScreen';
import { StatsScreen } from './stats/StatsScreen';

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 60;

const TABS = [
  { name: 'Home', component: HomeScreen, icon: 'calendar', labelKey: 'tabs.calendar' },
  { name: 'List', component: ListScreen, icon: 'list', labelKey: 'tabs.list' },
  { name: 'Stats', component: StatsScreen, icon: 'pie-chart', labelKey: 'tabs.stats' },
  { name: 'Settings', component: SettingsScreen, icon: 'settings', labelKey: 'tabs.settings' },
];

export function TabNavigator() {
  const { t } = useTranslation();
  const { colors, textStyles } = useTheme();
  const insets = useSafeAreaInsets();
  const { color, ...labelStyle } = textStyles.chip;
  useOpenHomeOnReminderTap();
  useTimeZoneReload();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelPosition: 'below-icon',
        // The default label weight would make Android fall back to the system font.
        tabBarLabelStyle: { ...labelStyle, fontWeight: 'normal' },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ name, component, icon, labelKey }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(labelKey),
            tabBarAccessibilityLabel: t(labelKey),
            tabBarIcon: (tab) => (
              <Icon name={tab.focused ? icon : `${icon}-outline`} size={24} color={tab.color} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
