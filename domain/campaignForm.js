/** Converts between a stored campaign and the values of its form. */
import { groupThousands } from './amount';
import { CAMPAIGN_DEFAULTS } from './campaign';
import { campaignSchema } from './campaignSchema';

const FORM_FIELDS = Object.keys(campaignSchema.shape);

/** A delivery hides these fields, so they are neither validated nor changed. */
export const STORE_FIELDS = [
  'visitAt',
  'storeName',
  'phone',
  'bookingPhone',
  'address',
  'bookingUrl',
];

const deliverySchema = campaignSchema.omit(
  Object.fromEntries(STORE_FIELDS.map((field) => [field, true])),
);

export function getFormSchema(campaignType) {
  return campaignType === 'delivery' ? deliverySchema : campaignSchema;
}

export function convertToFormValue(field, storedValue) {
  if (field === 'visitAt') return storedValue;
  if (!storedValue) return '';
  return typeof storedValue === 'number' ? groupThousands(storedValue) : storedValue;
}

/** The form values of `campaign`, which for a new campaign holds at most a deadline. */
export function getFormValues(campaign) {
  const fields = { ...CAMPAIGN_DEFAULTS, ...campaign };
  return Object.fromEntries(
    FORM_FIELDS.map((field) => [field, convertToFormValue(field, fields[field])]),
  );
}

/** Only these are saved, so a change that another device made to another field survives. */
export function getChangedFields(originalCampaign, fields) {
  return Object.fromEntries(
    Object.entries(fields).filter(([field, value]) => value !== originalCampaign[field]),
  );
}

/** The fields that a user sets, without the record's identity and sync state. */
export function getContentFields(campaign) {
  const contentFields = ['title', 'deadline', ...Object.keys(CAMPAIGN_DEFAULTS)];
  return Object.fromEntries(contentFields.map((field) => [field, campaign[field]]));
}
