/** Writes the campaign form to the local store, and keeps the pin consistent with the address. */
import { CAMPAIGN_DEFAULTS } from '@/domain/campaign';
import { getChangedFields, getContentFields } from '@/domain/campaignForm';
import { getLocationFields } from '@/domain/storeLocation';

/** A pin is always written together with its address, and a changed address loses the old pin. */
function getFormChanges({ originalCampaign = CAMPAIGN_DEFAULTS, fields, addressSearch }) {
  const changes = getChangedFields(originalCampaign, fields);
  if (addressSearch?.location && addressSearch.address === fields.address) {
    return { ...changes, address: fields.address, ...getLocationFields(addressSearch.location) };
  }
  return 'address' in changes ? { ...changes, ...getLocationFields(null) } : changes;
}

/**
 * `form` holds the validated `fields`, the `originalCampaign` that the form opened with, if any,
 * and the form's last `addressSearch`, if any. Resolves to the stored campaign.
 */
export async function saveCampaign(store, { id, isNew, form }) {
  const changes = getFormChanges(form);
  if (isNew) {
    const originalFields = form.originalCampaign && getContentFields(form.originalCampaign);
    await store.createCampaign(id, { ...originalFields, ...changes });
  } else {
    await store.updateCampaign(id, changes);
  }
  return store.getCampaign(id);
}
