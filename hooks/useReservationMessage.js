import { useTranslation } from 'react-i18next';
import { fillTemplate } from '@/domain/reservationMessage';
import { getStoreName } from '@/domain/storeLocation';
import { useFormatters } from './useFormatters';

/** The reservation text for `campaign`. A blank `template` selects the language's default one. */
export function useReservationMessage(template, campaign) {
  const { t } = useTranslation();
  const { formatDay, formatWeekdayTime } = useFormatters();
  const date =
    campaign.visitAt === null
      ? t('template.anyDayBefore', { day: formatDay(campaign.deadline) })
      : formatWeekdayTime(campaign.visitAt);

  return fillTemplate(template.trim() || t('template.default'), {
    store: getStoreName(campaign),
    title: campaign.title,
    date,
  });
}
