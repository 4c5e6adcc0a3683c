/** Store visits. A campaign changed to a delivery keeps its `visitAt` but has no visit. */
import { millisecondsInHour } from 'date-fns/constants';

const CONFLICT_WINDOW_MS = 2 * millisecondsInHour;

export function hasVisit(campaign) {
  return campaign.visitAt !== null && campaign.campaignType === 'visit';
}

/** Another campaign whose visit is within two hours of the visit of `campaign`, or undefined. */
export function findVisitConflict(campaigns, campaign) {
  if (!hasVisit(campaign)) return undefined;
  return campaigns.find(
    (other) =>
      other.id !== campaign.id &&
      hasVisit(other) &&
      Math.abs(other.visitAt - campaign.visitAt) <= CONFLICT_WINDOW_MS,
  );
}
