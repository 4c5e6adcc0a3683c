/** iOS pickers are inline wheels, which the caller presents in a sheet. */
import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { StyleSheet } from 'react-native';
import { COLORS } from '@/constants/colors';
import { renderPickerItems } from './renderPickerItems';

export const iosPickers = { presentation: 'sheet', DateTimePicker, OptionPicker };

/** The spinner is the only display that follows `locale` reliably. */
function DateTimePicker({ mode, value, onChange, maximumDate, language, colorScheme }) {
  return (
    <NativeDateTimePicker
      display="spinner"
      mode={mode}
      value={value}
      onValueChange={(_event, date) => onChange(date)}
      maximumDate={maximumDate}
      locale={language}
      themeVariant={colorScheme}
      style={styles.dateTimePicker}
    />
  );
}

function OptionPicker({ options, value, onChange, label, colorScheme }) {
  return (
    <Picker
      selectedValue={value}
      onValueChange={(selectedValue) => onChange(selectedValue)}
      accessibilityLabel={label}
      itemStyle={{ color: COLORS[colorScheme].text }}
    >
      {renderPickerItems(options)}
    </Picker>
  );
}

const styles = StyleSheet.create({
  dateTimePicker: { alignSelf: 'center', maxWidth: '100%' },
});
