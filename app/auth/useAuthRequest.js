import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { hideToast, showErrorToast } from '@/context/toasts';
import { getErrorKey } from '@/domain/ServiceError';

/** A mutation whose failure shows a toast, with a retry when the service is unreachable. */
export function useAuthRequest(sendRequest) {
  const { t } = useTranslation();
  const request = useMutation({
    mutationFn: sendRequest,
    onMutate: () => hideToast(),
    onError: (error, variables) => {
      const retry = { label: t('actions.retry'), onPress: () => request.mutate(variables) };
      showErrorToast(t(getErrorKey(error)), error.reason === 'unreachable' ? retry : undefined);
    },
  });
  return request;
}
