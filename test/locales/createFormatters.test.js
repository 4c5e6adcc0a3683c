import { createFormatters } from '@/locales/createFormatters';

test.each([
  ['en', 'formatWon', 45_000, '₩45,000'],
  ['ko', 'formatWon', 45_000, '45,000원'],
  ['en', 'formatWon', -8000, '−₩8,000'],
  ['ko', 'formatMonth', '2027-03', '2027년 3월'],
  ['ko', 'formatWeekday', '2027-03-15', '3월 15일 (월)'],
  ['en', 'formatDay', '2026-12-31', 'Dec 31, 2026'],
  ['ko', 'formatDayTime', new Date('2028-01-02T14:05'), '28년 1월 2일 14:05'],
])('%s %s(%s) is %s in 2027', (language, formatter, value, expected) => {
  expect(createFormatters(language, '2027-03-10')[formatter](value)).toBe(expected);
});
