/** The demo account's posted campaigns, in the notation of currentCampaigns.js. */
import { REVIEW_NOTE, REVU } from './platforms';

const AWAITING_PAYBACK = [
  {
    title: ['비타민C 세럼', 'Vitamin C serum'],
    campaignType: 'delivery',
    category: 'beauty',
    platform: REVU,
    dueIn: 7,
    steps: [-10, -8, 0],
    benefitValue: 28_000,
    paybackAmount: 28_000,
    spentAmount: 28_000,
    postUrl: 'https://blog.example.com/serum',
  },
  {
    title: ['원목 도마', 'Oak cutting board'],
    campaignType: 'delivery',
    category: 'living',
    platform: REVIEW_NOTE,
    dueIn: 16,
    steps: [-9, -7, -2],
    benefitValue: 36_000,
    paybackAmount: 10_000,
  },
];

const COMPLETED_KINDS = [
  { title: ['망원 브런치', 'Mangwon Brunch'], category: 'food', benefitValue: 42_000 },
  { title: ['가평 글램핑', 'Gapyeong glamping'], category: 'travel', benefitValue: 90_000 },
  { title: ['을지로 초밥', 'Euljiro Sushi'], category: 'food', benefitValue: 88_000 },
  { title: ['라온헤어 클리닉', 'Raon Hair treatment'], category: 'beauty', benefitValue: 120_000 },
  { title: ['그림책 전집', 'Picture book set'], category: 'kids', benefitValue: 54_000 },
  { title: ['서촌 디저트', 'Seochon Desserts'], category: 'food', benefitValue: 25_000 },
  { title: ['무선 이어폰', 'Wireless earbuds'], category: 'digital', benefitValue: 79_000 },
];

/** About a year of posts, more frequent towards today. */
const COMPLETED = Array.from({ length: 42 }, (_, index) => {
  const postedIn = -Math.round(index * 3 + index ** 2 / 8);
  return {
    ...COMPLETED_KINDS[index % COMPLETED_KINDS.length],
    platform: REVU,
    dueIn: postedIn + 1,
    steps: [postedIn - 8, postedIn - 3, postedIn],
  };
});

export const POSTED_CAMPAIGNS = [...AWAITING_PAYBACK, ...COMPLETED];
