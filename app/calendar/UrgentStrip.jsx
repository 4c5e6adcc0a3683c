/** Every urgent campaign of any month, and a chip that leads to the overdue ones. */
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { DeadlineBadge } from '@/components/DeadlineBadge';
import { Icon } from '@/components/Icon';
import { SectionHeader } from '@/components/SectionHeader';
import { Touchable } from '@/components/Touchable';
import { RADII, SCREEN_MARGIN } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { useToday } from '@/context/TodayContext';
import { sortByDeadline } from '@/domain/campaignList';
import { getNextStep } from '@/domain/progress';
import { groupByStatus } from '@/domain/status';
import { useCampaignLabels } from '@/hooks/useCampaignLabels';

export const UrgentStrip = memo(function UrgentStrip({ campaigns }) {
  const { t } = useTranslation();
  const { urgent, overdue } = groupByStatus(campaigns, useToday());
  if (urgent.length === 0 && overdue.length === 0) return null;

  return (
    <View testID="urgent-strip">
      <SectionHeader title={t('status.urgent')} caption={String(urgent.length)}>
        {overdue.length > 0 && <OverdueChip count={overdue.length} />}
      </SectionHeader>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.cards}
      >
        {sortByDeadline(urgent).map((campaign) => (
          <UrgentCard key={campaign.id} campaign={campaign} />
        ))}
      </ScrollView>
    </View>
  );
});

function OverdueChip({ count }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const label = t('home.overdueCount', { count });

  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('List', { filter: 'overdue', requestedAt: Date.now() })}
      style={styles.overdueChip}
    >
      <Badge label={label} color={colors.danger} backgroundColor={colors.dangerTint}>
        <Icon name="chevron-forward" size={12} color={colors.danger} />
      </Badge>
    </Touchable>
  );
}

const UrgentCard = memo(function UrgentCard({ campaign }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { status, isBookingNeeded, deadlineLabel, stageLabel } = useCampaignLabels(campaign);
  const nextAction = isBookingNeeded
    ? stageLabel
    : t(`nextStep.${getNextStep(campaign)}`, { context: campaign.campaignType });

  return (
    <Touchable
      aria-label={[campaign.title, deadlineLabel, nextAction].join(', ')}
      onPress={() => navigation.navigate('CampaignDetail', { id: campaign.id })}
      style={[styles.card, { backgroundColor: colors.urgentTint }]}
    >
      <DeadlineBadge status={status} label={deadlineLabel} />
      <View style={styles.cardText}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {campaign.title}
        </AppText>
        <AppText
          variant={isBookingNeeded ? 'label' : 'caption'}
          color={isBookingNeeded ? colors.urgent : undefined}
          numberOfLines={1}
        >
          {nextAction}
        </AppText>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SCREEN_MARGIN },
  cards: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 4 },
  overdueChip: { justifyContent: 'center' },
  card: {
    minWidth: 156,
    maxWidth: 220,
    alignItems: 'flex-start',
    gap: 4,
    padding: 12,
    borderRadius: RADII.card,
  },
  cardText: { alignSelf: 'stretch' },
});
