import { screen, waitFor, within } from '@testing-library/react-native';
import { addCampaign, launchWithNewAccount } from '@/test/support/launchOnEmulators';
import {
  getCardTitles,
  getDayMarks,
  openDetail,
  pressElement,
  pressLabel,
} from '@/test/support/userActions';

test('1. a first campaign due in two days shows a fire on its day and in the Urgent strip', async () => {
  await launchWithNewAccount();

  await addCampaign({ title: 'Pasta', category: 'food', deadline: '2027-03-12' });

  expect(within(await screen.findByTestId('urgent-strip')).getByText('Pasta')).toBeVisible();
  expect(getDayMarks('2027-03-12', 'deadline-dot')).toHaveLength(1);
  expect(getDayMarks('2027-03-12', 'flame-icon')).toHaveLength(1);
});

test('2. a campaign due in four days turns urgent a day later, and overdue after its deadline', async () => {
  const device = await launchWithNewAccount();
  await addCampaign({ deadline: '2027-03-14' });
  expect(await screen.findByLabelText('Sun, Mar 14, 1 due, Active')).toBeVisible();

  await device.setDeviceDate('2027-03-11');
  expect(await screen.findByLabelText('Sun, Mar 14, 1 due, Urgent')).toBeVisible();

  await device.setDeviceDate('2027-03-15');
  expect(await screen.findByLabelText('Sun, Mar 14, 1 due, Overdue')).toBeVisible();
});

test('3. ticking "posted" completes an urgent campaign without payback and removes its fire', async () => {
  await launchWithNewAccount();
  await addCampaign({ deadline: '2027-03-12' });
  await openDetail();

  await pressLabel('Post published');

  expect(await screen.findByText('Done')).toBeVisible();
  await pressLabel('Back');
  await pressLabel('Calendar');
  expect(getDayMarks('2027-03-12', 'flame-icon')).toHaveLength(0);
});

test('5. tapping the 15th lists the three campaigns due that day', async () => {
  await launchWithNewAccount();
  const titles = ['Pasta', 'Nails', 'Hotel'];
  for (const title of titles) await addCampaign({ title, deadline: '2027-03-15' });

  await pressElement(screen.getByTestId('day-2027-03-15'));

  await waitFor(() => expect(getCardTitles()).toEqual(titles));
});
