import { useMutation } from '@tanstack/react-query';
import { useServices } from '@/context/ServicesContext';
import { showSuccessToast } from '@/context/toasts';

/** Returns `copyText(text)`, which shows `confirmation` in a toast. */
export function useCopyText(confirmation) {
  const { clipboard } = useServices();
  return useMutation({
    mutationFn: (text) => clipboard.writeText(text),
    onSuccess: () => showSuccessToast(confirmation),
    meta: { errorKey: 'errors.unknown' },
  }).mutate;
}
