/**
 * The date rules that must hold in every time zone. In 2027 the clocks change on March 14 and
 * November 7 in Los Angeles, and on April 4 and September 26 in Auckland.
 */
import { getMonthWeeks } from '@/domain/calendar';
import { getLocalDay, shiftDay } from '@/domain/dates';
import { planReminders } from '@/domain/reminderPlan';
import { getMonthSavings } from '@/domain/savings';
import { getDaysLeft, getStatus } from '@/domain/status';
import { createFormatters } from '@/locales/createFormatters';
import { buildCampaign } from '@/test/support/buildCampaign';

const CLOCK_CHANGE_DAYS = ['2027-03-14', '2027-11-07', '2027-04-04', '2027-09-26'];

/** `startOfMarch` is the UTC time at which 2027-03-01 begins in the zone under test. */
// eslint-disable-next-line jest/no-export -- each zone's test file runs this suite
export function testDayCounting(startOfMarch) {
  const midnight = Date.parse(startOfMarch);

  test('the day changes at local midnight', () => {
    expect([midnight - 1, midnight].map(getLocalDay)).toEqual(['2027-02-28', '2027-03-01']);
  });

  test('a post counts in its local month', () => {
    const campaigns = [
      buildCampaign({ postedAt: midnight - 1, benefitValue: 1 }),
      buildCampaign({ postedAt: midnight, benefitValue: 20 }),
    ];
    expect(getMonthSavings(campaigns, '2027-03').total).toBe(20);
  });

  test('a deadline is shown as its own date', () => {
    expect(createFormatters('en', '2027-03-10').formatWeekday('2027-03-15')).toBe('Mon, Mar 15');
  });

  test('the grid starts March 2027 on a Monday', () => {
    expect(getMonthWeeks('2027-03')[0].slice(0, 2)).toEqual([null, '2027-03-01']);
  });

  describe.each(CLOCK_CHANGE_DAYS)('across %s', (changeDay) => {
    const campaign = buildCampaign({ deadline: shiftDay(changeDay, 2) });
    const today = shiftDay(changeDay, -2);

    test('four days are counted as four', () => {
      expect(getDaysLeft(campaign, today)).toBe(4);
    });

    test('urgency starts three days before the deadline', () => {
      const statuses = [today, shiftDay(today, 1)].map((day) => getStatus(campaign, day));
      expect(statuses).toEqual(['active', 'urgent']);
    });

    test('each reminder keeps its hour', () => {
      const reminders = planReminders([campaign], { reminderTime: '09:00', now: midnight });
      expect(reminders.map(({ time }) => time.getHours())).toEqual([9, 9, 9, 9]);
    });
  });
}
