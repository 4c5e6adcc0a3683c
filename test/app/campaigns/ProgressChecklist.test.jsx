import { screen } from '@testing-library/react-native';
import { parseInstant } from '@/test/support/buildCampaign';
import { launchDetail } from '@/test/support/launchApp';
import {
  confirmPicker,
  pickValue,
  pressButton,
  pressLabel,
  typeText,
} from '@/test/support/userActions';

const postedAt = parseInstant('2027-03-01T09:00');

test('ticking a step records the current time', async () => {
  const app = await launchDetail({});
  const tickTime = Date.now();
  await pressLabel('Visit done');
  expect(await app.getServerCampaigns()).toMatchObject([{ reservedAt: null, visitedAt: tickTime }]);
});

test('ticking a step plays a haptic tick', async () => {
  const { haptics } = await launchDetail({});
  jest.spyOn(haptics, 'playTick');
  await pressLabel('Visit done');
  expect(haptics.playTick).toHaveBeenCalledTimes(1);
});

test('unticking a step clears its timestamp', async () => {
  const app = await launchDetail({ postedAt });
  await pressLabel('Post published');
  expect(await app.getServerCampaigns()).toMatchObject([{ postedAt: null }]);
});

test('Undo restores the date of an unticked step', async () => {
  const app = await launchDetail({ postedAt });
  await pressLabel('Post published');
  await pressButton('Undo');
  expect(await app.getServerCampaigns()).toMatchObject([{ postedAt }]);
});

test("correcting a post's date moves it to that month's stats", async () => {
  await launchDetail({ postedAt, benefitValue: 30_000 });
  await pickValue('Change date: Post published', new Date('2027-02-28T23:00'));
  await pressLabel('Back');
  await pressLabel('Stats');
  expect(await screen.findByLabelText('February 2027, ₩30,000')).toBeVisible();
});

describe('ticking payback', () => {
  test('asks for a missing amount and stores it', async () => {
    const app = await launchDetail({});
    await pressLabel('Payback received');
    await typeText('Payback amount', '1만원');
    await pressLabel('Save');
    expect(await app.getServerCampaigns()).toMatchObject([
      { paybackAmount: 10_000, paybackAt: expect.any(Number) },
    ]);
  });

  test('ticks nothing when the prompt is cancelled', async () => {
    const app = await launchDetail({});
    await pressLabel('Payback received');
    await pressLabel('Cancel');
    expect(await app.getServerCampaigns()).toMatchObject([{ paybackAt: null }]);
  });

  test('does not ask when the amount is known', async () => {
    const app = await launchDetail({ paybackAmount: 5000 });
    await pressLabel('Payback received');
    expect(await app.getServerCampaigns()).toMatchObject([{ paybackAt: expect.any(Number) }]);
  });
});

describe('ticking the reservation', () => {
  test('is stored without an answer to the visit time offer', async () => {
    const app = await launchDetail({});
    await pressLabel('Reservation made');
    expect(await app.getServerCampaigns()).toMatchObject([{ reservedAt: expect.any(Number) }]);
  });

  test('offers to set the visit time', async () => {
    await launchDetail({});
    await pressLabel('Reservation made');
    await pressButton('Set time');
    await confirmPicker(new Date('2027-03-15T14:00'));
    expect(await screen.findByText('Mar 15, 14:00')).toBeVisible();
  });
});

test('a delivery has its own first two steps', async () => {
  await launchDetail({ campaignType: 'delivery' });
  expect(screen.getAllByRole('checkbox').map((step) => step.props.accessibilityLabel)).toEqual([
    'Ordered',
    'Product received',
    'Post published',
    'Payback received',
  ]);
});
