/** Shows toasts, which components/ToastHost.jsx draws. `action` is `{ label, onPress }`. */
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const VISIBLE_MS = 4000;
const VISIBLE_WITH_ACTION_MS = 8000;

function showToast(type, message, action) {
  const visibilityTime = action ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS;
  const position = type === 'error' ? 'top' : 'bottom';
  Toast.show({ type, position, text1: message, props: { action }, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessToast(message, action) {
  showToast('success', message, action);
}

export function showErrorToast(message, action) {
  showToast('error', message, action);
}

export function hideToast() {
  Toast.hide();
}
