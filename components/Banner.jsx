import { StyleSheet, View } from 'react-native';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextButton } from './TextButton';

/** A warning that stays on the screen. `action` is `{ label, onPress }`. */
export function Banner({ icon, message, action, style }) {
  const { colors } = useTheme();
  useAnnouncement(message);

  return (
    <View role="alert" style={[styles.banner, { backgroundColor: colors.urgentTint }, style]}>
      <Icon name={icon} color={colors.urgent} />
      <AppText variant="caption" color={colors.text} style={styles.message}>
        {message}
      </AppText>
      {action && <TextButton variant="label" color={colors.urgent} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    borderRadius: RADII.card,
  },
  message: { flex: 1, paddingVertical: 12 },
});
