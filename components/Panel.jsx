import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';

/** A rounded group of rows with a line between each two. */
export function Panel({ children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.panel, { backgroundColor: colors.surface }]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: 16, paddingVertical: 4, borderRadius: RADII.panel },
  divider: { height: 1 },
});
