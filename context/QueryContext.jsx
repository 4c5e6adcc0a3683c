/**
 * The React Query cache, fed from the session's local store. Screens read only this cache, so they
 * never wait for the network.
 */
import { MutationCache, QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ServiceError } from '@/domain/ServiceError';
import { CampaignDeletedError } from '@/sync/CampaignDeletedError';
import { useServices } from './ServicesContext';
import { useSession } from './SessionContext';
import { showErrorToast } from './toasts';

const SESSION_READERS = {
  campaigns: ({ store }) => store.getCampaigns(),
  settings: ({ store }) => store.getSettings(),
  pendingCount: ({ store }) => store.getPendingCount(),
  downloadStatus: ({ syncEngine }) => syncEngine.getDownloadStatus(),
  isPermissionDenied: ({ reminders }) => reminders.isPermissionDenied(),
};

/** A mutation with `meta.errorKey` reports its failure in a toast with that locale key. */
function createQueryClient({ t, crashReporter }) {
  function handleMutationError(error, _variables, _result, mutation) {
    if (mutation.meta?.errorKey) showErrorToast(t(mutation.meta.errorKey));
    const isExpected = error instanceof ServiceError || error instanceof CampaignDeletedError;
    if (!isExpected || error.reason === 'unknown') crashReporter.recordError(error);
  }

  return new QueryClient({
    mutationCache: new MutationCache({ onError: handleMutationError }),
    defaultOptions: {
      // The store keeps the identity of unchanged records, so a deep comparison is not needed.
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: Infinity,
        structuralSharing: false,
      },
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
}

export function QueryProvider({ children }) {
  const session = useSession();
  const { crashReporter } = useServices();
  const { t } = useTranslation();
  const [queryClient] = useState(() => createQueryClient({ t, crashReporter }));

  useEffect(() => {
    if (!session) return undefined;
    function updateCache() {
      for (const [name, readValue] of Object.entries(SESSION_READERS)) {
        queryClient.setQueryData([name], readValue(session));
      }
    }
    updateCache();
    return session.subscribeToChanges(updateCache);
  }, [session, queryClient]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

/** The current value of one entry of SESSION_READERS, optionally narrowed by `select`. */
export function useSessionQuery(name, select) {
  const session = useSession();
  const readValue = () => SESSION_READERS[name](session);
  return useQuery({ queryKey: [name], queryFn: readValue, initialData: readValue, select }).data;
}
