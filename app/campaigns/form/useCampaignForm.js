/** The campaign form's state and its Save. */
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useServices } from '@/context/ServicesContext';
import { useShowSheet } from '@/context/SheetContext';
import { showErrorToast } from '@/context/toasts';
import { getFormSchema, getFormValues } from '@/domain/campaignForm';
import { useCampaign } from '@/hooks/useCampaigns';
import { useSaveCampaign } from '@/hooks/useSaveCampaign';
import { CampaignDeletedError } from '@/sync/CampaignDeletedError';
import { useCloseForm } from './useCloseForm';
import { useNewCampaignFeedback } from './useNewCampaignFeedback';

function validateForm(values, context, options) {
  return zodResolver(getFormSchema(values.campaignType))(values, context, options);
}

export function useCampaignForm(existingId, initialDeadline) {
  const { t } = useTranslation();
  const { device, functions } = useServices();
  const showSheet = useShowSheet();
  const saveCampaign = useSaveCampaign();
  const showNewCampaignFeedback = useNewCampaignFeedback();
  const scrollRef = useRef(null);

  // Both are fixed when the form opens: a sync event cannot change the fields, and a second tap
  // on Save writes the same record again.
  const [originalCampaign] = useState(useCampaign(existingId));
  const [newId] = useState(device.createId);

  const form = useForm({
    defaultValues: getFormValues(originalCampaign ?? { deadline: initialDeadline }),
    resolver: validateForm,
  });
  const closeSavedForm = useCloseForm(form.formState.isDirty);
  const addressSearch = useMutation({
    mutationFn: async (address) => ({ address, location: await functions.geocodeAddress(address) }),
  });

  async function saveFields(fields, isNew) {
    try {
      const campaign = await saveCampaign({
        id: isNew ? newId : existingId,
        isNew,
        form: { fields, originalCampaign, addressSearch: addressSearch.data },
      });
      closeSavedForm();
      if (isNew) showNewCampaignFeedback(campaign);
    } catch (error) {
      if (error instanceof CampaignDeletedError) await offerSaveAsNew(fields);
      else showErrorToast(t('errors.saveFailed'));
    }
  }

  async function offerSaveAsNew(fields) {
    const isConfirmed = await showSheet(ConfirmSheet, {
      icon: 'duplicate-outline',
      title: t('deletedElsewhere.title'),
      message: t('deletedElsewhere.saveMessage'),
      confirmLabel: t('deletedElsewhere.saveAsNew'),
    });
    if (isConfirmed) await saveFields(fields, true);
  }

  /** react-hook-form focuses an invalid text input, but the deadline is not one. */
  function revealDeadlineError(errors) {
    if (errors.deadline) scrollRef.current.scrollTo({ y: 0 });
  }

  function submitForm() {
    const saveValidFields = (fields) => saveFields(fields, !originalCampaign);
    return form.handleSubmit(saveValidFields, revealDeadlineError)();
  }

  return { form, campaignId: existingId ?? newId, addressSearch, scrollRef, submitForm };
}
