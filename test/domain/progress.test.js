import { getNextStep, getProgressCount, getStage, needsBooking } from '@/domain/progress';
import { buildCampaign } from '@/test/support/buildCampaign';

test('counts steps that were ticked out of order', () => {
  expect(getProgressCount(buildCampaign({ visitedAt: 1, paybackAt: 1 }))).toBe(2);
});

test.each([
  [{}, 'reservedAt'],
  [{ reservedAt: 1 }, 'visitedAt'],
  [{ visitedAt: 1 }, 'postedAt'],
  [{ visitedAt: 1, paybackAt: 1 }, 'postedAt'],
  [{ postedAt: 1, paybackAmount: 500 }, 'paybackAt'],
  [{ postedAt: 1 }, null],
])('the step after %j is %s', (fields, expected) => {
  expect(getNextStep(buildCampaign(fields))).toBe(expected);
});

test.each([
  [{}, 'notStarted'],
  [{ reservedAt: 1 }, 'reserved'],
  [{ visitedAt: 1, paybackAt: 1 }, 'visited'],
  [{ postedAt: 1 }, 'posted'],
  [{ postedAt: 1, paybackAmount: 500 }, 'paybackPending'],
  [{ postedAt: 1, paybackAmount: 500, paybackAt: 1 }, 'paidBack'],
])('the stage of %j is %s', (fields, expected) => {
  expect(getStage(buildCampaign(fields))).toBe(expected);
});

test.each([
  [{ deadline: '2027-03-10' }, true],
  [{ deadline: '2027-03-17' }, true],
  [{ deadline: '2027-03-18' }, false],
  [{ deadline: '2027-03-09' }, false],
  [{ deadline: '2027-03-12', visitedAt: 1 }, false],
  [{ deadline: '2027-03-12', campaignType: 'delivery' }, false],
])('on 2027-03-10, whether %j needs booking is %s', (fields, expected) => {
  expect(needsBooking(buildCampaign(fields), '2027-03-10')).toBe(expected);
});
