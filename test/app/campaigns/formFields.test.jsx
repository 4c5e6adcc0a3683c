import { screen } from '@testing-library/react-native';
import { parseInstant } from '@/test/support/buildCampaign';
import { launchApp } from '@/test/support/launchApp';
import {
  blurField,
  fillNewCampaign,
  openDetail,
  pickValue,
  pressButton,
  pressLabel,
  saveForm,
  typeText,
} from '@/test/support/userActions';

const visitAt = parseInstant('2027-03-15T14:00');

async function openFilledForm(campaigns) {
  const app = await launchApp({ campaigns });
  await fillNewCampaign();
  return app;
}

test('warns of another visit within two hours', async () => {
  await openFilledForm([{ title: 'Nails', visitAt }]);
  await pickValue('Visit', new Date('2027-03-15T15:30'));
  expect(screen.getByText('Within two hours of your 14:00 visit: Nails')).toBeVisible();
});

test('clears a visit time', async () => {
  const app = await launchApp({ campaigns: [{ visitAt }] });
  await openDetail();
  await pressLabel('Edit');
  await pressLabel('Clear Visit');
  await saveForm();
  expect(await app.getServerCampaigns()).toMatchObject([{ visitAt: null }]);
});

test('shows an amount as it will be stored once its field loses focus', async () => {
  await openFilledForm();
  await typeText('Benefit *', '3만5천원');
  await blurField('Benefit *');
  expect(screen.getByLabelText('Benefit *')).toHaveDisplayValue('35,000');
});

test('keeps a call-only number as the booking phone in one tap', async () => {
  const app = await openFilledForm();
  await typeText('Phone', '0507 5550 0103');
  await blurField('Phone');
  await pressLabel('Keep it for calls');
  await saveForm();
  expect(await app.getServerCampaigns()).toMatchObject([
    { phone: null, bookingPhone: '0507-5550-0103' },
  ]);
});

test('fills the platform from a recent one', async () => {
  await openFilledForm([{ title: 'Nails', platform: '레뷰' }]);
  await typeText('Platform', '');
  await pressLabel('레뷰');
  expect(screen.getByLabelText('Platform')).toHaveDisplayValue('레뷰');
});

describe('a delivery', () => {
  test('hides the store fields', async () => {
    await openFilledForm();
    await pressLabel('Delivery');
    expect(screen.queryAllByLabelText(/^(Store name|Phone|Address|Visit)$/)).toEqual([]);
  });

  test('is saved although a hidden store field is invalid', async () => {
    const app = await openFilledForm();
    await typeText('Phone', '12');
    await pressLabel('Delivery');
    await saveForm();
    expect(await app.getServerCampaigns()).toMatchObject([
      { campaignType: 'delivery', phone: null },
    ]);
  });

  test('gets its typed store name back when it becomes a visit again', async () => {
    await openFilledForm();
    await typeText('Store name', 'Bakehouse');
    await pressLabel('Delivery');
    await pressLabel('Store visit');
    expect(screen.getByLabelText('Store name')).toHaveDisplayValue('Bakehouse');
  });
});

describe('links and spending', () => {
  test('are collapsed in a new form', async () => {
    await openFilledForm();
    expect(screen.queryAllByLabelText(/^(Spent|My post|Phone for calls only)$/)).toEqual([]);
  });

  test('are stored', async () => {
    const app = await openFilledForm();
    await pressButton('+ Links and spending');
    await typeText('My post', 'blog.naver.com/mina/1');
    await typeText('Spent', '28000');
    await saveForm();
    expect(await app.getServerCampaigns()).toMatchObject([
      { postUrl: 'https://blog.naver.com/mina/1', spentAmount: 28_000 },
    ]);
  });

  test('refuse a link that is not http or https', async () => {
    await openFilledForm();
    await pressButton('+ Links and spending');
    await typeText('Campaign page', 'tel:01012340000');
    await pressLabel('Save');
    expect(screen.getByText(/Enter a web link/)).toBeVisible();
  });
});
