import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { AppText } from './AppText';

/** A section's title with an optional `caption` beside it. `children` sit at the row's end. */
export function SectionHeader({ title, caption, children }) {
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText variant="sectionTitle" role="heading">
          {title}
        </AppText>
        {caption && <AppText variant="caption">{caption}</AppText>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TOUCH_SIZE,
  },
  text: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
});
