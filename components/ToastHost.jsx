/** Draws the toasts of context/toasts.js above the bottom bars and the keyboard. */
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { RADII, SCREEN_MARGIN } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextButton } from './TextButton';

const TOAST_TYPES = {
  success: (toast) => <ToastCard icon="checkmark-circle" toast={toast} />,
  error: (toast) => <ToastCard icon="alert-circle" toast={toast} />,
};

/** These leave the floating button, and the Save bar above an open keyboard, free to tap. */
const BOTTOM_OFFSET = 140;
const KEYBOARD_OFFSET = 88;

/** The library's own keyboard handling covers only iOS. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  return (
    <Toast
      config={TOAST_TYPES}
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={Math.max(insets.bottom + BOTTOM_OFFSET, keyboardHeight + KEYBOARD_OFFSET)}
    />
  );
}

/** The action is not `cancelable`, or the toast's swipe would take any tap that moves slightly. */
function ToastCard({ icon, toast }) {
  const { colors } = useTheme();
  const { action } = toast.props;

  function runAction() {
    toast.hide();
    action.onPress();
  }

  return (
    <View
      aria-hidden={!toast.isVisible}
      style={[
        styles.toast,
        { backgroundColor: colors.inverse, boxShadow: `0 4px 16px ${colors.shadow}` },
      ]}
    >
      <Icon name={icon} color={colors.brandYellow} />
      <AppText color={colors.onInverse} style={styles.message}>
        {toast.text1}
      </AppText>
      {action && (
        <TextButton
          label={action.label}
          color={colors.brandYellow}
          cancelable={false}
          onPress={runAction}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: 16,
    borderRadius: RADII.card,
  },
  message: { flex: 1, paddingVertical: 16 },
});
