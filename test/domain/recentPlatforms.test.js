import { getRecentPlatforms, suggestPlatforms } from '@/domain/recentPlatforms';

test('lists each platform once, the most recently used first', () => {
  const campaigns = ['레뷰', '미블', '', '레뷰'].map((platform, createdAt) => ({
    platform,
    createdAt,
  }));
  expect(getRecentPlatforms(campaigns)).toEqual(['레뷰', '미블']);
});

test('suggests the platforms that contain the typed text', () => {
  expect(suggestPlatforms(['레뷰', '미블', '리뷰노트'], '뷰')).toEqual(['레뷰', '리뷰노트']);
});
