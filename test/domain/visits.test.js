import { findVisitConflict } from '@/domain/visits';
import { buildCampaign, parseInstant } from '@/test/support/buildCampaign';

const buildVisit = (time) => buildCampaign({ visitAt: parseInstant(`2027-03-15T${time}`) });

test.each([
  ['11:59', false],
  ['12:00', true],
  ['16:00', true],
  ['16:01', false],
])('whether a visit at %s conflicts with one at 14:00 is %s', (time, expected) => {
  expect(findVisitConflict([buildVisit('14:00')], buildVisit(time)) !== undefined).toBe(expected);
});

test('a visit does not conflict with itself', () => {
  const campaign = buildVisit('14:00');
  expect(findVisitConflict([campaign], campaign)).toBeUndefined();
});
