/**
 * All campaigns, as a deferred value. A tick on Detail therefore paints first, and the calendar,
 * the list and the stats underneath render afterwards. The download status is deferred with it, so
 * that "ready" never appears before the downloaded campaigns.
 */
import { createContext, useDeferredValue, useMemo } from 'react';
import { useSessionQuery } from './QueryContext';
import { useSession } from './SessionContext';

export const CampaignsContext = createContext(null);

export function CampaignsProvider({ children }) {
  return useSession() ? <DeferredCampaigns>{children}</DeferredCampaigns> : children;
}

function DeferredCampaigns({ children }) {
  const campaigns = useSessionQuery('campaigns');
  const downloadStatus = useSessionQuery('downloadStatus');
  const value = useMemo(() => ({ campaigns, downloadStatus }), [campaigns, downloadStatus]);
  return <CampaignsContext value={useDeferredValue(value)}>{children}</CampaignsContext>;
}
