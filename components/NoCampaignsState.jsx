import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/context/NetworkContext';
import { useSession } from '@/context/SessionContext';
import { useDownloadStatus } from '@/hooks/useCampaigns';
import { CardSkeletons } from './CardSkeletons';
import { EmptyState } from './EmptyState';

/**
 * The empty state of a view of campaigns. Until this device's first download has finished it
 * shows that download's state, because the account may not be empty.
 */
export function NoCampaignsState({ title, message, deadline }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { syncEngine } = useSession();
  const downloadStatus = useDownloadStatus();
  const isOnline = useIsOnline();

  if (downloadStatus === 'ready') {
    const openForm = () => navigation.navigate('CampaignEdit', { deadline });
    const action = { icon: 'add', label: t('actions.addCampaign'), onPress: openForm };
    return <EmptyState title={title} message={message} action={action} />;
  }
  if (downloadStatus === 'loading' && isOnline) return <CardSkeletons />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('download.failedTitle')}
      message={t('download.failedMessage')}
      action={{ icon: 'refresh', label: t('actions.retry'), onPress: syncEngine.resumeSync }}
    />
  );
}
