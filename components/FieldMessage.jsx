import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';

const SEVERITY_STYLES = {
  error: { icon: 'alert-circle', token: 'danger' },
  warning: { icon: 'warning-outline', token: 'warning' },
  success: { icon: 'checkmark-circle', token: 'primary' },
  info: { icon: 'information-circle-outline', token: 'textMuted' },
};

/** A line of feedback under a field. */
export function FieldMessage({ severity, message }) {
  const { colors } = useTheme();
  const { icon, token } = SEVERITY_STYLES[severity];
  useAnnouncement(severity !== 'info' && message);

  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} color={colors[token]} style={styles.icon} />
      <AppText variant="caption" color={colors[token]} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 4, marginTop: 4 },
  icon: { marginTop: 1 },
  message: { flexShrink: 1 },
});
