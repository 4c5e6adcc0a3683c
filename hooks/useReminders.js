import { useMutation } from '@tanstack/react-query';
import { useSessionQuery } from '@/context/QueryContext';
import { useSession } from '@/context/SessionContext';
import { useSettings } from './useSettings';

/** The daily reminder on this device: it is off while the notification permission is denied. */
export function useReminders({ onPermissionResult } = {}) {
  const { reminders } = useSession();
  const { reminderEnabled } = useSettings();
  const isPermissionDenied = useSessionQuery('isPermissionDenied');
  const mutation = useMutation({
    mutationFn: (isEnabled) => reminders.setReminderEnabled(isEnabled),
    onSuccess: () => onPermissionResult?.(!reminders.isPermissionDenied()),
    meta: { errorKey: 'errors.saveFailed' },
  });

  return {
    isEnabled: mutation.isPending ? mutation.variables : reminderEnabled && !isPermissionDenied,
    isPermissionDenied,
    setReminderEnabled: mutation.mutate,
  };
}
