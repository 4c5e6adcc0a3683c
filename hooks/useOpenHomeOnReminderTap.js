import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '@/context/ServicesContext';

/** Returns to Home, on today, when the user taps a reminder. */
export function useOpenHomeOnReminderTap() {
  const navigation = useNavigation();
  const { notifications } = useServices();

  useEffect(
    () =>
      notifications.subscribeToTaps(() =>
        navigation.popTo('Tabs', { screen: 'Home', params: { requestedAt: Date.now() } }),
      ),
    [notifications, navigation],
  );
}
