import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/context/ThemeContext';
import { OfflineBanner } from './OfflineBanner';

/** The root of every screen: its background, status bar, top inset and the Offline banner. */
export function Screen({ backgroundColor, statusBarStyle = 'auto', children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, backgroundColor: backgroundColor ?? colors.background },
      ]}
    >
      {isFocused && <StatusBar style={statusBarStyle} />}
      <OfflineBanner />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
