/** Browser stand-ins for the native date and category pickers. */
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';

const INPUTS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  time: { type: 'time', pattern: 'HH:mm' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

export const browserPickers = { presentation: 'sheet', DateTimePicker, OptionPicker };

function DateTimePicker({ mode, value, maximumDate, colorScheme, onChange }) {
  const { colors, textStyles } = useTheme();
  const { type, pattern } = INPUTS[mode];
  const { lineHeight, ...textStyle } = textStyles.input;
  const boxStyle = { padding: 16, border: 0, borderRadius: RADII.card, background: colors.surface };

  return (
    <input
      type={type}
      defaultValue={format(value, pattern)}
      max={maximumDate && format(maximumDate, pattern)}
      onChange={({ target }) => target.value && onChange(parse(target.value, pattern, value))}
      style={{ ...textStyle, ...boxStyle, colorScheme }}
    />
  );
}

function OptionPicker({ options, value, onChange }) {
  return (
    <View style={styles.options}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          variant={option.value === value ? 'selected' : 'neutral'}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
