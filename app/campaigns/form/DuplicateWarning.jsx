import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { findDuplicate } from '@/domain/duplicates';
import { useCampaigns } from '@/hooks/useCampaigns';
import { useFormatters } from '@/hooks/useFormatters';

export function DuplicateWarning({ campaignId }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const [title, deadline, campaignUrl] = useWatch({ name: ['title', 'deadline', 'campaignUrl'] });
  const duplicate = findDuplicate(useCampaigns(), { id: campaignId, title, deadline, campaignUrl });
  if (!duplicate) return null;

  const day = formatDay(duplicate.deadline);
  return (
    <Banner icon="copy-outline" message={t('form.duplicate', { title: duplicate.title, day })} />
  );
}
