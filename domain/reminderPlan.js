/**
 * Plans one notification per day. No code runs when a notification fires, so each day's counts are
 * computed in advance.
 */
import { max } from 'date-fns/max';
import { combineDayAndTime, getLocalDay, shiftDay } from './dates';
import { isCompleted, MAX_URGENT_DAYS_LEFT } from './status';

/** iOS keeps 64 pending notifications and drops the rest without an error. */
const MAX_REMINDER_COUNT = 60;
/** iOS rejects a notification whose time passes before the request reaches the system. */
const MIN_LEAD_TIME_MS = 5000;

function countOpenDeadlines(campaigns, today) {
  const dueCounts = new Map();
  for (const campaign of campaigns) {
    if (campaign.deadline >= today && !isCompleted(campaign)) {
      dueCounts.set(campaign.deadline, (dueCounts.get(campaign.deadline) ?? 0) + 1);
    }
  }
  return dueCounts;
}

function countUrgentCampaigns(dueCounts) {
  const urgentCounts = new Map();
  for (const [deadline, dueCount] of dueCounts) {
    for (let daysLeft = 0; daysLeft <= MAX_URGENT_DAYS_LEFT; daysLeft += 1) {
      const day = shiftDay(deadline, -daysLeft);
      urgentCounts.set(day, (urgentCounts.get(day) ?? 0) + dueCount);
    }
  }
  return urgentCounts;
}

/**
 * `{ time, dueCount, urgentCount }` for the next 60 days on which a campaign is urgent. Today is
 * left out once its time has passed, unless `isTodayPending`: Android can deliver an hour late,
 * and a reschedule in that hour must not lose the reminder.
 */
export function planReminders(campaigns, { reminderTime, now, isTodayPending }) {
  const today = getLocalDay(now);
  const earliestTime = now + MIN_LEAD_TIME_MS;
  const includesToday = isTodayPending || combineDayAndTime(today, reminderTime) > now;
  const firstDay = includesToday ? today : shiftDay(today, 1);
  const dueCounts = countOpenDeadlines(campaigns, today);
  const urgentCounts = countUrgentCampaigns(dueCounts);

  return [...urgentCounts.keys()]
    .filter((day) => day >= firstDay)
    .sort()
    .slice(0, MAX_REMINDER_COUNT)
    .map((day) => ({
      time: max([combineDayAndTime(day, reminderTime), earliestTime]),
      dueCount: dueCounts.get(day) ?? 0,
      urgentCount: urgentCounts.get(day),
    }));
}
