/** One month of the calendar: its grid, and the deadlines and visits that fall in it. */
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';
import { sortByDeadline } from './campaignList';
import { getLocalDay, getMonthRange, shiftMonth } from './dates';
import { hasVisit } from './visits';

const DAYS_PER_WEEK = 7;

/** Weeks from Sunday to Saturday. A cell outside `month` is null. */
export function getMonthWeeks(month) {
  const firstDate = parseISO(month);
  const days = Array.from(
    { length: getDaysInMonth(firstDate) },
    (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`,
  );
  const cells = [...Array(firstDate.getDay()).fill(null), ...days];
  while (cells.length % DAYS_PER_WEEK !== 0) cells.push(null);

  const weeks = [];
  while (cells.length > 0) weeks.push(cells.splice(0, DAYS_PER_WEEK));
  return weeks;
}

function groupByDay(campaigns, getDay) {
  const campaignsByDay = {};
  for (const campaign of campaigns) {
    const day = getDay(campaign);
    campaignsByDay[day] ??= [];
    campaignsByDay[day].push(campaign);
  }
  return campaignsByDay;
}

/** The month's deadlines in date order, and its deadlines and time-ordered visits per day. */
export function getMonthSchedule(campaigns, month) {
  const { start, end } = getMonthRange(month);
  const nextMonth = shiftMonth(month, 1);
  // One pass over all campaigns; the rest of the work is on this month's few.
  const candidates = campaigns.filter(
    ({ deadline, visitAt }) =>
      (deadline >= month && deadline < nextMonth) || (visitAt >= start && visitAt < end),
  );
  const deadlines = sortByDeadline(candidates.filter(({ deadline }) => deadline.startsWith(month)));
  const visits = candidates
    .filter((campaign) => hasVisit(campaign) && campaign.visitAt >= start && campaign.visitAt < end)
    .sort((first, second) => first.visitAt - second.visitAt);

  return {
    deadlines,
    deadlinesByDay: groupByDay(deadlines, ({ deadline }) => deadline),
    visitsByDay: groupByDay(visits, ({ visitAt }) => getLocalDay(visitAt)),
  };
}
