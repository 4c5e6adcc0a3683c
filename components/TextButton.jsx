import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export function TextButton({
  label,
  variant = 'bodyStrong',
  color,
  style,
  onPress,
  ...touchableProps
}) {
  const { colors } = useTheme();
  return (
    <Touchable onPress={() => onPress()} style={[styles.button, style]} {...touchableProps}>
      <AppText variant={variant} color={color ?? colors.primary}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
