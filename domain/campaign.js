/** The campaign record: its enumerations, limits and defaults. firestore.rules mirrors them. */

export const CATEGORIES = ['beauty', 'food', 'travel', 'living', 'kids', 'digital', 'other'];

export const CAMPAIGN_TYPES = ['visit', 'delivery'];

export const MAX_AMOUNT = 100_000_000;

/** In UTF-16 code units, which both `String.length` and the rules' `size()` count. */
export const MAX_LENGTHS = {
  title: 80,
  platform: 40,
  storeName: 60,
  address: 200,
  notes: 1000,
  url: 2000,
};

/** Every field that the user can set, apart from the required `title` and `deadline`. */
export const CAMPAIGN_DEFAULTS = {
  campaignType: 'visit',
  platform: '',
  category: 'other',
  notes: '',
  visitAt: null,
  storeName: '',
  address: null,
  lat: null,
  lng: null,
  isLocationApproximate: false,
  phone: null,
  bookingPhone: null,
  benefitValue: 0,
  paybackAmount: 0,
  spentAmount: 0,
  campaignUrl: null,
  postUrl: null,
  bookingUrl: null,
  reservedAt: null,
  visitedAt: null,
  postedAt: null,
  paybackAt: null,
};
