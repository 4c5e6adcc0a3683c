/** Campaign Detail: every field, the progress checklist, the store, and the booking actions. */
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DeletedCampaignScreen } from '@/app/campaigns/DeletedCampaignScreen';
import { useDeleteCampaign } from '@/app/campaigns/useDeleteCampaign';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { SheetSurface } from '@/components/SheetSurface';
import { SCREEN_MARGIN } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { useCampaign } from '@/hooks/useCampaigns';
import { BookingBar } from './BookingBar';
import { DetailHeading } from './DetailHeading';
import { CampaignSummary } from './CampaignSummary';
import { LinkList } from './LinkList';
import { ProgressChecklist } from './ProgressChecklist';
import { StoreCard } from './StoreCard';

export function CampaignDetailScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const campaign = useCampaign(route.params.id);
  const deleteCampaign = useDeleteCampaign();
  if (!campaign) return <DeletedCampaignScreen />;

  const isVisit = campaign.campaignType === 'visit';
  const paddingBottom = SCREEN_MARGIN + (isVisit ? 0 : insets.bottom);

  return (
    <Screen backgroundColor={colors.categories[campaign.category].tint}>
      <NavigationBar buttonColor={colors.background}>
        <IconButton
          icon="create-outline"
          label={t('actions.edit')}
          backgroundColor={colors.background}
          onPress={() => navigation.navigate('CampaignEdit', { id: campaign.id })}
        />
        <IconButton
          icon="trash-outline"
          label={t('actions.delete')}
          backgroundColor={colors.background}
          onPress={() => deleteCampaign(campaign, navigation.goBack)}
        />
      </NavigationBar>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <DetailHeading campaign={campaign} />
        <SheetSurface style={[styles.sheet, { paddingBottom }]}>
          <CampaignSummary campaign={campaign} />
          <ProgressChecklist campaign={campaign} />
          {isVisit && <StoreCard campaign={campaign} />}
          {campaign.notes !== '' && (
            <View>
              <SectionHeader title={t('field.notes')} />
              <AppText selectable>{campaign.notes}</AppText>
            </View>
          )}
          <LinkList campaign={campaign} />
        </SheetSurface>
      </ScrollView>
      {isVisit && <BookingBar campaign={campaign} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  sheet: { flexGrow: 1, gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 16 },
});
