import { getLocalDay, shiftDay } from '@/domain/dates';
import { planReminders } from '@/domain/reminderPlan';
import { buildCampaign, parseInstant } from '@/test/support/buildCampaign';

/** Each reminder as `[day, dueCount, urgentCount]`. */
function planDays(deadlines, now = '2027-03-10T08:00') {
  const campaigns = deadlines.map((deadline) => buildCampaign({ deadline }));
  return planReminders(campaigns, { reminderTime: '09:00', now: parseInstant(now) }).map(
    (reminder) => [getLocalDay(reminder.time), reminder.dueCount, reminder.urgentCount],
  );
}

test("gives each day that day's own counts", () => {
  expect(planDays(['2027-03-10', '2027-03-12', '2027-03-12'])).toEqual([
    ['2027-03-10', 1, 3],
    ['2027-03-11', 0, 2],
    ['2027-03-12', 2, 2],
  ]);
});

test('skips the empty days before a deadline three months away', () => {
  expect(planDays(['2027-06-10']).map(([day]) => day)).toEqual([
    '2027-06-07',
    '2027-06-08',
    '2027-06-09',
    '2027-06-10',
  ]);
});

test("skips today once today's time has passed", () => {
  expect(planDays(['2027-03-11'], '2027-03-10T09:00')).toEqual([['2027-03-11', 1, 1]]);
});

test('ignores an overdue campaign', () => {
  expect(planDays(['2027-03-09'])).toEqual([]);
});

test('ignores a completed campaign', () => {
  const campaign = buildCampaign({ deadline: '2027-03-11', postedAt: 1 });
  expect(
    planReminders([campaign], { reminderTime: '09:00', now: parseInstant('2027-03-10T08:00') }),
  ).toEqual([]);
});

test('stops at 60 reminders, the last of which still counts the deadlines after it', () => {
  const deadlines = Array.from({ length: 100 }, (_, index) => shiftDay('2027-03-10', 99 - index));
  const plan = planDays(deadlines, '2027-03-10T10:00');
  expect(plan).toHaveLength(60);
  expect(plan.at(-1)).toEqual(['2027-05-09', 1, 4]);
});
