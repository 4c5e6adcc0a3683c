import { useMutation } from '@tanstack/react-query';
import { useSession } from '@/context/SessionContext';

/**
 * Returns `updateCampaign(id, changes)`, which resolves to whether the local write succeeded.
 * A failure shows a toast.
 */
export function useUpdateCampaign() {
  const { store } = useSession();
  const { mutateAsync } = useMutation({
    mutationFn: ({ id, changes }) => store.updateCampaign(id, changes),
    meta: { errorKey: 'errors.saveFailed' },
  });

  return async function updateCampaign(id, changes) {
    try {
      await mutateAsync({ id, changes });
      return true;
    } catch {
      return false;
    }
  };
}
