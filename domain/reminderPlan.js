/**
 * Plans one notification per day. No code runs when a notification fires, so each day's counts are
 * computed in advance.
 */
import { combineDayAndTime, getLocalDay, shiftDay } from './dates';
import { isCompleted, MAX_URGENT_DAYS_LEFT } from './status';

/** iOS keeps 64 pending notifications and drops the rest without an error. */
const MAX_REMINDER_COUNT = 60;
/** iOS rejects a notification whose time passes before the request reaches the system. */
const MIN_LEAD_TIME_MS = 3000;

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

/** `{ time, dueCount, urgentCount }` for the next 60 days on which a campaign is urgent. */
export function planReminders(campaigns, reminderTime, now) {
  const dueCounts = countOpenDeadlines(campaigns, getLocalDay(now));
  const urgentCounts = countUrgentCampaigns(dueCounts);

  const reminders = [];
  for (const day of [...urgentCounts.keys()].sort()) {
    const time = combineDayAndTime(day, reminderTime);
    if (time - now < MIN_LEAD_TIME_MS) continue;
    reminders.push({ time, dueCount: dueCounts.get(day) ?? 0, urgentCount: urgentCounts.get(day) });
    if (reminders.length === MAX_REMINDER_COUNT) break;
  }
  return reminders;
}
