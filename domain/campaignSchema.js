/**
 * Validates the campaign form. Its input is the text as typed and its output is the stored value.
 * Each error message is a key under `validation` in the locales.
 */
import { z } from 'zod';
import { parseAmount } from './amount';
import { CAMPAIGN_TYPES, CATEGORIES, MAX_AMOUNT, MAX_LENGTHS } from './campaign';
import { isCallOnlyPhone, isTextablePhone, normalizePhone } from './phone';
import { isWebUrl, normalizeUrl } from './url';

const convertEmptyToNull = (text) => (text === '' ? null : text);

function createTextSchema(maxLength) {
  return z
    .string()
    .normalize('NFC')
    .trim()
    .refine((text) => text.length <= maxLength, 'tooLong');
}

export const amountSchema = z
  .string()
  .trim()
  .min(1, 'amountRequired')
  .transform(parseAmount)
  .pipe(z.number('amountInvalid').max(MAX_AMOUNT, 'amountTooLarge'));

/** The form shows 0 as an empty field's placeholder, so typing never has to replace a digit. */
const amountOrZeroSchema = z
  .string()
  .transform((text) => text.trim() || '0')
  .pipe(amountSchema);

const phoneSchema = z
  .string()
  .overwrite(normalizePhone)
  .refine((phone) => !isCallOnlyPhone(phone), { error: 'phoneCallOnly', abort: true })
  .refine((phone) => phone === '' || isTextablePhone(phone), 'phoneInvalid')
  .transform(convertEmptyToNull);

const bookingPhoneSchema = z
  .string()
  .overwrite(normalizePhone)
  .refine(
    (phone) => phone === '' || isCallOnlyPhone(phone) || isTextablePhone(phone),
    'bookingPhoneInvalid',
  )
  .transform(convertEmptyToNull);

const urlSchema = z
  .string()
  .overwrite(normalizeUrl)
  .refine((url) => url.length <= MAX_LENGTHS.url, { error: 'tooLong', abort: true })
  .refine((url) => url === '' || isWebUrl(url), 'urlInvalid')
  .transform(convertEmptyToNull);

export const campaignSchema = z.object({
  title: createTextSchema(MAX_LENGTHS.title).min(1, 'titleRequired'),
  campaignType: z.enum(CAMPAIGN_TYPES),
  category: z.enum(CATEGORIES),
  platform: createTextSchema(MAX_LENGTHS.platform),
  deadline: z.iso.date('deadlineRequired'),
  visitAt: z.int().nonnegative('dateInvalid').nullable(),
  benefitValue: amountOrZeroSchema,
  paybackAmount: amountOrZeroSchema,
  spentAmount: amountOrZeroSchema,
  storeName: createTextSchema(MAX_LENGTHS.storeName),
  phone: phoneSchema,
  bookingPhone: bookingPhoneSchema,
  address: createTextSchema(MAX_LENGTHS.address).transform(convertEmptyToNull),
  notes: createTextSchema(MAX_LENGTHS.notes),
  campaignUrl: urlSchema,
  bookingUrl: urlSchema,
  postUrl: urlSchema,
});
