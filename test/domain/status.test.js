import { getDaysLeft, getStatus } from '@/domain/status';
import { buildCampaign } from '@/test/support/buildCampaign';

const TODAY = '2027-03-10';

test.each([
  [{ deadline: '2027-03-09' }, 'overdue'],
  [{ deadline: '2027-03-10' }, 'urgent'],
  [{ deadline: '2027-03-13' }, 'urgent'],
  [{ deadline: '2027-03-14' }, 'active'],
  [{ deadline: '2027-03-09', postedAt: 1 }, 'completed'],
  [{ deadline: '2027-03-09', postedAt: 1, paybackAmount: 500 }, 'overdue'],
  [{ deadline: '2027-03-09', postedAt: 1, paybackAmount: 500, paybackAt: 2 }, 'completed'],
  [{ deadline: '2027-03-11', paybackAmount: 500, paybackAt: 2 }, 'urgent'],
])('the status of %j is %s', (fields, expected) => {
  expect(getStatus(buildCampaign(fields), TODAY)).toBe(expected);
});

test.each([
  ['2027-03-10', 0],
  ['2027-04-01', 22],
  ['2026-12-31', -69],
])('a deadline of %s has %d days left', (deadline, expected) => {
  expect(getDaysLeft({ deadline }, TODAY)).toBe(expected);
});
