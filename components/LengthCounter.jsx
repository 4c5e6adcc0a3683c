import { StyleSheet } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { AppText } from './AppText';

const VISIBLE_FROM_RATIO = 0.8;

/** Shows `length/maxLength` once a text approaches its limit. */
export function LengthCounter({ length, maxLength }) {
  const { colors } = useTheme();
  if (length < maxLength * VISIBLE_FROM_RATIO) return null;
  return (
    <AppText
      variant="caption"
      color={length > maxLength ? colors.danger : undefined}
      style={styles.counter}
    >
      {length}/{maxLength}
    </AppText>
  );
}

const styles = StyleSheet.create({
  counter: { marginLeft: 'auto' },
});
