import { screen } from '@testing-library/react-native';
import { parseInstant } from '@/test/support/buildCampaign';
import { advanceTime, launchApp } from '@/test/support/launchApp';
import { pressButton, pressLabel } from '@/test/support/userActions';

const CAMPAIGNS = [
  {
    title: 'Serum',
    category: 'beauty',
    postedAt: parseInstant('2027-03-01T00:30'),
    benefitValue: 30_000,
    paybackAmount: 30_000,
    spentAmount: 30_000,
  },
  {
    title: 'Sushi',
    category: 'food',
    postedAt: parseInstant('2027-02-28T23:30'),
    benefitValue: 35_000,
    paybackAmount: 5000,
  },
  { title: 'Hotel', postedAt: parseInstant('2026-12-24T12:00'), benefitValue: 200_000 },
];

async function openStats(options) {
  await launchApp({ campaigns: CAMPAIGNS, ...options });
  await pressLabel('Stats');
}

const getTotal = () => screen.getByTestId('summary-amount');

test('counts a post at 00:30 on the 1st in the new month', async () => {
  await openStats();
  expect(getTotal()).toHaveTextContent('₩60,000');
});

test('shows the change from the previous month', async () => {
  await openStats();
  expect(screen.getByText('₩20,000 more than February')).toBeVisible();
});

test('shows the net of a month with spending', async () => {
  await openStats();
  expect(screen.getByText('₩30,000 net, after ₩30,000 spent')).toBeVisible();
});

test('shows no net for a month without spending', async () => {
  await openStats();
  await pressLabel('Previous month');
  expect(screen.queryByText(/ net, /)).toBeNull();
});

test("totals the selected month's calendar year", async () => {
  await openStats();
  expect(screen.getByTestId('year-total')).toHaveTextContent('₩100,000');
});

test('selects a month through its bar', async () => {
  await openStats();
  await pressLabel('December 2026, ₩200,000');
  expect(getTotal()).toHaveTextContent('₩200,000');
});

test('shows the empty state for a month without a post', async () => {
  await openStats();
  await pressLabel('Next month');
  expect(screen.getByText('No completed benefits this month.')).toBeVisible();
});

test('shows no total during the first download', async () => {
  await openStats({ changeServices: ({ database }) => database.stopAnswering() });
  expect(screen.queryByTestId('summary-amount')).toBeNull();
});

test("opens a category's campaigns", async () => {
  await openStats();
  await pressLabel(/^Beauty,/);
  expect(screen.getByLabelText('Serum, Posted Mar 1, ₩60,000')).toBeVisible();
});

describe('Payback to collect', () => {
  beforeEach(async () => {
    await openStats();
    await pressLabel('Payback to collect, 2 campaigns, ₩35,000');
  });

  test('lists the oldest post first', () => {
    const labels = screen.getAllByLabelText(/^Received/).map((row) => row.props.accessibilityLabel);
    expect(labels).toEqual(['Received: Sushi', 'Received: Serum']);
  });

  test('takes a payback off the total in one tap', async () => {
    await pressLabel('Received: Sushi');
    await advanceTime();
    expect(getTotal()).toHaveTextContent('₩30,000');
  });

  test('ignores the second tap of a double tap', async () => {
    await pressLabel('Received: Sushi');
    await pressLabel('Received: Serum');
    await advanceTime();
    expect(getTotal()).toHaveTextContent('₩30,000');
  });

  test('puts it back on Undo', async () => {
    await pressLabel('Received: Sushi');
    await advanceTime();
    await pressButton('Undo');
    await advanceTime();
    expect(getTotal()).toHaveTextContent('₩35,000');
  });
});
