/** Reads campaigns from the local store. */
import { use, useCallback } from 'react';
import { CampaignsContext } from '@/context/CampaignsContext';
import { useSessionQuery } from '@/context/QueryContext';

export function useCampaigns() {
  return use(CampaignsContext).campaigns;
}

/** The state of this device's first download: 'loading', 'failed' or 'ready'. */
export function useDownloadStatus() {
  return use(CampaignsContext).downloadStatus;
}

/** Undefined once the campaign has been deleted. */
export function useCampaign(id) {
  const findCampaign = useCallback(
    (campaigns) => campaigns.find((campaign) => campaign.id === id),
    [id],
  );
  return useSessionQuery('campaigns', findCampaign);
}
