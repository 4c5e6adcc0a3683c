/** Geocodes a saved campaign's address and stores the pin. */
import { getLocationFields, getPin } from '@/domain/storeLocation';

/** The result is discarded if, during the lookup, the campaign was deleted, moved or pinned. */
export async function locateCampaign({ store, functions }, { id, address }) {
  const location = await functions.geocodeAddress(address);
  if (location === null || !store.getCampaign(id)) return;
  await store.updateCampaign(id, (current) =>
    current.address === address && getPin(current) === null ? getLocationFields(location) : null,
  );
}
