/**
 * Draws the one bottom sheet above the app. It is a view and not a native modal, so toasts stay
 * visible over it and a system dialog can open while it closes.
 */
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN } from '@/constants/layout';
import { useServices } from '@/context/ServicesContext';
import { SheetContext } from '@/context/SheetContext';
import { useTheme } from '@/context/ThemeContext';
import { hideToast } from '@/context/toasts';
import { SheetSurface } from './SheetSurface';

const TRANSITION_MS = 180;

export function SheetHost({ children }) {
  const [sheet, setSheet] = useState(null);

  const showSheet = useCallback((Content, props) => {
    Keyboard.dismiss();
    hideToast();
    return new Promise((resolve) => {
      function closeSheet(result) {
        setSheet(null);
        resolve(result);
      }
      setSheet({ content: <Content {...props} onClose={closeSheet} />, closeSheet });
    });
  }, []);

  return (
    <SheetContext value={showSheet}>
      <View collapsable={false} style={styles.app} aria-hidden={sheet !== null}>
        {children}
      </View>
      {sheet && <SheetOverlay onDismiss={() => sheet.closeSheet()}>{sheet.content}</SheetOverlay>}
    </SheetContext>
  );
}

function SheetOverlay({ onDismiss, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { device, notifications } = useServices();
  const insets = useSafeAreaInsets();

  useEffect(
    () =>
      device.subscribeToBackButton(() => {
        onDismiss();
        return true;
      }),
    [device, onDismiss],
  );
  useEffect(() => notifications.subscribeToTaps(onDismiss), [notifications, onDismiss]);

  return (
    <Animated.View
      entering={FadeIn.duration(TRANSITION_MS)}
      exiting={FadeOut.duration(TRANSITION_MS)}
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.app}>
        <Pressable
          role="button"
          aria-label={t('actions.close')}
          onPress={onDismiss}
          style={[styles.scrim, { minHeight: insets.top + 8 }]}
        />
        <Animated.View entering={FadeInDown.duration(TRANSITION_MS)} style={styles.sheet}>
          <SheetSurface style={styles.sheet}>
            <ScrollView
              bounces={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 12 }]}
            >
              {children}
            </ScrollView>
          </SheetSurface>
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  scrim: { flexGrow: 1 },
  sheet: { flexShrink: 1 },
  content: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingTop: 24 },
});
