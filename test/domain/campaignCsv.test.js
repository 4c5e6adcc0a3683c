import { parse } from 'papaparse';
import { CAMPAIGN_DEFAULTS } from '@/domain/campaign';
import { buildCampaignCsv } from '@/domain/campaignCsv';
import { createI18n } from '@/locales/createI18n';
import { buildCampaign, parseInstant } from '@/test/support/buildCampaign';

const { t } = createI18n('ko');

const buildCsv = (fields) => buildCampaignCsv([buildCampaign(fields)], { today: '2027-03-10', t });
const exportRow = (fields) => parse(buildCsv(fields), { header: true }).data[0];

test('starts with the UTF-8 byte order mark', () => {
  expect([...Buffer.from(buildCsv()).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test('has a column for every campaign field', () => {
  const expectedHeaders = Object.keys(CAMPAIGN_DEFAULTS).map((field) => t(`csv.${field}`));
  expect(Object.keys(exportRow())).toEqual(expect.arrayContaining(expectedHeaders));
});

test("writes labels in the user's language, plain numbers and local times", () => {
  const postedAt = parseInstant('2027-03-01T00:30');
  expect(exportRow({ category: 'food', benefitValue: 45_000, postedAt })).toMatchObject({
    상태: '완료',
    카테고리: '맛집',
    '제공 혜택': '45000',
    '포스팅 완료': '2027-03-01 00:30:00',
    '페이백 받음': '',
  });
});

test('keeps commas, quotes and line breaks inside their cell', () => {
  const notes = '사진 15장, "필수"\n영상 🔥';
  expect(exportRow({ notes })['메모']).toBe(notes);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '- 사진\n- 영상'])('the cell %j stays text', (notes) => {
  expect(exportRow({ notes })['메모']).toBe(`'${notes}`);
});
