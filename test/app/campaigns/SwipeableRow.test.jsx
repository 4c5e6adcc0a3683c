import { screen } from '@testing-library/react-native';
import { advanceTime, launchApp, simulateEvent } from '@/test/support/launchApp';
import {
  deleteFirstRow,
  getCardTitles,
  pressElement,
  pressLabel,
} from '@/test/support/userActions';

// The real component measures native views, so this one keeps only its open state.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => ({
  __esModule: true,
  default: require('@/test/fakes/FakeSwipeable').FakeSwipeable,
}));

const CAMPAIGNS = [
  { title: 'Nails', deadline: '2027-03-11' },
  { title: 'Hotel', deadline: '2027-03-25' },
  { title: 'Cafe', deadline: '2027-03-08' },
];

const getOpenRows = () => screen.getAllByTestId('swipeable').filter((row) => row.props.isOpen);

async function swipeFirstRow() {
  await launchApp({ campaigns: CAMPAIGNS });
  await pressLabel('List');
  await simulateEvent(screen.getAllByTestId('swipeable')[0].props.onSwipe);
  expect(getOpenRows()).toHaveLength(1);
}

test('leaves no row open after a swipe-delete', async () => {
  await swipeFirstRow();
  await deleteFirstRow();
  await advanceTime();
  expect(getCardTitles()).toEqual(['Hotel']);
  expect(getOpenRows()).toHaveLength(0);
});

test('keeps the campaign and closes the row when the delete is cancelled', async () => {
  await swipeFirstRow();
  await pressElement(screen.getAllByTestId('swipe-delete', { includeHiddenElements: true })[0]);
  await pressLabel('Cancel');
  await advanceTime();
  expect(getCardTitles()).toEqual(['Nails', 'Hotel']);
  expect(getOpenRows()).toHaveLength(0);
});

test('closes an open row that the list recycles for another campaign', async () => {
  await swipeFirstRow();
  await pressLabel('Overdue 1');
  expect(getCardTitles()).toEqual(['Cafe']);
  expect(getOpenRows()).toHaveLength(0);
});
