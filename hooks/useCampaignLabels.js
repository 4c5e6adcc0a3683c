import { useTranslation } from 'react-i18next';
import { useToday } from '@/context/TodayContext';
import { getStage, needsBooking } from '@/domain/progress';
import { getDaysLeft, getStatus } from '@/domain/status';

function getDeadlineLabel(status, daysLeft, t) {
  if (status === 'completed') return t('deadline.done');
  if (daysLeft === 0) return t('deadline.today');
  return t(daysLeft > 0 ? 'deadline.left' : 'deadline.late', { count: Math.abs(daysLeft) });
}

/** A campaign's status today, with the texts of its deadline badge and its stage chip. */
export function useCampaignLabels(campaign) {
  const { t } = useTranslation();
  const today = useToday();
  const status = getStatus(campaign, today);
  const isBookingNeeded = needsBooking(campaign, today);
  const stage = isBookingNeeded ? 'bookNow' : getStage(campaign);

  return {
    status,
    isBookingNeeded,
    deadlineLabel: getDeadlineLabel(status, getDaysLeft(campaign, today), t),
    stageLabel: t(`stage.${stage}`, { context: campaign.campaignType }),
  };
}
