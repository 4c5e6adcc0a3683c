import { Pressable, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '@/constants/layout';

/** The base of every control: at least 44 points high, and dimmed while pressed or disabled. */
export function Touchable({ style, disabled, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
