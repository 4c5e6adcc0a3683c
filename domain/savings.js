/** Savings: benefit plus payback, counted in the local month in which the post was published. */
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { parseISO } from 'date-fns/parseISO';
import { CATEGORIES } from './campaign';
import { getMonthRange, shiftMonth } from './dates';
import { isPaybackOutstanding } from './status';

const MONTHS_PER_YEAR = 12;

function sumField(campaigns, field) {
  return campaigns.reduce((total, campaign) => total + campaign[field], 0);
}

export function sumSavings(campaigns) {
  return sumField(campaigns, 'benefitValue') + sumField(campaigns, 'paybackAmount');
}

function comparePostTimes(first, second) {
  return first.postedAt - second.postedAt;
}

function filterPosted(campaigns, { start, end }) {
  return campaigns.filter(
    ({ postedAt }) => postedAt !== null && postedAt >= start && postedAt < end,
  );
}

/** The month's totals, and its non-empty categories from the largest total to the smallest. */
export function getMonthSavings(campaigns, month) {
  const posted = filterPosted(campaigns, getMonthRange(month)).sort(comparePostTimes);
  const categories = CATEGORIES.map((category) => {
    const categoryCampaigns = posted.filter((campaign) => campaign.category === category);
    return { category, campaigns: categoryCampaigns, total: sumSavings(categoryCampaigns) };
  })
    .filter((group) => group.campaigns.length > 0)
    .sort((first, second) => second.total - first.total);
  const total = sumSavings(posted);
  const spent = sumField(posted, 'spentAmount');

  return { total, spent, net: total - spent, campaignCount: posted.length, categories };
}

export function getYearTotal(campaigns, year) {
  return sumSavings(filterPosted(campaigns, getMonthRange(`${year}-01`, MONTHS_PER_YEAR)));
}

/**
 * The last month of the chart. The chart ends at `currentMonth` and moves in steps of twelve months
 * to include `selectedMonth`, so that tapping a bar never moves the bars.
 */
export function getChartEndMonth(selectedMonth, currentMonth) {
  const offset = differenceInCalendarMonths(parseISO(selectedMonth), parseISO(currentMonth));
  return shiftMonth(currentMonth, Math.ceil(offset / MONTHS_PER_YEAR) * MONTHS_PER_YEAR);
}

export function getTwelveMonthTotals(campaigns, lastMonth) {
  const firstMonth = shiftMonth(lastMonth, 1 - MONTHS_PER_YEAR);
  const posted = filterPosted(campaigns, getMonthRange(firstMonth, MONTHS_PER_YEAR));
  return Array.from({ length: MONTHS_PER_YEAR }, (_, index) => {
    const month = shiftMonth(firstMonth, index);
    return { month, total: sumSavings(filterPosted(posted, getMonthRange(month))) };
  });
}

/** Posted campaigns whose payback has not arrived, oldest post first, and the amount owed. */
export function getOutstandingPaybacks(campaigns) {
  const outstanding = campaigns.filter(isPaybackOutstanding).sort(comparePostTimes);
  return { campaigns: outstanding, total: sumField(outstanding, 'paybackAmount') };
}
