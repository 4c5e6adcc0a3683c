import { useMutation } from '@tanstack/react-query';
import { useIsOnline } from '@/context/NetworkContext';
import { useSession } from '@/context/SessionContext';
import { getPin } from '@/domain/storeLocation';
import { saveCampaign } from '@/workflows/saveCampaign';
import { useLocateCampaign } from './useLocateCampaign';

/** Saves the form locally, then starts the lookup of a missing pin without waiting for it. */
export function useSaveCampaign() {
  const { store } = useSession();
  const isOnline = useIsOnline();
  const locateCampaign = useLocateCampaign();

  return useMutation({
    mutationFn: (request) => saveCampaign(store, request),
    onSuccess: (campaign) => {
      if (isOnline && campaign.address && !getPin(campaign)) locateCampaign(campaign);
    },
  }).mutateAsync;
}
