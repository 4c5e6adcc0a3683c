/** A value that the form accepts and the rules refuse would never leave the device. */
import * as fc from 'fast-check';
import { CAMPAIGN_TYPES, CATEGORIES, MAX_AMOUNT, MAX_LENGTHS } from '@/domain/campaign';
import { campaignSchema } from '@/domain/campaignSchema';
import { createDatabase } from '@/services/createDatabase';
import { createCampaignFields, UID } from '@/test/sync/fixtures';
import { setUpRulesEnvironment } from './setUpRulesEnvironment';

const { getClient } = setUpRulesEnvironment('demo-rules-schema');

/** Any Unicode text, and text that is within one code unit of `maxLength` on either side. */
function createTextArbitrary(maxLength, prefix = '') {
  const anyText = fc.string({ unit: 'binary' });
  const filler = fc.constantFrom('a', '가', '🔥', '가'.normalize('NFD'), 'a\n', '👩‍👩‍👧');
  const length = fc.integer({ min: maxLength - 1, max: maxLength + 1 });
  return fc.oneof(
    anyText.map((text) => prefix + text),
    fc
      .tuple(anyText, length, filler)
      .map(([text, ...padding]) => (prefix + text).padEnd(...padding)),
  );
}

const amountArbitrary = fc.oneof(
  fc.integer({ min: -1, max: MAX_AMOUNT + 1 }).map(String),
  fc.stringMatching(/^₩?\d{0,5}([.,]\d{1,5})?[만천]?원?$/),
);
const phoneArbitrary = fc.oneof(
  fc.constant(''),
  fc.stringMatching(/^[0-9０-９]{7,13}$/),
  fc.stringMatching(/^(\+82 ?)?(02|010|031|050\d|1[568]\d\d)[-. )]?(\d{3,4}[-. ]{0,2})?\d{4}$/),
);
const urlArbitrary = fc.oneof(
  fc.constant(''),
  fc.webUrl({ withQueryParameters: true, withFragments: true }),
  createTextArbitrary(MAX_LENGTHS.url, 'HTTPS://blog.naver.com/'),
  createTextArbitrary(MAX_LENGTHS.url, '체험단.한국/'),
);

const INPUT_ARBITRARIES = {
  title: createTextArbitrary(MAX_LENGTHS.title),
  campaignType: fc.constantFrom(...CAMPAIGN_TYPES),
  category: fc.constantFrom(...CATEGORIES),
  platform: createTextArbitrary(MAX_LENGTHS.platform),
  deadline: fc.stringMatching(/^\d{4}-[01]\d-[0-3]\d$/),
  visitAt: fc.option(fc.maxSafeInteger()),
  benefitValue: amountArbitrary,
  paybackAmount: amountArbitrary,
  spentAmount: amountArbitrary,
  storeName: createTextArbitrary(MAX_LENGTHS.storeName),
  phone: phoneArbitrary,
  bookingPhone: phoneArbitrary,
  address: createTextArbitrary(MAX_LENGTHS.address),
  notes: createTextArbitrary(MAX_LENGTHS.notes),
  campaignUrl: urlArbitrary,
  bookingUrl: urlArbitrary,
  postUrl: urlArbitrary,
};

const acceptedFormArbitrary = fc.record(
  Object.fromEntries(
    Object.entries(campaignSchema.shape).map(([name, fieldSchema]) => [
      name,
      INPUT_ARBITRARIES[name].filter((input) => fieldSchema.safeParse(input).success),
    ]),
  ),
);

test('the rules accept whatever campaignSchema accepts', async () => {
  const database = createDatabase(getClient('owner'));
  let updatedAt = 0;
  const property = fc.asyncProperty(acceptedFormArbitrary, async (form) => {
    updatedAt += 1;
    const fields = createCampaignFields({ ...campaignSchema.parse(form), updatedAt });
    await expect(database.writeDocument(UID, 'campaigns/a', fields)).resolves.toBeUndefined();
  });
  await fc.assert(property, { numRuns: 150, seed: 1, endOnFailure: true });
}, 180_000);
