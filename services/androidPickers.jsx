/** Android pickers are system dialogs, which follow the device's theme and language. */
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { min } from 'date-fns/min';
import { StyleSheet } from 'react-native';
import { renderPickerItems } from './renderPickerItems';

export const androidPickers = { presentation: 'dialog', openDateTimeDialog, OptionPicker };

/** Resolves the chosen Date, or null when the user cancels. */
async function openDateTimeDialog({ mode, value, maximumDate }) {
  if (mode !== 'datetime') return openDialog({ mode, value, maximumDate });

  // Android has no combined dialog, and its time dialog has no maximum.
  const date = await openDialog({ mode: 'date', value, maximumDate });
  if (!date) return null;
  const dateTime = await openDialog({ mode: 'time', value: date });
  return dateTime && maximumDate ? min([dateTime, maximumDate]) : dateTime;
}

function openDialog(options) {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

/** An invisible touch target that covers its parent, which draws the field. */
function OptionPicker({ options, value, onChange, label }) {
  return (
    <Picker
      mode="dialog"
      prompt={label}
      selectedValue={value}
      onValueChange={(selectedValue) => onChange(selectedValue)}
      accessibilityLabel={label}
      style={[StyleSheet.absoluteFill, styles.invisible]}
    >
      {renderPickerItems(options)}
    </Picker>
  );
}

const styles = StyleSheet.create({
  // TalkBack skips a view whose opacity is exactly 0.
  invisible: { opacity: 0.005 },
});
