import { screen } from '@testing-library/react-native';
import { cases } from '@/test/fixtures/notices.json';
import { launchWithNewAccount, waitUntilSynced } from '@/test/support/launchOnEmulators';
import { openDetail, pressLabel } from '@/test/support/userActions';

test('a copied selection message becomes a saved campaign in three taps', async () => {
  const { clipboard } = await launchWithNewAccount();
  clipboard.text = cases[0].text;

  await pressLabel('New campaign');
  await pressLabel('Paste the selection message');
  await pressLabel('Save');

  await pressLabel('Not now');
  await waitUntilSynced();
  await openDetail('달빛제과');
  expect(screen.getByText('Post by Sun, Mar 21')).toBeVisible();
  expect(screen.getByText('₩35,000')).toBeVisible();
  expect(await screen.findByTestId('store-map')).toBeVisible();
});
