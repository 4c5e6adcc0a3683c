import { StyleSheet, View } from 'react-native';
import { RADII } from '@/constants/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A small pill of text. `children` follow the label. */
export function Badge({ label, icon, color, backgroundColor, style, children }) {
  return (
    <View style={[styles.badge, { backgroundColor }, style]}>
      {icon && <Icon name={icon} size={12} color={color} testID={`${icon}-icon`} />}
      <AppText variant="chip" color={color} numberOfLines={1}>
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADII.pill,
  },
});
