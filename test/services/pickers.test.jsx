import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { COLORS } from '@/constants/colors';
import { androidPickers } from '@/services/androidPickers';
import { iosPickers } from '@/services/iosPickers';
import { loadOnPlatform } from './loadOnPlatform';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const value = new Date(2027, 2, 10, 12);
const chosenDate = new Date(2027, 2, 12, 12);
const chosenTime = new Date(2027, 2, 12, 18, 30);
const maximumDate = new Date(2027, 2, 12, 15);

beforeEach(() => DateTimePickerAndroid.open.mockReset());

test.each([
  ['ios', 'sheet'],
  ['android', 'dialog'],
])('%s presents pickers in a %s', (platformName, expected) => {
  const { pickers } = loadOnPlatform({ OS: platformName }, () => require('@/services/pickers'));

  expect(pickers.presentation).toBe(expected);
});

describe('iOS DateTimePicker', () => {
  function renderDateTimePicker(props) {
    render(<iosPickers.DateTimePicker mode="datetime" value={value} {...props} />);
    return screen.UNSAFE_getByType(NativeDateTimePicker).props;
  }

  test('is a spinner in the given language and theme', () => {
    expect(
      renderDateTimePicker({ maximumDate, language: 'ko', colorScheme: 'dark' }),
    ).toMatchObject({
      display: 'spinner',
      mode: 'datetime',
      value,
      maximumDate,
      locale: 'ko',
      themeVariant: 'dark',
    });
  });

  test('reports the date without the native event', () => {
    const onChange = jest.fn();

    renderDateTimePicker({ onChange }).onValueChange({ nativeEvent: {} }, chosenDate);

    expect(onChange).toHaveBeenCalledWith(chosenDate);
  });
});

describe('Android openDateTimeDialog', () => {
  /** Answers successive dialogs with `answers`; null cancels one. */
  function openDialogs(options, answers) {
    for (const answer of answers) {
      DateTimePickerAndroid.open.mockImplementationOnce(({ onValueChange, onDismiss }) =>
        answer ? onValueChange({ nativeEvent: {} }, answer) : onDismiss(),
      );
    }
    return androidPickers.openDateTimeDialog({ mode: 'datetime', value, ...options });
  }

  test.each(['date', 'time'])('the %s mode opens one dialog', async (mode) => {
    expect(await openDialogs({ mode }, [chosenDate])).toBe(chosenDate);
    expect(DateTimePickerAndroid.open.mock.calls).toMatchObject([[{ mode, value }]]);
  });

  test('the datetime mode asks for a date and then for a time on that date', async () => {
    expect(await openDialogs({}, [chosenDate, chosenTime])).toBe(chosenTime);
    expect(DateTimePickerAndroid.open.mock.calls).toMatchObject([
      [{ mode: 'date', value }],
      [{ mode: 'time', value: chosenDate }],
    ]);
  });

  test('a time after maximumDate is limited to it', async () => {
    expect(await openDialogs({ maximumDate }, [chosenDate, chosenTime])).toEqual(maximumDate);
  });

  test.each([
    ['date', [null]],
    ['time', [chosenDate, null]],
  ])('cancelling the %s dialog resolves null', async (_mode, answers) => {
    expect(await openDialogs({ maximumDate }, answers)).toBeNull();
  });
});

describe('OptionPicker', () => {
  const options = [
    { value: 'beauty', label: '뷰티' },
    { value: 'food', label: '맛집' },
  ];

  function renderOptionPicker({ OptionPicker }, onChange) {
    const props = { options, value: 'food', onChange, label: '분류', colorScheme: 'dark' };
    render(<OptionPicker {...props} />);
    return screen.UNSAFE_getByType(Picker).props;
  }

  test.each([iosPickers, androidPickers])('lists the options in a $presentation', (pickers) => {
    expect(renderOptionPicker(pickers)).toMatchObject({
      selectedValue: 'food',
      accessibilityLabel: '분류',
      children: options.map((option) => ({ props: option })),
    });
  });

  test.each([iosPickers, androidPickers])('reports the value from a $presentation', (pickers) => {
    const onChange = jest.fn();

    renderOptionPicker(pickers, onChange).onValueChange('beauty', 0);

    expect(onChange).toHaveBeenCalledWith('beauty');
  });

  test("the iOS wheel has the theme's text colour", () => {
    expect(renderOptionPicker(iosPickers).itemStyle).toEqual({ color: COLORS.dark.text });
  });

  test('on Android it is an invisible overlay that opens a titled dialog', () => {
    const { mode, prompt, style } = renderOptionPicker(androidPickers);

    expect({ mode, prompt }).toEqual({ mode: 'dialog', prompt: '분류' });
    expect(StyleSheet.flatten(style)).toEqual({ ...StyleSheet.absoluteFill, opacity: 0.005 });
  });
});
