import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { DeadlineBadge } from '@/components/DeadlineBadge';
import { Icon } from '@/components/Icon';
import { CATEGORY_ICONS } from '@/constants/categoryIcons';
import { SCREEN_MARGIN } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { useCampaignLabels } from '@/hooks/useCampaignLabels';
import { useFormatters } from '@/hooks/useFormatters';

const LONG_TITLE_LENGTH = 32;

/** The category, title, status and deadline on the category's tint. */
export function DetailHeading({ campaign }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatWeekday } = useFormatters();
  const { status, deadlineLabel } = useCampaignLabels(campaign);
  const categoryColor = colors.categories[campaign.category].text;

  return (
    <View style={styles.heading}>
      <View style={styles.category}>
        <Icon name={CATEGORY_ICONS[campaign.category]} size={16} color={categoryColor} />
        <AppText variant="label" color={categoryColor} style={styles.categoryText}>
          {[t(`category.${campaign.category}`), campaign.platform].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <AppText
        variant={campaign.title.length > LONG_TITLE_LENGTH ? 'sheetTitle' : 'screenTitle'}
        role="heading"
        selectable
      >
        {campaign.title}
      </AppText>
      <View style={styles.deadline}>
        <DeadlineBadge
          status={status}
          label={status === 'urgent' ? `${t('status.urgent')} · ${deadlineLabel}` : deadlineLabel}
          backgroundColor={colors.background}
        />
        <AppText variant="caption">
          {t('detail.postBy', { day: formatWeekday(campaign.deadline) })}
        </AppText>
        {campaign.pendingSync && (
          <Icon
            name="cloud-upload-outline"
            size={16}
            color={colors.textMuted}
            aria-hidden={false}
            aria-label={t('sync.pendingRecord')}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 4, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 20 },
  category: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  categoryText: { flex: 1 },
  deadline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
});
