import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_ICONS } from '@/constants/categoryIcons';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { useCampaignLabels } from '@/hooks/useCampaignLabels';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { AppText } from './AppText';
import { DeadlineBadge } from './DeadlineBadge';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { StageChip } from './StageChip';
import { Touchable } from './Touchable';

/** A campaign in a list. In a list of one day, the platform replaces the deadline's date. */
export const CampaignCard = memo(function CampaignCard({
  campaign,
  isInDayList,
  ...touchableProps
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { formatDay } = useFormatters();
  const isNarrow = useIsNarrow();
  const { status, isBookingNeeded, deadlineLabel, stageLabel } = useCampaignLabels(campaign);
  const categoryColors = colors.categories[campaign.category];

  const detail = isInDayList ? campaign.platform : formatDay(campaign.deadline);
  const caption = [t(`category.${campaign.category}`), detail].filter(Boolean).join(' · ');
  const syncLabel = campaign.pendingSync && t('sync.pendingRecord');
  const labelParts = [campaign.title, caption, deadlineLabel, stageLabel, syncLabel];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      testID="campaign-card"
      onPress={() => navigation.navigate('CampaignDetail', { id: campaign.id })}
      style={[styles.card, { backgroundColor: categoryColors.tint }]}
      {...touchableProps}
    >
      {!isNarrow && (
        <IconTile
          icon={CATEGORY_ICONS[campaign.category]}
          color={categoryColors.text}
          backgroundColor={colors.background}
        />
      )}
      <View style={styles.lines}>
        <View style={styles.line}>
          <AppText variant="cardTitle" numberOfLines={isNarrow ? 2 : 1} style={styles.title}>
            {campaign.title}
          </AppText>
          <DeadlineBadge status={status} label={deadlineLabel} />
        </View>
        <View style={styles.line}>
          {campaign.pendingSync && (
            <Icon name="cloud-upload-outline" size={14} color={colors.textMuted} />
          )}
          <AppText variant="caption" numberOfLines={2} style={styles.title}>
            {caption}
          </AppText>
          <StageChip campaign={campaign} label={stageLabel} isBookingNeeded={isBookingNeeded} />
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    borderRadius: RADII.card,
  },
  lines: { flex: 1, gap: 4 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  title: { flex: 1 },
});
