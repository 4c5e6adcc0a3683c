import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useServices } from '@/context/ServicesContext';
import { useShowSheet } from '@/context/SheetContext';
import { showErrorToast, showSuccessToast } from '@/context/toasts';
import { useFormatters } from '@/hooks/useFormatters';
import { useReminders } from '@/hooks/useReminders';
import { useSettings } from '@/hooks/useSettings';
import { claimReminderOffer } from '@/workflows/deviceState';

/** Returns the function that confirms a new campaign or, the first time, offers the reminder. */
export function useNewCampaignFeedback() {
  const { t } = useTranslation();
  const { storage, linking, notifications } = useServices();
  const { formatWeekday } = useFormatters();
  const { reminderEnabled, reminderTime } = useSettings();
  const showSheet = useShowSheet();
  const { setReminderEnabled } = useReminders({ onPermissionResult: showRequiredSetting });

  function showRequiredSetting(isPermissionGranted) {
    const label = t('reminder.openSettings');
    if (!isPermissionGranted) {
      showErrorToast(t('reminder.denied'), { label, onPress: linking.openSettings });
    } else if (notifications.openExactAlarmSettings) {
      const onPress = notifications.openExactAlarmSettings;
      showSuccessToast(t('reminder.exactAlarmHint'), { label, onPress });
    }
  }

  async function offerReminder() {
    const isAccepted = await showSheet(ConfirmSheet, {
      icon: 'notifications-outline',
      title: t('reminder.offerTitle'),
      message: t('reminder.offerMessage', { time: reminderTime }),
      confirmLabel: t('reminder.offerConfirm'),
      cancelLabel: t('reminder.offerCancel'),
    });
    if (isAccepted) setReminderEnabled(true);
  }

  return async function showNewCampaignFeedback({ deadline }) {
    if (!reminderEnabled && (await claimReminderOffer(storage))) await offerReminder();
    else showSuccessToast(t('form.added', { day: formatWeekday(deadline) }));
  };
}
