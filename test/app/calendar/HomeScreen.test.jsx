import { screen, within } from '@testing-library/react-native';
import { parseInstant } from '@/test/support/buildCampaign';
import { advanceTime, launchApp, simulateEvent } from '@/test/support/launchApp';
import { getCardTitles, getDayMarks, pressElement, pressLabel } from '@/test/support/userActions';

const selectDay = (day) => pressElement(screen.getByTestId(`day-${day}`));
const stallDownload = ({ database }) => database.stopAnswering();

test('shows a skeleton, not an empty month, during the first download', async () => {
  await launchApp({ changeServices: stallDownload });
  expect(screen.getByLabelText('Loading your campaigns')).toBeOnTheScreen();
  expect(screen.queryByText('No deadlines this month.')).toBeNull();
});

test('retries a failed first download', async () => {
  const { database } = await launchApp({ campaigns: [{}], changeServices: stallDownload });
  await simulateEvent(() => database.goOffline());
  database.goOnline();

  await pressLabel('Retry');
  await advanceTime();

  expect(getDayMarks('2027-03-20', 'deadline-dot')).toHaveLength(1);
});

test('keeps the Urgent strip while another month is shown', async () => {
  await launchApp({ campaigns: [{ deadline: '2027-03-11' }] });
  await pressLabel('Next month');
  expect(within(screen.getByTestId('urgent-strip')).getByText('Pasta')).toBeVisible();
});

test('lists all deadlines of a month in which no day is selected', async () => {
  await launchApp({
    campaigns: [
      { title: 'Later', deadline: '2027-04-20' },
      { title: 'Sooner', deadline: '2027-04-02' },
    ],
  });
  await pressLabel('Next month');
  expect(getCardTitles()).toEqual(['Sooner', 'Later']);
});

test('returns to today from another month', async () => {
  await launchApp();
  await pressLabel('Previous month');
  await pressLabel('Back to today');
  expect(screen.getByText('March 2027')).toBeVisible();
});

test('starts a new campaign on the selected day', async () => {
  await launchApp();
  await selectDay('2027-03-15');
  await pressLabel('New campaign');
  expect(screen.getByLabelText('Deadline *')).toHaveAccessibilityValue({ text: 'Mon, Mar 15' });
});

test('leads from the overdue chip to the overdue campaigns', async () => {
  await launchApp({ campaigns: [{ title: 'Late', deadline: '2027-03-01' }, { title: 'Open' }] });
  await pressLabel('1 overdue');
  expect(getCardTitles()).toEqual(['Late']);
});

test('counts the deadlines whose dots do not fit in a cell', async () => {
  await launchApp({ campaigns: Array(6).fill({ deadline: '2027-03-20' }) });
  expect(within(screen.getByTestId('day-2027-03-20')).getByText('+5')).toBeVisible();
});

test('marks a visit day with a pin and no dot', async () => {
  await launchApp({ campaigns: [{ visitAt: parseInstant('2027-03-15T14:00') }] });
  expect(getDayMarks('2027-03-15', 'visit-icon')).toHaveLength(1);
  expect(getDayMarks('2027-03-15', 'deadline-dot')).toHaveLength(0);
});

test("lists a day's visits in time order, apart from its deadlines", async () => {
  await launchApp({
    campaigns: [
      { title: 'Dinner', visitAt: parseInstant('2027-03-15T18:00') },
      { title: 'Brunch', visitAt: parseInstant('2027-03-15T10:30') },
      { title: 'Due', deadline: '2027-03-15' },
    ],
  });

  await selectDay('2027-03-15');

  const [firstVisit, secondVisit] = screen.getAllByTestId('visit-row');
  expect(firstVisit).toHaveTextContent(/10:30Brunch/);
  expect(secondVisit).toHaveTextContent(/18:00Dinner/);
  expect(getCardTitles()).toEqual(['Due']);
});

test('moves "today" at midnight while the app is open', async () => {
  await launchApp({ campaigns: [{ deadline: '2027-03-10' }] });
  await advanceTime(parseInstant('2027-03-11T00:00') - Date.now());
  expect(screen.getByLabelText('Thu, Mar 11, Today')).toBeVisible();
  expect(screen.getByLabelText('1 overdue')).toBeVisible();
});

test('uses Korean on a Korean device', async () => {
  await launchApp({ language: 'ko', campaigns: [{ deadline: '2027-03-12' }] });
  expect(screen.getByText('2027년 3월')).toBeVisible();
  expect(screen.getByText('D-2')).toBeVisible();
});
