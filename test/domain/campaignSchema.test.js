import { campaignSchema } from '@/domain/campaignSchema';

const parseField = (name, text) => campaignSchema.shape[name].parse(text);
const getFieldError = (name, text) =>
  campaignSchema.shape[name].safeParse(text).error?.issues[0].message;

test.each([
  ['title', '  달빛제과 ', '달빛제과'],
  ['title', '달빛'.normalize('NFD'), '달빛'],
  ['benefitValue', '30,000원', 30_000],
  ['benefitValue', '100,000,000', 100_000_000],
  ['paybackAmount', '', 0],
  ['phone', '010 1234 0000', '010-1234-0000'],
  ['phone', '+82 10-1234-0000', '010-1234-0000'],
  ['phone', '+82 (0)10 1234 0000', '010-1234-0000'],
  ['phone', '\u202d010.1234.0000\u202c', '010-1234-0000'],
  ['phone', '02)555-0102', '02-555-0102'],
  ['phone', '0325550102', '032-555-0102'],
  ['phone', ' ', null],
  ['bookingPhone', '050755500103', '0507-5550-0103'],
  ['bookingPhone', '1588 0000', '1588-0000'],
  ['address', ' ', null],
  ['postUrl', 'blog.naver.com/me/1', 'https://blog.naver.com/me/1'],
  ['postUrl', ' Https://blog.naver.com/Me ', 'https://blog.naver.com/Me'],
])('normalises %s %j to %j', (name, text, expected) => {
  expect(parseField(name, text)).toBe(expected);
});

test.each([
  ['title', '   ', 'titleRequired'],
  ['title', '가'.repeat(81), 'tooLong'],
  ['title', `${'🔥'.repeat(40)}a`, 'tooLong'],
  ['deadline', '', 'deadlineRequired'],
  ['deadline', '2027-02-30', 'deadlineRequired'],
  ['benefitValue', '-1', 'amountInvalid'],
  ['benefitValue', '100,000,001', 'amountTooLarge'],
  ['phone', '010-1234', 'phoneInvalid'],
  ['phone', '010-1234-abcd', 'phoneInvalid'],
  ['phone', '0507-5550-0103', 'phoneCallOnly'],
  ['phone', '1588-0000', 'phoneCallOnly'],
  ['bookingPhone', '1234', 'bookingPhoneInvalid'],
  ['campaignUrl', 'javascript:alert(1)', 'urlInvalid'],
  ['campaignUrl', 'ftp://example.com', 'urlInvalid'],
  ['campaignUrl', 'see the message', 'urlInvalid'],
])('rejects %s %j with %s', (name, text, expected) => {
  expect(getFieldError(name, text)).toBe(expected);
});
