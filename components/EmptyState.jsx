import { StyleSheet, View } from 'react-native';
import { RADII, SCREEN_MARGIN } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Logo } from './Logo';

/** Explains an empty or failed view. It shows the logo unless `icon` is given. */
export function EmptyState({ icon, title, message, action }) {
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.container}>
      {icon ? (
        <View style={[styles.circle, { backgroundColor: colors.todayTint }]}>
          <Icon name={icon} size={36} />
        </View>
      ) : (
        <Logo width={isNarrow ? 112 : 152} />
      )}
      <AppText variant="cardTitle" style={styles.title}>
        {title}
      </AppText>
      {message && (
        <AppText color={colors.textMuted} style={styles.message}>
          {message}
        </AppText>
      )}
      {action && <Button variant="tinted" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SCREEN_MARGIN,
  },
  circle: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 8,
    borderRadius: RADII.pill,
  },
  title: { marginTop: 8, textAlign: 'center' },
  message: { marginTop: 4, textAlign: 'center' },
  action: { marginTop: 16 },
});
