import { Text } from 'react-native';
import { useTheme } from '@/context/ThemeContext';

/** Text in one of the variants of constants/typography.js. */
export function AppText({ variant = 'body', color, style, ...textProps }) {
  const { textStyles } = useTheme();
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      style={[textStyles[variant], color && { color }, style]}
      {...textProps}
    />
  );
}
