/** An account at the limits: 80-character titles, 9-digit amounts, and a crowded day. */
import { CATEGORIES, MAX_AMOUNT, MAX_LENGTHS } from '@/domain/campaign';

const fillTitle = (text) => text.repeat(3).slice(0, MAX_LENGTHS.title);

const LARGEST_CAMPAIGN = {
  title: [
    fillTitle('프리미엄 한우 오마카세 2인 디너 코스와 와인 페어링 체험단 '),
    fillTitle('Premium Korean beef omakase dinner for two with wine pairing '),
  ],
  platform: ['아주 긴 이름의 프리미엄 체험단 플랫폼', 'A platform with a very long name'],
  category: 'food',
  benefitValue: MAX_AMOUNT,
  paybackAmount: MAX_AMOUNT,
  spentAmount: MAX_AMOUNT,
  address: '경기도 성남시 분당구 판교역로 166, 지하 1층 101호, 102호, 103호 (백현동, 판교타워)',
  lat: 37.3953,
  lng: 127.1105,
  phone: '031-5550-0101',
  bookingPhone: '0507-5550-0103',
  dueIn: 0,
  visit: [0, '19:00'],
  steps: [-3, -2, 0],
};

export const EXTREME_CAMPAIGNS = [
  LARGEST_CAMPAIGN,
  ...CATEGORIES.map((category) => ({ ...LARGEST_CAMPAIGN, category, visit: undefined })),
  { ...LARGEST_CAMPAIGN, dueIn: -128, visit: undefined },
  // The screenshots' May has six weeks.
  ...[52, 66, 82].map((dueIn) => ({
    title: ['제주 펜션', 'Jeju cottage'],
    category: 'travel',
    dueIn,
  })),
];
