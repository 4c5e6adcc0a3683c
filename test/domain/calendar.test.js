import { getMonthSchedule, getMonthWeeks } from '@/domain/calendar';
import { buildCampaign, parseInstant } from '@/test/support/buildCampaign';

test.each([
  ['2026-02', 4],
  ['2027-03', 5],
  ['2027-05', 6],
])('%s has %d weeks', (month, expected) => {
  expect(getMonthWeeks(month)).toHaveLength(expected);
});

test('pads the last week of a leap February', () => {
  expect(getMonthWeeks('2028-02').at(-1)).toEqual([
    ...['2028-02-27', '2028-02-28', '2028-02-29'],
    ...[null, null, null, null],
  ]);
});

test("keeps only the month's own deadlines", () => {
  const deadlines = ['2027-02-28', '2027-03-01', '2027-03-31', '2027-04-01', '2026-03-15'];
  const campaigns = deadlines.map((deadline) => buildCampaign({ deadline }));
  const { deadlinesByDay } = getMonthSchedule(campaigns, '2027-03');
  expect(Object.keys(deadlinesByDay)).toEqual(['2027-03-01', '2027-03-31']);
});

test('shows a visit whose deadline is in another month', () => {
  const visitAt = parseInstant('2027-03-31T23:30');
  const campaign = buildCampaign({ deadline: '2027-04-05', visitAt });
  expect(getMonthSchedule([campaign], '2027-03').visitsByDay).toEqual({ '2027-03-31': [campaign] });
});

test('shows no visit for a delivery', () => {
  const visitAt = parseInstant('2027-03-15T12:00');
  const campaign = buildCampaign({ campaignType: 'delivery', visitAt });
  expect(getMonthSchedule([campaign], '2027-03').visitsByDay).toEqual({});
});
