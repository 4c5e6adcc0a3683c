/** The campaign form's state and its Save. */
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDiscardPrompt } from '@/app/campaigns/useDiscardPrompt';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useServices } from '@/context/ServicesContext';
import { useShowSheet } from '@/context/SheetContext';
import { showErrorToast } from '@/context/toasts';
import { getFormSchema, getFormValues } from '@/domain/campaignForm';
import { useCampaign } from '@/hooks/useCampaigns';
import { useSaveCampaign } from '@/hooks/useSaveCampaign';
import { CampaignDeletedError } from '@/sync/CampaignDeletedError';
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
  const navigation = useNavigation();
  const scrollRef = useRef(null);
  const [isSaved, setIsSaved] = useState(false);

  // Both are fixed when the form opens: a sync event cannot change the fields, and a second tap
  // on Save writes the same record again.
  const [originalCampaign] = useState(useCampaign(existingId));
  const [newId] = useState(device.createId);

  const form = useForm({
    defaultValues: getFormValues(originalCampaign ?? { deadline: initialDeadline }),
    resolver: validateForm,
  });
  const addressSearch = useMutation({
    mutationFn: async (address) => ({ address, location: await functions.geocodeAddress(address) }),
  });

  // The prompt blocks `goBack` until it has rendered with `isSaved`, hence the effect.
  useDiscardPrompt(form.formState.isDirty && !isSaved);
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  async function saveFields(fields, isNew) {
    try {
      const campaign = await saveCampaign({
        id: isNew ? newId : existingId,
        isNew,
        form: { fields, originalCampaign, addressSearch: addressSearch.data },
      });
      setIsSaved(true);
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
  function scrollToDeadlineError(errors) {
    if (errors.deadline) scrollRef.current.scrollTo({ y: 0 });
  }

  function submitForm() {
    const saveValidFields = (fields) => saveFields(fields, !originalCampaign);
    return form.handleSubmit(saveValidFields, scrollToDeadlineError)();
  }

  return { form, campaignId: existingId ?? newId, addressSearch, scrollRef, submitForm };
}
