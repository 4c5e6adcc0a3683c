import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useServices } from '@/context/ServicesContext';

/**
 * Hermes caches the UTC offset, so after a time zone change every Date is wrong until the app
 * reloads. This reloads it, but only while the calling screen has focus, so no open form is lost.
 */
export function useTimeZoneReload() {
  const { device } = useServices();
  const [launchTimeZone] = useState(device.getTimeZone);

  useFocusEffect(
    useCallback(() => {
      function reloadIfChanged() {
        if (device.getTimeZone() !== launchTimeZone) device.reloadApp();
      }
      reloadIfChanged();
      return device.subscribeToForeground(reloadIfChanged);
    }, [device, launchTimeZone]),
  );
}
