import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { getMonthWeeks } from '@/domain/calendar';
import { useFormatters } from '@/hooks/useFormatters';
import { DayCell } from './DayCell';

/** The weeks of `month`. Cells are keyed by position, so a month change reuses their views. */
export function MonthGrid({ month, schedule, selectedDay, onSelectDay }) {
  const { weekdayNames, formatWeekday } = useFormatters();

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weekdayNames.map((name) => (
          <AppText key={name} variant="caption" numberOfLines={1} style={styles.weekday}>
            {name}
          </AppText>
        ))}
      </View>
      {getMonthWeeks(month).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((day, weekdayIndex) => (
            <View key={weekdayIndex} style={styles.cell}>
              {day && (
                <DayCell
                  day={day}
                  label={formatWeekday(day)}
                  deadlines={schedule.deadlinesByDay[day] ?? []}
                  visitCount={schedule.visitsByDay[day]?.length ?? 0}
                  isSunday={weekdayIndex === 0}
                  isSelected={day === selectedDay}
                  onPress={() => onSelectDay(day)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Wider than the screen margin allows, so that a cell is 44 points wide on a 320-point phone.
  grid: { marginHorizontal: -14 },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingBottom: 4, textAlign: 'center' },
  cell: { flex: 1, alignItems: 'center' },
});
