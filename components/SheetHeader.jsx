import { StyleSheet, View } from 'react-native';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

export function SheetHeader({ icon, title, message, isDestructive }) {
  const { colors } = useTheme();
  useAnnouncement(title);

  return (
    <View style={styles.header}>
      {icon && (
        <IconTile
          icon={icon}
          color={isDestructive ? colors.danger : colors.primary}
          backgroundColor={isDestructive ? colors.dangerTint : colors.primaryTint}
          style={styles.icon}
        />
      )}
      <AppText variant="sheetTitle" role="heading">
        {title}
      </AppText>
      {message && <AppText color={colors.textMuted}>{message}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 8, marginBottom: 4 },
  icon: { width: 52, height: 52, marginBottom: 4, borderRadius: RADII.pill },
});
