/** Reads campaigns from the local store. */
import { useCallback } from 'react';
import { useSessionQuery } from '@/context/QueryContext';

export function useCampaigns() {
  return useSessionQuery('campaigns');
}

/** Undefined once the campaign has been deleted. */
export function useCampaign(id) {
  const findCampaign = useCallback(
    (campaigns) => campaigns.find((campaign) => campaign.id === id),
    [id],
  );
  return useSessionQuery('campaigns', findCampaign);
}
