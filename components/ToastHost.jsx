/** Draws the toasts of context/toasts.js above the bottom bars and the keyboard. */
import { StyleSheet, View } from 'react-native';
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

/** Leaves the tab bar and the floating button free to tap. */
const BOTTOM_CLEARANCE = 140;

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast config={TOAST_TYPES} position="bottom" bottomOffset={insets.bottom + BOTTOM_CLEARANCE} />
  );
}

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
      style={[styles.toast, { backgroundColor: colors.inverse }]}
    >
      <Icon name={icon} color={colors.brandYellow} />
      <AppText color={colors.onInverse} style={styles.message}>
        {toast.text1}
      </AppText>
      {action && <TextButton label={action.label} color={colors.brandYellow} onPress={runAction} />}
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
