import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADII } from '@/constants/layout';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A round button. `label` is read by screen readers only. */
export function IconButton({ icon, label, color, backgroundColor, disabled, style, onPress }) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }, style]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
