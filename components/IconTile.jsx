import { StyleSheet, View } from 'react-native';
import { RADII } from '@/constants/layout';
import { Icon } from './Icon';

export function IconTile({ icon, color, backgroundColor, style }) {
  return (
    <View style={[styles.tile, { backgroundColor }, style]}>
      <Icon name={icon} size={22} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
  },
});
