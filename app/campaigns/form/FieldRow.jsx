import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrow } from '@/hooks/useIsNarrow';

/** Fields side by side, or one above the other on a narrow screen. */
export function FieldRow({ children }) {
  const isNarrow = useIsNarrow();
  return (
    <View style={isNarrow ? styles.column : styles.row}>
      {Children.toArray(children).map((field) => (
        <View key={field.key} style={!isNarrow && styles.cell}>
          {field}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  column: { gap: 12 },
  cell: { flex: 1 },
});
