import { createLocalStore } from '@/sync/createLocalStore';
import { createMemoryStorage } from '@/test/fakes/createMemoryStorage';
import { locateCampaign } from '@/workflows/locateCampaign';

const CAMPAIGN = { id: 'pasta', title: 'Pasta', deadline: '2027-03-20', address: '양화로 45' };

/** Runs a lookup during which `changeCampaign` runs, and returns the campaign afterwards. */
async function locateDuringChange(changeCampaign) {
  const store = createLocalStore({ storage: createMemoryStorage(), uid: 'mina' });
  await store.loadRecords();
  await store.createCampaign(CAMPAIGN.id, CAMPAIGN);

  async function geocodeAddress() {
    await changeCampaign(store);
    return { lat: 37.55, lng: 126.91, isApproximate: false };
  }
  await locateCampaign({ store, functions: { geocodeAddress } }, CAMPAIGN);
  return store.getCampaign(CAMPAIGN.id);
}

const updateWith = (changes) => (store) => store.updateCampaign(CAMPAIGN.id, changes);

test('adds the pin on top of an edit made during the lookup', async () => {
  const campaign = await locateDuringChange(updateWith({ notes: 'Edited' }));
  expect(campaign).toMatchObject({ notes: 'Edited', lat: 37.55 });
});

test('discards the pin of an address that has changed since', async () => {
  const campaign = await locateDuringChange(updateWith({ address: '연무장길 9' }));
  expect(campaign.lat).toBeNull();
});

test('keeps a pin that the user set during the lookup', async () => {
  const campaign = await locateDuringChange(updateWith({ lat: 35, lng: 129 }));
  expect(campaign.lat).toBe(35);
});

test('does not recreate a campaign that was deleted during the lookup', async () => {
  expect(await locateDuringChange((store) => store.deleteCampaign(CAMPAIGN.id))).toBeNull();
});
