/** Reads and changes the synced settings. */
import { useMutation } from '@tanstack/react-query';
import { useSessionQuery } from '@/context/QueryContext';
import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { saveSettings } from '@/workflows/saveSettings';

export function useSettings() {
  return useSessionQuery('settings');
}

export function useSaveSettings() {
  const { store } = useSession();
  const { device } = useServices();
  return useMutation({
    mutationFn: (changes) => saveSettings({ store, device }, changes),
    meta: { errorKey: 'errors.saveFailed' },
  }).mutate;
}
