/** The keys, types and limits of every kind of document, as its owner writes it. */
import { inspect } from 'node:util';
import { createCampaignFields, createSettingsFields, USER_FIELDS } from '@/test/sync/fixtures';
import { CAMPAIGN_CASES, SETTINGS_CASES, TOMBSTONE_CASES, USER_CASES } from './fieldCases';
import {
  addSyncedAt,
  CAMPAIGN_PATH,
  SETTINGS_PATH,
  setUpRulesEnvironment,
  USER_PATH,
} from './setUpRulesEnvironment';

const { canOwnerWrite } = setUpRulesEnvironment('demo-rules-fields');

/** Returns a `[fieldName, label, value]` row for each value under `validity` in `cases`. */
function listValues(cases, validity) {
  return Object.entries(cases).flatMap(([name, values]) =>
    values[validity].map((value) => [name, inspect(value, { maxStringLength: 24 }), value]),
  );
}

describe.each([
  ['a campaign', CAMPAIGN_PATH, addSyncedAt(createCampaignFields()), CAMPAIGN_CASES],
  ['a tombstone', CAMPAIGN_PATH, addSyncedAt({ deletedAt: 1, updatedAt: 1 }), TOMBSTONE_CASES],
  ['the settings', SETTINGS_PATH, addSyncedAt(createSettingsFields()), SETTINGS_CASES],
  ['the user document', USER_PATH, USER_FIELDS, USER_CASES],
])('%s', (_, path, data, cases) => {
  test('has cases for every field', () => {
    expect(Object.keys(cases).sort()).toEqual(Object.keys(data).sort());
  });

  test.each(listValues(cases, 'valid'))('accepts %s %s', async (name, _label, value) => {
    expect(await canOwnerWrite(path, { ...data, [name]: value })).toBe(true);
  });

  test.each(listValues(cases, 'invalid'))('rejects %s %s', async (name, _label, value) => {
    expect(await canOwnerWrite(path, { ...data, [name]: value })).toBe(false);
  });

  test.each(Object.keys(data))('requires %s', async (name) => {
    const { [name]: omittedValue, ...otherFields } = data;
    expect(await canOwnerWrite(path, otherFields)).toBe(false);
  });

  test.each([{ role: 'admin' }, { plan: 'premium' }, { pendingSync: false }])(
    'rejects the unlisted field %j',
    async (field) => {
      expect(await canOwnerWrite(path, { ...data, ...field })).toBe(false);
    },
  );
});
