import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/context/TodayContext';
import { createFormatters } from '@/locales/createFormatters';

/** The date and won formatters of the current language. */
export function useFormatters() {
  const { language } = useTranslation().i18n;
  const today = useToday();
  return useMemo(() => createFormatters(language, today), [language, today]);
}
