import { findDuplicate } from '@/domain/duplicates';
import { buildCampaign } from '@/test/support/buildCampaign';

const STORED = buildCampaign({
  title: '달빛 제과',
  deadline: '2027-03-21',
  campaignUrl: 'https://www.revu.net/campaign/12',
});
const EMPTY_FORM = { id: 'new', title: '', deadline: '', campaignUrl: '' };

test.each([
  { title: '달빛제과', deadline: '2027-03-21' },
  { campaignUrl: 'https://www.revu.net/campaign/12' },
  { campaignUrl: 'm.revu.net/campaign/12/' },
])('%j is a duplicate', (fields) => {
  expect(findDuplicate([STORED], { ...EMPTY_FORM, ...fields })).toBe(STORED);
});

test.each([
  {},
  { title: '달빛 제과', deadline: '2027-04-21' },
  { campaignUrl: 'https://www.revu.net/campaign/1' },
])('%j is not a duplicate', (fields) => {
  expect(findDuplicate([STORED], { ...EMPTY_FORM, ...fields })).toBeUndefined();
});

test('a campaign is not a duplicate of itself', () => {
  expect(findDuplicate([STORED], STORED)).toBeUndefined();
});
