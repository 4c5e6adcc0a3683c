import { useTranslation } from 'react-i18next';
import { findVisitConflict } from '@/domain/visits';
import { useCampaigns } from '@/hooks/useCampaigns';
import { useFormatters } from '@/hooks/useFormatters';

/** The warning for a visit within two hours of another one, or undefined. */
export function useVisitConflictMessage(campaign) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const conflict = findVisitConflict(useCampaigns(), campaign);
  if (!conflict) return undefined;
  return t('form.visitConflict', { title: conflict.title, time: formatTime(conflict.visitAt) });
}
