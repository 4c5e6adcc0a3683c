import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Panel } from '@/components/Panel';
import { PanelRow } from '@/components/PanelRow';
import { SectionHeader } from '@/components/SectionHeader';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import { showErrorToast } from '@/context/toasts';
import { useToday } from '@/context/TodayContext';
import { buildCampaignCsv } from '@/domain/campaignCsv';
import { useCampaigns, useDownloadStatus } from '@/hooks/useCampaigns';

/** The CSV export and the link to the privacy policy. */
export function DataSection() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { sharing } = useServices();
  const navigation = useNavigation();
  const today = useToday();
  const campaigns = useCampaigns();
  const downloadStatus = useDownloadStatus();
  const csvExport = useMutation({
    mutationFn: () =>
      sharing.shareCsv(`postdue-${today}.csv`, buildCampaignCsv(campaigns, { today, t })),
    meta: { errorKey: 'data.exportFailed' },
  });

  function exportCampaigns() {
    if (downloadStatus !== 'ready') showErrorToast(t('data.exportIncomplete'));
    else if (campaigns.length === 0) showErrorToast(t('data.exportEmpty'));
    else if (!csvExport.isPending) csvExport.mutate();
  }

  return (
    <View>
      <SectionHeader title={t('data.title')} />
      <Panel>
        <PanelRow
          icon="download-outline"
          label={t('data.export')}
          caption={t('data.exportHint')}
          onPress={exportCampaigns}
        >
          {csvExport.isPending && <ActivityIndicator color={colors.primary} />}
        </PanelRow>
        <PanelRow
          icon="shield-checkmark-outline"
          label={t('privacy:title')}
          onPress={() => navigation.navigate('Privacy')}
        >
          <Icon name="chevron-forward" size={16} color={colors.textMuted} />
        </PanelRow>
      </Panel>
    </View>
  );
}
