/** Turns the demo descriptions into campaign fields, dated relative to today. */
import { combineDayAndTime, getLocalDay, shiftDay } from '@/domain/dates';
import { STEPS } from '@/domain/progress';
import { CURRENT_CAMPAIGNS } from './currentCampaigns';
import { POSTED_CAMPAIGNS } from './postedCampaigns';

const LANGUAGES = ['ko', 'en'];

export function createDemoCampaigns(
  language,
  descriptions = [...CURRENT_CAMPAIGNS, ...POSTED_CAMPAIGNS],
) {
  const today = getLocalDay(Date.now());
  const getInstant = (dayCount, time) =>
    combineDayAndTime(shiftDay(today, dayCount), time).getTime();

  return descriptions.map(({ dueIn, visit, steps = [], ...fields }, index) => {
    const campaign = {
      id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
      deadline: shiftDay(today, dueIn),
      visitAt: visit ? getInstant(...visit) : null,
    };
    for (const [field, value] of Object.entries(fields)) {
      campaign[field] = Array.isArray(value) ? value[LANGUAGES.indexOf(language)] : value;
    }
    steps.forEach((dayCount, stepIndex) => {
      campaign[STEPS[stepIndex]] = Math.min(getInstant(dayCount, '10:12'), Date.now());
    });
    return campaign;
  });
}
