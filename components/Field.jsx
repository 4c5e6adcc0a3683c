import { StyleSheet, View } from 'react-native';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { AppText } from './AppText';
import { FieldMessage } from './FieldMessage';

/** The frame of a form control: its label, its rounded box around `children`, and its error. */
export function Field({ label, labelSuffix, error, isFocused, backgroundColor, style, children }) {
  const { colors } = useTheme();
  const fill = backgroundColor ?? colors.surface;
  const borderColor = (error && colors.danger) || (isFocused && colors.primary) || fill;

  return (
    <View style={style}>
      {label && (
        <View style={styles.labelRow}>
          <AppText variant="label" style={styles.label}>
            {label}
          </AppText>
          {labelSuffix}
        </View>
      )}
      <View style={[styles.box, { backgroundColor: fill, borderColor }]}>{children}</View>
      {error && <FieldMessage severity="error" message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 4, marginBottom: 4 },
  label: { flexShrink: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    borderRadius: RADII.card,
    borderWidth: 1.5,
  },
});
