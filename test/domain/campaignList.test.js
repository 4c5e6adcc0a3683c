import { searchCampaigns, sortByDeadline, sortForFilter } from '@/domain/campaignList';
import { buildCampaign } from '@/test/support/buildCampaign';

const BAKERY = buildCampaign({
  title: '성수 베이크하우스',
  storeName: 'Bakehouse',
  platform: '레뷰',
  notes: '사진 15장 (필수)',
});

test('sorts by deadline, then by the time of entry', () => {
  const campaigns = [
    { title: 'third', deadline: '2027-10-01', createdAt: 1 },
    { title: 'second', deadline: '2027-03-05', createdAt: 3 },
    { title: 'first', deadline: '2027-03-05', createdAt: 2 },
  ];
  expect(sortByDeadline(campaigns).map(({ title }) => title)).toEqual(['first', 'second', 'third']);
});

test('sorts completed campaigns from the latest deadline', () => {
  const campaigns = [{ deadline: '2026-01-01' }, { deadline: '2027-01-01' }];
  expect(sortForFilter(campaigns, 'completed')[0].deadline).toBe('2027-01-01');
});

test.each([
  '성수베이크',
  '베이크 하우스',
  'BAKEHOUSE',
  '레뷰 성수',
  '(필수',
  '성수'.normalize('NFD'),
  '  ',
])('the search %j matches', (query) => {
  expect(searchCampaigns([BAKERY], query)).toEqual([BAKERY]);
});

test.each(['마카롱', '성수 마카롱', '.*', 'house레뷰'])('the search %j does not match', (query) => {
  expect(searchCampaigns([BAKERY], query)).toEqual([]);
});
