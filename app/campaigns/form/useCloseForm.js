import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useShowSheet } from '@/context/SheetContext';

/**
 * Asks before Cancel, Android's back or the iOS swipe discards changes. Returns the function that
 * closes the form after a save, without asking.
 */
export function useCloseForm(hasChanges) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSheet = useShowSheet();
  const [isSaved, setIsSaved] = useState(false);

  usePreventRemove(hasChanges && !isSaved, async ({ data }) => {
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

  // In an effect, because usePreventRemove blocks `goBack` until it has rendered with `isSaved`.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return () => setIsSaved(true);
}
