/** Picker reads the props of its direct children, so the items cannot be a component. */
import { Picker } from '@react-native-picker/picker';

export function renderPickerItems(options) {
  return options.map(({ value, label }) => <Picker.Item key={value} value={value} label={label} />);
}
