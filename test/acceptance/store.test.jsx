import { screen } from '@testing-library/react-native';
import { addCampaign, launchWithNewAccount } from '@/test/support/launchOnEmulators';
import {
  blurField,
  openDetail,
  pickValue,
  pressLabel,
  saveForm,
  typeText,
} from '@/test/support/userActions';

test('6. "Text to reserve" opens the composer with the number and the filled template', async () => {
  const { sms } = await launchWithNewAccount();
  await addCampaign({ texts: { 'Store name': 'Bakehouse', Phone: '010-1234-0000' } });
  await pressLabel('Settings');
  await typeText('Reservation message', '{store} reservation for {date}');
  await blurField('Reservation message');
  await openDetail();
  await pressLabel('Edit');
  await pickValue('Visit', new Date('2027-03-11T14:00'));
  await saveForm();
  await screen.findByText('Mar 11, 14:00');

  await pressLabel('Text to reserve');

  expect(sms.composedMessages).toEqual([
    { phone: '010-1234-0000', message: 'Bakehouse reservation for Thu, Mar 11, 14:00' },
  ]);
});

test('7. a valid address gets a pin at the geocoded point', async () => {
  await launchWithNewAccount();
  await addCampaign({ texts: { Address: '서울 마포구 양화로 45, 2층' } });

  await openDetail();

  // The tolerance admits both the sample index and a full one.
  expect((await screen.findByTestId('store-map')).props.pin).toEqual({
    lat: expect.closeTo(37.5505, 2),
    lng: expect.closeTo(126.914, 2),
  });
});

test('7. an invalid address is saved and shows "Location not found"', async () => {
  await launchWithNewAccount();
  await addCampaign({ texts: { Address: '없는시 없는로 999' } });

  await openDetail();

  expect(await screen.findByText('Location not found')).toBeVisible();
  expect(screen.getByText('Check the address, or set the pin on the map.')).toBeVisible();
  expect(screen.getByText('없는시 없는로 999')).toBeVisible();
});
