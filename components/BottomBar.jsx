import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';

const VERTICAL_PADDING = 12;

/** The row of main actions at the bottom of a screen, clear of the home indicator. */
export function BottomBar({ children }) {
  const { colors } = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom + VERTICAL_PADDING;
  const colorStyle = { backgroundColor: colors.background, borderColor: colors.border };
  return <View style={[styles.bar, colorStyle, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: VERTICAL_PADDING,
    borderTopWidth: 1,
  },
});
