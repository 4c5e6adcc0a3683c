import { screen } from '@testing-library/react-native';
import { addCampaign, launchWithNewAccount } from '@/test/support/launchOnEmulators';
import { openDetail, pressLabel } from '@/test/support/userActions';

test('4. Stats totals the posted campaigns of this month by category', async () => {
  await launchWithNewAccount();
  await addCampaign({ title: 'Nails', category: 'beauty', texts: { 'Benefit *': '30,000' } });
  await addCampaign({
    title: 'Pasta',
    category: 'food',
    texts: { 'Benefit *': '50,000', Payback: '10,000' },
  });
  for (const title of ['Nails', 'Pasta']) {
    await openDetail(title);
    await pressLabel('Post published');
    await pressLabel('Back');
  }

  await pressLabel('Stats');

  expect(await screen.findByTestId('summary-amount')).toHaveTextContent('₩90,000');
  expect(screen.getByLabelText('Beauty, 1 campaign, ₩30,000, 33%')).toBeVisible();
  expect(screen.getByLabelText('Food, 1 campaign, ₩60,000, 67%')).toBeVisible();
});
