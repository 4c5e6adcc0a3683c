import { screen } from '@testing-library/react-native';
import { parseInstant } from '@/test/support/buildCampaign';
import { launchApp } from '@/test/support/launchApp';
import { getCardTitles, openDetail, pressLabel, typeText } from '@/test/support/userActions';

const postedAt = parseInstant('2027-03-05T12:00');

const CAMPAIGNS = [
  { title: 'Hotel', deadline: '2027-03-25', notes: 'sea view' },
  { title: 'Nails', deadline: '2027-03-11' },
  { title: 'Serum', deadline: '2027-03-06', postedAt },
  { title: 'Cafe', deadline: '2027-03-08' },
];

async function openList(campaigns = CAMPAIGNS) {
  await launchApp({ campaigns });
  await pressLabel('List');
}

test('starts with the active and urgent campaigns by deadline', async () => {
  await openList();
  expect(getCardTitles()).toEqual(['Nails', 'Hotel']);
});

test.each([
  ['Completed 1', ['Serum']],
  ['Overdue 1', ['Cafe']],
  ['All 4', ['Cafe', 'Hotel', 'Nails', 'Serum']],
])('the chip "%s" shows %j', async (chip, expected) => {
  await openList();
  await pressLabel(chip);
  expect(getCardTitles().sort()).toEqual(expected);
});

test('narrows the list as the user searches', async () => {
  await openList();
  await typeText('Search', 'SEA');
  expect(getCardTitles()).toEqual(['Hotel']);
});

test('offers a match that the current filter hides', async () => {
  await openList();
  await typeText('Search', 'serum');
  await pressLabel('Show all (1)');
  expect(getCardTitles()).toEqual(['Serum']);
});

test('says when nothing matches the search', async () => {
  await openList();
  await typeText('Search', 'macaron');
  expect(screen.getByText('No results for “macaron”')).toBeVisible();
});

test('shows "Book now" on a store campaign with a week left and no step', async () => {
  await openList([{ deadline: '2027-03-17' }]);
  expect(screen.getByText('Book now')).toBeVisible();
});

test('shows "Payback pending" on a posted campaign that is still owed money', async () => {
  await openList([{ postedAt, paybackAmount: 5000 }]);
  expect(screen.getByText('Payback pending')).toBeVisible();
});

test('marks a campaign whose change has not synced', async () => {
  const app = await launchApp({ campaigns: [{}] });
  await app.goOffline();
  await openDetail();
  await pressLabel('Visit done');
  await pressLabel('Back');
  expect(await screen.findByLabelText(/^Pasta.*Waiting to sync$/)).toBeVisible();
});

test('ignores the late layout event of a row that a search removed', async () => {
  await openList();
  const { onLayout } = screen.getAllByTestId('list-cell')[1].props;
  await typeText('Search', 'macaron');
  expect(() => onLayout({ nativeEvent: { layout: { width: 350, height: 76 } } })).not.toThrow();
});
