import { useTranslation } from 'react-i18next';
import { useThrottledCallback } from 'use-debounce';
import { useServices } from '@/context/ServicesContext';
import { showSuccessToast } from '@/context/toasts';
import { useFormatters } from '@/hooks/useFormatters';
import { useUpdateCampaign } from '@/hooks/useUpdateCampaign';

/** The next row moves under the finger, so a double tap would otherwise mark two paybacks. */
const DOUBLE_TAP_MS = 500;

/** Returns `markReceived(campaign)`, which ticks the payback step and offers Undo. */
export function useMarkPaybackReceived() {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { formatWon } = useFormatters();
  const updateCampaign = useUpdateCampaign();

  async function markReceived({ id, paybackAmount }) {
    haptics.playTick();
    if (!(await updateCampaign(id, { paybackAt: Date.now() }))) return;
    showSuccessToast(t('paybacks.marked', { amount: formatWon(paybackAmount) }), {
      label: t('actions.undo'),
      onPress: () => updateCampaign(id, { paybackAt: null }),
    });
  }

  return useThrottledCallback(markReceived, DOUBLE_TAP_MS, { trailing: false });
}
