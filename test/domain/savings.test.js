import {
  getChartEndMonth,
  getMonthSavings,
  getOutstandingPaybacks,
  getTwelveMonthTotals,
} from '@/domain/savings';
import { buildCampaign, parseInstant } from '@/test/support/buildCampaign';

const buildPosted = (day, fields) =>
  buildCampaign({ postedAt: parseInstant(`${day}T12:00`), benefitValue: 1000, ...fields });

test('leaves out a campaign that has not been posted', () => {
  const campaign = buildCampaign({ deadline: '2027-03-05', benefitValue: 1000 });
  expect(getMonthSavings([campaign], '2027-03').total).toBe(0);
});

test('orders the categories by total', () => {
  const campaigns = [
    buildPosted('2027-03-05', { category: 'beauty' }),
    buildPosted('2027-03-05', { category: 'food', paybackAmount: 1 }),
  ];
  expect(getMonthSavings(campaigns, '2027-03').categories).toMatchObject([
    { category: 'food', total: 1001 },
    { category: 'beauty', total: 1000 },
  ]);
});

test('counts a refunded purchase once in the net', () => {
  const campaign = buildPosted('2027-03-05', { paybackAmount: 1000, spentAmount: 1000 });
  expect(getMonthSavings([campaign], '2027-03')).toMatchObject({ total: 2000, net: 1000 });
});

test('totals exactly twelve months', () => {
  const days = ['2026-03-31', '2026-04-01', '2027-03-31', '2027-03-01', '2027-04-01'];
  const totals = getTwelveMonthTotals(
    days.map((day) => buildPosted(day)),
    '2027-03',
  );
  expect(totals.map(({ total }) => total)).toEqual([1000, ...Array(10).fill(0), 2000]);
});

test.each([
  ['2027-03', '2027-03'],
  ['2026-04', '2027-03'],
  ['2026-03', '2026-03'],
  ['2027-04', '2028-03'],
])('in 2027-03, the chart for %s ends at %s', (selectedMonth, expected) => {
  expect(getChartEndMonth(selectedMonth, '2027-03')).toBe(expected);
});

test('a payback is outstanding only between the post and its receipt', () => {
  const campaigns = [
    buildCampaign({ paybackAmount: 1 }),
    buildPosted('2027-03-05', { paybackAmount: 20 }),
    buildPosted('2027-03-05', { paybackAmount: 300, paybackAt: 1 }),
  ];
  expect(getOutstandingPaybacks(campaigns).total).toBe(20);
});
