import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A row of a Panel. It is a button if `onPress` is given. `children` sit at its end. */
export function PanelRow({ icon, label, caption, color, onPress, children }) {
  const content = (
    <>
      <Icon name={icon} color={color} />
      <View style={styles.text}>
        <AppText color={color}>{label}</AppText>
        {caption && (
          <AppText variant="caption" numberOfLines={3}>
            {caption}
          </AppText>
        )}
      </View>
      {children}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 52, paddingVertical: 8 },
  text: { flex: 1 },
});
