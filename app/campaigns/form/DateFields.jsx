/** The deadline and the visit time, with their warnings. Neither warning blocks Save. */
import { parseISO } from 'date-fns/parseISO';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useVisitConflictMessage } from '@/app/campaigns/useVisitConflictMessage';
import { useVisitTimePicker } from '@/app/campaigns/useVisitTimePicker';
import { FieldMessage } from '@/components/FieldMessage';
import { IconButton } from '@/components/IconButton';
import { useDateTimePicker } from '@/components/useDateTimePicker';
import { useTheme } from '@/context/ThemeContext';
import { useToday } from '@/context/TodayContext';
import { getLocalDay } from '@/domain/dates';
import { useFormatters } from '@/hooks/useFormatters';
import { FieldRow } from './FieldRow';
import { SelectField } from './SelectField';

export function DateFields({ campaignId }) {
  const { t } = useTranslation();
  const today = useToday();
  const [campaignType, deadline, visitAt] = useWatch({
    name: ['campaignType', 'deadline', 'visitAt'],
  });
  const conflictMessage = useVisitConflictMessage({ id: campaignId, campaignType, visitAt });

  return (
    <View>
      <FieldRow>
        <DeadlineField />
        {campaignType === 'visit' && <VisitField />}
      </FieldRow>
      {deadline !== '' && deadline < today && (
        <FieldMessage severity="warning" message={t('form.pastDeadline')} />
      )}
      {conflictMessage && <FieldMessage severity="warning" message={conflictMessage} />}
    </View>
  );
}

function DeadlineField() {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const today = useToday();
  const pickDateTime = useDateTimePicker();
  const { field, fieldState } = useController({ name: 'deadline' });

  async function pickDeadline() {
    const value = parseISO(field.value || today);
    const date = await pickDateTime({ title: t('form.deadlinePicker'), mode: 'date', value });
    if (date) field.onChange(getLocalDay(date));
  }

  return (
    <SelectField
      name="deadline"
      icon="calendar-outline"
      text={field.value && formatWeekday(field.value)}
      placeholder={t('form.chooseDate')}
      error={fieldState.error && t(`validation.${fieldState.error.message}`)}
      onPress={pickDeadline}
    />
  );
}

function VisitField() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDayTime } = useFormatters();
  const pickVisitTime = useVisitTimePicker();
  const { field, fieldState } = useController({ name: 'visitAt' });
  const isBooked = field.value !== null;

  async function changeVisitTime() {
    field.onChange((await pickVisitTime(field.value)) ?? field.value);
  }

  return (
    <SelectField
      name="visitAt"
      icon={isBooked ? undefined : 'time-outline'}
      text={isBooked && formatDayTime(field.value)}
      placeholder={t('form.notBooked')}
      error={fieldState.error && t(`validation.${fieldState.error.message}`)}
      onPress={changeVisitTime}
    >
      {isBooked && (
        <IconButton
          icon="close-circle"
          label={t('actions.clearField', { field: t('field.visitAt') })}
          color={colors.textMuted}
          onPress={() => field.onChange(null)}
          style={styles.clearButton}
        />
      )}
    </SelectField>
  );
}

const styles = StyleSheet.create({
  // The touch target overlaps its neighbours, so that the date fits on one line.
  clearButton: { marginLeft: -12, marginRight: -4 },
});
