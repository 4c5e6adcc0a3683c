import { useMutation } from '@tanstack/react-query';
import { useServices } from '@/context/ServicesContext';

/** Returns `openUrl(url)`, which shows a toast when no app handles the URL. */
export function useOpenUrl() {
  const { linking } = useServices();
  return useMutation({
    mutationFn: (url) => linking.openUrl(url),
    meta: { errorKey: 'errors.openFailed' },
  }).mutate;
}
