import { useTranslation } from 'react-i18next';
import { StyleSheet, Switch, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Icon } from '@/components/Icon';
import { Panel } from '@/components/Panel';
import { PanelRow } from '@/components/PanelRow';
import { SectionHeader } from '@/components/SectionHeader';
import { useDateTimePicker } from '@/components/useDateTimePicker';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import { useToday } from '@/context/TodayContext';
import { combineDayAndTime } from '@/domain/dates';
import { useFormatters } from '@/hooks/useFormatters';
import { useReminders } from '@/hooks/useReminders';
import { useSaveSettings, useSettings } from '@/hooks/useSettings';

export function ReminderSection() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { linking, notifications } = useServices();
  const { formatTime } = useFormatters();
  const today = useToday();
  const pickDateTime = useDateTimePicker();
  const { reminderTime } = useSettings();
  const saveSettings = useSaveSettings();
  const { isEnabled, isPermissionDenied, setReminderEnabled } = useReminders();

  async function changeTime() {
    const value = combineDayAndTime(today, reminderTime);
    const time = await pickDateTime({ title: t('reminder.timePicker'), mode: 'time', value });
    if (time) saveSettings({ reminderTime: formatTime(time) });
  }

  return (
    <View>
      <SectionHeader title={t('reminder.title')} />
      {isPermissionDenied && (
        <Banner
          icon="notifications-off-outline"
          message={t('reminder.denied')}
          action={{ label: t('reminder.openSettings'), onPress: linking.openSettings }}
          style={styles.banner}
        />
      )}
      <Panel>
        <PanelRow icon="notifications-outline" label={t('reminder.daily')}>
          <Switch
            aria-label={t('reminder.daily')}
            value={isEnabled}
            onValueChange={(value) => setReminderEnabled(value)}
            trackColor={{ false: colors.outline, true: colors.primary }}
            thumbColor={colors.switchThumb}
            style={styles.toggle}
          />
        </PanelRow>
        <PanelRow icon="time-outline" label={t('reminder.time')} onPress={changeTime}>
          <AppText variant="bodyStrong" color={isEnabled ? colors.primary : colors.textMuted}>
            {reminderTime}
          </AppText>
        </PanelRow>
        {isEnabled && notifications.openExactAlarmSettings && (
          <PanelRow
            icon="alarm-outline"
            label={t('reminder.exactAlarm')}
            caption={t('reminder.exactAlarmHint')}
            onPress={notifications.openExactAlarmSettings}
          >
            <Icon name="open-outline" size={18} color={colors.textMuted} />
          </PanelRow>
        )}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: 8 },
  toggle: { alignSelf: 'center' },
});
