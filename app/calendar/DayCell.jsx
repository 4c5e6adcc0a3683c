/** One day of the grid: a pin for visits, a fire or an overdue mark, and a dot per deadline. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { useToday } from '@/context/TodayContext';
import { getStatus, isCompleted } from '@/domain/status';

const MAX_DOT_COUNT = 3;
const MAX_FONT_SCALE = 1.3;

export function DayCell({ day, label, deadlines, visitCount, isSunday, isSelected, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const today = useToday();
  const isToday = day === today;
  // The open campaigns of one day all have the same status.
  const openCampaign = deadlines.find((campaign) => !isCompleted(campaign));
  const status = openCampaign && getStatus(openCampaign, today);

  const labelParts = [
    label,
    isToday && t('home.today'),
    deadlines.length > 0 && t('home.dueCount', { count: deadlines.length }),
    status && t(`status.${status}`),
    visitCount > 0 && t('home.visitCount', { count: visitCount }),
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      testID={`day-${day}`}
      onPress={onPress}
      style={[
        styles.cell,
        isSelected && { backgroundColor: colors.primaryTint, borderColor: colors.primary },
        isToday && { backgroundColor: colors.todayTint },
      ]}
    >
      <AppText
        variant={isToday || isSelected ? 'bodyStrong' : 'body'}
        color={isSunday ? colors.danger : colors.text}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {Number(day.slice(-2))}
      </AppText>
      {visitCount > 0 && (
        <Icon
          name="location"
          size={11}
          color={colors.primary}
          testID="visit-icon"
          style={styles.visitMark}
        />
      )}
      <View style={styles.marks}>
        {status === 'urgent' && (
          <Icon name="flame" size={13} color={colors.urgent} testID="flame-icon" />
        )}
        {status === 'overdue' && <Icon name="alert-circle" size={13} color={colors.danger} />}
        <DeadlineDots deadlines={deadlines} />
      </View>
    </Touchable>
  );
}

/** Where the dots do not fit, one dot is followed by the number of the others. */
function DeadlineDots({ deadlines }) {
  const { colors } = useTheme();
  const dotCount = deadlines.length > MAX_DOT_COUNT ? 1 : deadlines.length;

  return (
    <>
      {deadlines.slice(0, dotCount).map((campaign) => (
        <View
          key={campaign.id}
          testID="deadline-dot"
          style={[
            styles.dot,
            { backgroundColor: colors.categories[campaign.category].accent },
            isCompleted(campaign) && styles.completedDot,
          ]}
        />
      ))}
      {deadlines.length > dotCount && (
        <AppText variant="counter" allowFontScaling={false}>
          +{deadlines.length - dotCount}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cell: {
    width: '100%',
    maxWidth: 50,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  visitMark: { position: 'absolute', top: 3, left: '50%', marginLeft: 9 },
  marks: { flexDirection: 'row', alignItems: 'center', gap: 2, height: 14 },
  dot: { width: 6, height: 6, borderRadius: RADII.pill },
  completedDot: { opacity: 0.35 },
});
