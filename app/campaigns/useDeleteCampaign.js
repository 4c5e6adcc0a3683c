import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useSession } from '@/context/SessionContext';
import { useShowSheet } from '@/context/SheetContext';

/** Returns `deleteCampaign(campaign, onDeleted)`, which asks for confirmation first. */
export function useDeleteCampaign() {
  const { t } = useTranslation();
  const { store } = useSession();
  const showSheet = useShowSheet();
  const { mutate } = useMutation({
    mutationFn: (id) => store.deleteCampaign(id),
    meta: { errorKey: 'errors.saveFailed' },
  });

  return useCallback(
    async ({ id, title }, onDeleted) => {
      const isConfirmed = await showSheet(ConfirmSheet, {
        icon: 'trash-outline',
        title: t('deleteCampaign.title'),
        message: t('deleteCampaign.message', { title }),
        confirmLabel: t('deleteCampaign.confirm'),
        isDestructive: true,
      });
      if (isConfirmed) mutate(id, { onSuccess: () => onDeleted?.() });
    },
    [mutate, showSheet, t],
  );
}
