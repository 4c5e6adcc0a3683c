/**
 * Calendar days are `YYYY-MM-DD` strings and months are `YYYY-MM` strings. They belong to no time
 * zone and sort as text, so a list can be filtered without parsing a date.
 */
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** The day of `instant` (a Date or epoch milliseconds) in the device's time zone. */
export function getLocalDay(instant) {
  return formatISO(instant, { representation: 'date' });
}

export function getMonthOfDay(day) {
  return day.slice(0, 'YYYY-MM'.length);
}

export function getYearOfMonth(month) {
  return month.slice(0, 'YYYY'.length);
}

export function shiftDay(day, dayCount) {
  return getLocalDay(addDays(parseISO(day), dayCount));
}

export function shiftMonth(month, monthCount) {
  return getMonthOfDay(getLocalDay(addMonths(parseISO(month), monthCount)));
}

/** The Date at which the device's clock shows `time` (`HH:mm`) on `day`. */
export function combineDayAndTime(day, time) {
  return parseISO(`${day}T${time}`);
}

/** `monthCount` local months from `firstMonth`, in epoch milliseconds. `end` is exclusive. */
export function getMonthRange(firstMonth, monthCount = 1) {
  const start = parseISO(firstMonth);
  return { start: start.getTime(), end: addMonths(start, monthCount).getTime() };
}
