import { StyleSheet, View } from 'react-native';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';

/** The surface with rounded top corners that lies over a coloured header or a scrim. */
export function SheetSurface({ style, children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.surface, { backgroundColor: colors.background }, style]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  surface: {
    overflow: 'hidden',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
});
