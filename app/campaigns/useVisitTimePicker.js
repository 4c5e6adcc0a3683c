import { useTranslation } from 'react-i18next';
import { useDateTimePicker } from '@/components/useDateTimePicker';
import { useToday } from '@/context/TodayContext';
import { combineDayAndTime, shiftDay } from '@/domain/dates';

/** Returns `pickVisitTime(visitAt)`, which resolves to epoch milliseconds, or undefined. */
export function useVisitTimePicker() {
  const { t } = useTranslation();
  const today = useToday();
  const pickDateTime = useDateTimePicker();

  return async function pickVisitTime(visitAt) {
    const tomorrowNoon = combineDayAndTime(shiftDay(today, 1), '12:00');
    const value = visitAt === null ? tomorrowNoon : new Date(visitAt);
    const date = await pickDateTime({ title: t('form.visitPicker'), mode: 'datetime', value });
    return date?.getTime();
  };
}
