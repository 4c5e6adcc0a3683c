import { useMutation } from '@tanstack/react-query';
import { useSessionQuery } from '@/context/QueryContext';
import { useSession } from '@/context/SessionContext';
import { useSettings } from './useSettings';

/** The daily reminder on this device: it is off while the notification permission is denied. */
export function useReminders({ onPermissionDenied } = {}) {
  const { reminders } = useSession();
  const { reminderEnabled } = useSettings();
  const isPermissionDenied = useSessionQuery('isPermissionDenied');
  const toggle = useMutation({
    mutationFn: (isEnabled) => reminders.setReminderEnabled(isEnabled),
    onSuccess: () => {
      if (reminders.isPermissionDenied()) onPermissionDenied?.();
    },
    meta: { errorKey: 'errors.saveFailed' },
  });

  return {
    isEnabled: toggle.isPending ? toggle.variables : reminderEnabled && !isPermissionDenied,
    isPermissionDenied,
    setReminderEnabled: toggle.mutate,
  };
}
