/** Formats dates and won. A date outside the current year always shows its year. */
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';
import { parseISO } from 'date-fns/parseISO';
import { groupThousands } from '@/domain/amount';

const FORMATS = {
  en: {
    locale: enUS,
    addCurrency: (digits) => `₩${digits}`,
    month: 'MMMM yyyy',
    shortMonth: 'MMM yyyy',
    monthName: 'MMMM',
    chartMonth: 'MMMMM',
    day: { currentYear: 'MMM d', otherYear: 'MMM d, yyyy' },
    weekday: { currentYear: 'EEE, MMM d', otherYear: 'EEE, MMM d, yyyy' },
    timeSuffix: ', HH:mm',
  },
  ko: {
    locale: ko,
    addCurrency: (digits) => `${digits}원`,
    month: 'yyyy년 M월',
    shortMonth: 'yyyy년 M월',
    monthName: 'M월',
    chartMonth: 'M',
    day: { currentYear: 'M월 d일', otherYear: 'yy년 M월 d일' },
    weekday: { currentYear: 'M월 d일 (EEE)', otherYear: 'yy년 M월 d일 (EEE)' },
    timeSuffix: ' HH:mm',
  },
};

/** Each date formatter takes a day string, a month string, a Date or epoch milliseconds. */
export function createFormatters(language, today) {
  const formats = FORMATS[language];
  const { locale } = formats;
  const currentYear = parseISO(today).getFullYear();

  const convertToDate = (value) => (typeof value === 'string' ? parseISO(value) : new Date(value));
  const formatDate = (value, pattern) => format(convertToDate(value), pattern, { locale });

  function formatWithYear(value, patterns, suffix = '') {
    const isCurrentYear = convertToDate(value).getFullYear() === currentYear;
    return formatDate(value, (isCurrentYear ? patterns.currentYear : patterns.otherYear) + suffix);
  }

  return {
    weekdayNames: [0, 1, 2, 3, 4, 5, 6].map((weekday) =>
      locale.localize.day(weekday, { width: 'abbreviated' }),
    ),
    formatWon: (amount) =>
      (amount < 0 ? '−' : '') + formats.addCurrency(groupThousands(Math.abs(amount))),
    formatMonth: (value) => formatDate(value, formats.month),
    formatShortMonth: (value) => formatDate(value, formats.shortMonth),
    formatMonthName: (value) => formatDate(value, formats.monthName),
    formatChartMonth: (value) => formatDate(value, formats.chartMonth),
    formatTime: (value) => formatDate(value, 'HH:mm'),
    formatDay: (value) => formatWithYear(value, formats.day),
    formatDayTime: (value) => formatWithYear(value, formats.day, formats.timeSuffix),
    formatWeekday: (value) => formatWithYear(value, formats.weekday),
    formatWeekdayTime: (value) => formatWithYear(value, formats.weekday, formats.timeSuffix),
  };
}
