import { StageChip } from '@/components/StageChip';
import { advanceTime, launchApp } from '@/test/support/launchApp';
import { openDetail, pressLabel } from '@/test/support/userActions';

// Each card renders one StageChip, so its calls show which rows rendered.
jest.mock('@/components/StageChip', () => ({ StageChip: jest.fn(() => null) }));

test('a tick renders one List row again', async () => {
  const campaigns = Array.from({ length: 5000 }, (_, index) => ({
    title: `Campaign ${index}`,
    deadline: '2027-06-01',
  }));
  await launchApp({ campaigns });
  await openDetail('Campaign 2');
  await advanceTime();
  StageChip.mockClear();

  await pressLabel('Visit done');
  await advanceTime();
  await pressLabel('Back');

  const renderedTitles = StageChip.mock.calls.map(([{ campaign }]) => campaign.title);
  expect(new Set(renderedTitles)).toEqual(new Set(['Campaign 2']));
});
