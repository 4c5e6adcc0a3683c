import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const VARIANT_TOKENS = {
  neutral: { fill: 'surface', content: 'textMuted' },
  selected: { fill: 'selected', content: 'onSelected' },
  tinted: { fill: 'primaryTint', content: 'primary' },
  today: { fill: 'todayTint', content: 'text' },
  raised: { fill: 'background', content: 'primary' },
};

/** A small pill button inside a full-size touch target. */
export function Chip({ label, variant = 'tinted', isBusy, onPress, ...touchableProps }) {
  const { colors } = useTheme();
  const { fill, content } = VARIANT_TOKENS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={styles.target}
      {...touchableProps}
    >
      <View style={[styles.chip, { backgroundColor: colors[fill] }]}>
        {isBusy ? (
          <ActivityIndicator color={colors[content]} />
        ) : (
          <AppText variant="label" color={colors[content]} numberOfLines={1}>
            {label}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  chip: {
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: RADII.pill,
  },
});
