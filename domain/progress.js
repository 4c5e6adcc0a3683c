/** The four progress steps. Each is named after the campaign field that holds its timestamp. */
import { getDaysLeft, isCompleted, isPaybackOutstanding } from './status';

export const STEPS = ['reservedAt', 'visitedAt', 'postedAt', 'paybackAt'];

/** Stores ask for two or three days' notice, and the post takes time after the visit. */
const BOOKING_PROMPT_DAYS_LEFT = 7;

export function getProgressCount(campaign) {
  return STEPS.filter((step) => campaign[step] !== null).length;
}

/** The step to suggest, or null for a completed campaign. Skipped steps are not suggested. */
export function getNextStep(campaign) {
  if (isCompleted(campaign)) return null;
  if (campaign.postedAt !== null) return 'paybackAt';
  if (campaign.visitedAt !== null) return 'postedAt';
  if (campaign.reservedAt !== null) return 'visitedAt';
  return 'reservedAt';
}

export function needsBooking(campaign, today) {
  if (campaign.campaignType !== 'visit' || getProgressCount(campaign) > 0) return false;
  const daysLeft = getDaysLeft(campaign, today);
  return daysLeft >= 0 && daysLeft <= BOOKING_PROMPT_DAYS_LEFT;
}

/** The label of the stage chip, as a key under `stage` in the locales. */
export function getStage(campaign) {
  if (isPaybackOutstanding(campaign)) return 'paybackPending';
  if (campaign.postedAt !== null) return campaign.paybackAt === null ? 'posted' : 'paidBack';
  if (campaign.visitedAt !== null) return 'visited';
  if (campaign.reservedAt !== null) return 'reserved';
  return campaign.paybackAt === null ? 'notStarted' : 'paidBack';
}
