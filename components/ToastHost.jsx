/** Draws the toasts of context/toasts.js: errors at the top, and the others near the bottom. */
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { RADII, SCREEN_MARGIN } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextButton } from './TextButton';

const TYPE_TOKENS = {
  success: { icon: 'checkmark-circle', fill: 'inverse', text: 'onInverse', accent: 'brandYellow' },
  error: { icon: 'alert-circle', fill: 'danger', text: 'onDanger', accent: 'onDanger' },
};

const renderToast = (toast) => <ToastCard toast={toast} />;
const TOAST_CONFIG = { success: renderToast, error: renderToast };

/** These leave the floating button, and the Save bar above an open keyboard, free to tap. */
const BOTTOM_OFFSET = 140;
const KEYBOARD_OFFSET = 88;

/** The library's own keyboard handling covers only iOS. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + 4}
      avoidKeyboard={false}
      bottomOffset={Math.max(insets.bottom + BOTTOM_OFFSET, keyboardHeight + KEYBOARD_OFFSET)}
    />
  );
}

/** The action is not `cancelable`, or the toast's swipe would take any tap that moves slightly. */
function ToastCard({ toast }) {
  const { colors } = useTheme();
  const { icon, fill, text, accent } = TYPE_TOKENS[toast.type];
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
        { backgroundColor: colors[fill], boxShadow: `0 4px 16px ${colors.shadow}` },
      ]}
    >
      <Icon name={icon} color={colors[accent]} />
      <AppText color={colors[text]} style={styles.message}>
        {toast.text1}
      </AppText>
      {action && (
        <TextButton
          label={action.label}
          color={colors[accent]}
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
