import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_TOKENS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  tinted: { fill: 'primaryTint', content: 'primary' },
  danger: { fill: 'danger', content: 'onDanger' },
  outline: { fill: 'background', content: 'text', border: 'outline' },
  apple: { fill: 'appleButton', content: 'onAppleButton' },
};

/** A pill button. `icon` is an Ionicons name; `logo` is an element that takes its position. */
export function Button({
  label,
  variant = 'primary',
  icon,
  logo,
  isBusy,
  disabled,
  style,
  onPress,
}) {
  const { colors } = useTheme();
  const { fill, content, border = fill } = VARIANT_TOKENS[variant];
  const symbol = icon ? <Icon name={icon} color={colors[content]} /> : logo;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[fill], borderColor: colors[border] }, style]}
    >
      {isBusy ? <ActivityIndicator color={colors[content]} /> : symbol}
      <AppText variant="cardTitle" color={colors[content]} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 52,
    paddingHorizontal: 20,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
