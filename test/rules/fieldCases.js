/** Valid and invalid values of every stored field, built from the limits in domain/. */
import { Timestamp } from 'firebase/firestore';
import { CAMPAIGN_TYPES, CATEGORIES, MAX_AMOUNT, MAX_LENGTHS } from '@/domain/campaign';
import { MAX_TEMPLATE_LENGTH } from '@/domain/settings';
import { UID } from '@/test/sync/fixtures';

/** The first valid value is the longest, which the test of a fully filled document relies on. */
function createTextCases(maxLength) {
  const longestTexts = ['가'.repeat(maxLength), '🔥'.repeat(maxLength / 2), 'a'.repeat(maxLength)];
  return {
    valid: [...longestTexts, '첫 줄\n둘째 줄'],
    invalid: [...longestTexts.map((text) => `${text}a`), 1, ['a'], null],
  };
}

function allowValue(value, { valid, invalid }) {
  return { valid: [...valid, value], invalid: invalid.filter((other) => other !== value) };
}

function denyValue(value, { valid, invalid }) {
  return { valid, invalid: [...invalid, value] };
}

function createCoordinateCases(limit) {
  return {
    valid: [37.5665, limit, -limit, null],
    invalid: [limit + 0.1, -limit - 0.1, NaN, '37.5'],
  };
}

const LONGEST_URL = 'https://blog.naver.com/'.padEnd(MAX_LENGTHS.url, '가');

const BOOLEAN = { valid: [true, false], invalid: [0, 'true', null] };
const OWNER_ID = { valid: [UID], invalid: ['user-2', null] };
const AMOUNT = { valid: [MAX_AMOUNT, 0], invalid: [MAX_AMOUNT + 1, -1, 0.5, '1000', null] };
const INSTANT = {
  valid: [1_800_000_000_000, 0],
  invalid: [-1, 0.5, '2027-03-12', Timestamp.fromMillis(1000), null],
};
const OPTIONAL_INSTANT = allowValue(null, INSTANT);
/** The valid value, the server's time, is part of every other case. */
const SYNCED_AT = { valid: [], invalid: [Timestamp.fromMillis(4_000_000_000_000), 1000, null] };
const WEB_URL = {
  valid: [LONGEST_URL, 'http://naver.me/a?b=🔥#c', null],
  invalid: [
    `${LONGEST_URL}a`,
    'javascript:alert(1)//https://naver.me',
    'intent://naver.me',
    'https://naver.me\ntel:119',
    'naver.me/a',
    'https://',
    '',
    1,
  ],
};

export const CAMPAIGN_CASES = {
  id: { valid: ['a'], invalid: ['b', null] },
  userId: OWNER_ID,
  title: denyValue('', createTextCases(MAX_LENGTHS.title)),
  platform: allowValue('', createTextCases(MAX_LENGTHS.platform)),
  notes: allowValue('', createTextCases(MAX_LENGTHS.notes)),
  storeName: allowValue('', createTextCases(MAX_LENGTHS.storeName)),
  address: allowValue(null, createTextCases(MAX_LENGTHS.address)),
  campaignType: { valid: CAMPAIGN_TYPES, invalid: ['reporter', '', null] },
  category: { valid: CATEGORIES, invalid: ['Food', ['food'], null] },
  deadline: {
    valid: ['2027-12-31', '2028-02-29', '1999-01-01'],
    invalid: ['2027-13-01', '2027-03-32', '2027-3-1', '2027-03-12T00:00', '', 20270312, null],
  },
  lat: createCoordinateCases(90),
  lng: createCoordinateCases(180),
  isLocationApproximate: BOOLEAN,
  phone: {
    valid: ['010-1234-0000', '02-555-0102', '01012340000', null],
    invalid: ['1588-0000', '0507-5550-0103', '010-1234-abcd', '010--1234-0000', '', 1012340000],
  },
  bookingPhone: {
    valid: ['0507-5550-0103', '1588-0000', '010-1234-0000', null],
    invalid: ['555-0102', '0507-5550-01034', '1588-abcd', '', 15880000],
  },
  benefitValue: AMOUNT,
  paybackAmount: AMOUNT,
  spentAmount: AMOUNT,
  campaignUrl: WEB_URL,
  postUrl: WEB_URL,
  bookingUrl: WEB_URL,
  visitAt: OPTIONAL_INSTANT,
  reservedAt: OPTIONAL_INSTANT,
  visitedAt: OPTIONAL_INSTANT,
  postedAt: OPTIONAL_INSTANT,
  paybackAt: OPTIONAL_INSTANT,
  createdAt: INSTANT,
  updatedAt: INSTANT,
  deletedAt: { valid: [null], invalid: [1000, false] },
  syncedAt: SYNCED_AT,
};

export const TOMBSTONE_CASES = { deletedAt: INSTANT, updatedAt: INSTANT, syncedAt: SYNCED_AT };

export const SETTINGS_CASES = {
  userId: OWNER_ID,
  reminderEnabled: BOOLEAN,
  reminderTime: {
    valid: ['23:59', '00:00'],
    invalid: ['24:00', '09:60', '9:00', '09:00:00', 900, null],
  },
  smsTemplate: allowValue('', createTextCases(MAX_TEMPLATE_LENGTH)),
  timezone: allowValue('America/Argentina/ComodRivadavia', createTextCases(64)),
  updatedAt: INSTANT,
  syncedAt: SYNCED_AT,
};

export const USER_CASES = {
  authSubject: OWNER_ID,
  createdAt: INSTANT,
  deleteRequestedAt: { valid: [null], invalid: [1000, false] },
};
