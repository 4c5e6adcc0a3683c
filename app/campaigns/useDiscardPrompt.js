import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useShowSheet } from '@/context/SheetContext';

/** Asks before a button, Android's back or the iOS swipe closes a screen with unsaved changes. */
export function useDiscardPrompt(hasUnsavedChanges) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSheet = useShowSheet();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed = await showSheet(ConfirmSheet, {
      icon: 'create-outline',
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
