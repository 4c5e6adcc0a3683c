/** A campaign's status, derived from its deadline and progress and never stored. */
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { shiftDay } from './dates';

export const MAX_URGENT_DAYS_LEFT = 3;

export function getDaysLeft(campaign, today) {
  return differenceInCalendarDays(parseISO(campaign.deadline), parseISO(today));
}

export function isPaybackOutstanding({ postedAt, paybackAt, paybackAmount }) {
  return postedAt !== null && paybackAt === null && paybackAmount > 0;
}

export function isCompleted(campaign) {
  return campaign.postedAt !== null && !isPaybackOutstanding(campaign);
}

function classifyCampaign(campaign, today, lastUrgentDay) {
  if (isCompleted(campaign)) return 'completed';
  if (campaign.deadline < today) return 'overdue';
  if (campaign.deadline <= lastUrgentDay) return 'urgent';
  return 'active';
}

export function getStatus(campaign, today) {
  return classifyCampaign(campaign, today, shiftDay(today, MAX_URGENT_DAYS_LEFT));
}

export function groupByStatus(campaigns, today) {
  const lastUrgentDay = shiftDay(today, MAX_URGENT_DAYS_LEFT);
  const groups = { completed: [], overdue: [], urgent: [], active: [] };
  for (const campaign of campaigns) {
    groups[classifyCampaign(campaign, today, lastUrgentDay)].push(campaign);
  }
  return groups;
}
