import { randomUUID } from 'node:crypto';
import { CAMPAIGN_DEFAULTS } from '@/domain/campaign';

/** Epoch milliseconds of a local time such as `2027-03-10T14:00`. */
export function parseInstant(localTime) {
  return new Date(localTime).getTime();
}

export function buildCampaign(fields) {
  return {
    ...CAMPAIGN_DEFAULTS,
    id: randomUUID(),
    title: 'Pasta',
    deadline: '2027-03-20',
    createdAt: parseInstant('2027-03-01T09:00'),
    ...fields,
  };
}
