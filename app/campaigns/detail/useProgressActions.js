/** What ticking, unticking and redating a progress step do. */
import { useTranslation } from 'react-i18next';
import { useVisitTimePicker } from '@/app/campaigns/useVisitTimePicker';
import { useDateTimePicker } from '@/components/useDateTimePicker';
import { useServices } from '@/context/ServicesContext';
import { useShowSheet } from '@/context/SheetContext';
import { showSuccessToast } from '@/context/toasts';
import { useUpdateCampaign } from '@/hooks/useUpdateCampaign';
import { PaybackAmountSheet } from './PaybackAmountSheet';

export function useProgressActions(campaign) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const showSheet = useShowSheet();
  const pickDateTime = useDateTimePicker();
  const pickVisitTime = useVisitTimePicker();
  const updateCampaign = useUpdateCampaign();
  const { id, campaignType } = campaign;
  const getStepLabel = (step) => t(`step.${step}`, { context: campaignType });

  async function setVisitTime() {
    const visitAt = await pickVisitTime(null);
    if (visitAt) await updateCampaign(id, { visitAt });
  }

  async function tickStep(step) {
    const isSaved = await updateCampaign(id, { [step]: Date.now() });
    const needsVisitTime = campaignType === 'visit' && campaign.visitAt === null;
    if (isSaved && step === 'reservedAt' && needsVisitTime) {
      const action = { label: t('progress.setVisitTime'), onPress: setVisitTime };
      showSuccessToast(t('progress.askVisitTime'), action);
    }
  }

  async function tickPaybackWithAmount() {
    const paybackAmount = await showSheet(PaybackAmountSheet);
    if (paybackAmount === undefined) return;
    await updateCampaign(id, { paybackAmount, paybackAt: Date.now() });
  }

  /** Undo restores the date, which a second tick would replace with the current time. */
  async function untickStep(step) {
    if (!(await updateCampaign(id, { [step]: null }))) return;
    showSuccessToast(t('progress.unticked', { step: getStepLabel(step) }), {
      label: t('actions.undo'),
      onPress: () => updateCampaign(id, { [step]: campaign[step] }),
    });
  }

  function toggleStep(step) {
    haptics.playTick();
    if (campaign[step] !== null) return untickStep(step);
    if (step === 'paybackAt' && campaign.paybackAmount === 0) return tickPaybackWithAmount();
    return tickStep(step);
  }

  async function correctStepDate(step) {
    const date = await pickDateTime({
      title: getStepLabel(step),
      mode: 'datetime',
      value: new Date(campaign[step]),
      maximumDate: new Date(),
    });
    if (date) await updateCampaign(id, { [step]: date.getTime() });
  }

  return { toggleStep, correctStepDate };
}
