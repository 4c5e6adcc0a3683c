import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { useToday } from '@/context/TodayContext';
import { combineDayAndTime, shiftDay } from '@/domain/dates';
import { useReservationMessage } from '@/hooks/useReservationMessage';

/** `template` as a store would receive it, filled from an example campaign. */
export function MessagePreview({ template }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const message = useReservationMessage(template, {
    title: t('template.exampleTitle'),
    storeName: t('template.exampleStore'),
    visitAt: combineDayAndTime(shiftDay(useToday(), 1), '14:00').getTime(),
  });

  return (
    <View
      accessible
      aria-label={`${t('template.preview')}: ${message}`}
      style={[styles.bubble, { backgroundColor: colors.primary }]}
    >
      <AppText color={colors.onPrimary}>{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.panel,
    borderBottomRightRadius: 4,
  },
});
