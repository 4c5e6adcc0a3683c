/** The device's current day, which changes at midnight and on return to the foreground. */
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { createContext, use, useEffect, useState } from 'react';
import { getLocalDay } from '@/domain/dates';
import { useServices } from './ServicesContext';

const TodayContext = createContext(null);

export function TodayProvider({ children }) {
  const { device } = useServices();
  const [today, setToday] = useState(() => getLocalDay(Date.now()));

  useEffect(() => {
    let midnightTimer;
    function refreshToday() {
      setToday(getLocalDay(Date.now()));
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(refreshToday, startOfTomorrow() - Date.now());
    }

    refreshToday();
    const unsubscribe = device.subscribeToForeground(refreshToday);
    return () => {
      unsubscribe();
      clearTimeout(midnightTimer);
    };
  }, [device]);

  return <TodayContext value={today}>{children}</TodayContext>;
}

/** Today as `YYYY-MM-DD`. */
export function useToday() {
  return use(TodayContext);
}
