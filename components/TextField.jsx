import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { Field } from './Field';

/** These iOS keypads have no return key. React Native adds a button, labelled in English. */
const KEYPAD_MODES = ['numeric', 'tel'];

/**
 * A text input in a Field, with optional `prefix` and `suffix` elements. Callers must not pass
 * `maxLength` or rewrite the text while it is typed: both break Hangul composition.
 */
export function TextField({
  label,
  labelSuffix,
  error,
  backgroundColor,
  prefix,
  suffix,
  style,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const { t } = useTranslation();
  const { colors, textStyles } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // On iOS a line height pushes the text of a single-line input off centre.
  const { lineHeight, ...textStyle } = textStyles.input;
  const { inputMode, enterKeyHint } = inputProps;
  const keypadLabel = KEYPAD_MODES.includes(inputMode) ? t(`actions.${enterKeyHint}`) : undefined;

  function handleFocus() {
    setIsFocused(true);
    onFocus?.();
  }

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field {...{ label, labelSuffix, error, isFocused, backgroundColor, style }}>
      {prefix && <View style={styles.prefix}>{prefix}</View>}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        inputAccessoryViewButtonLabel={keypadLabel}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[
          styles.input,
          textStyle,
          prefix && styles.afterPrefix,
          suffix && styles.beforeSuffix,
          inputProps.multiline && [styles.multiline, { lineHeight }],
        ]}
        {...inputProps}
      />
      {suffix && <View style={styles.suffix}>{suffix}</View>}
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, padding: 12, outlineWidth: 0, outlineStyle: 'solid' },
  afterPrefix: { paddingLeft: 8 },
  beforeSuffix: { paddingRight: 4 },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  prefix: { marginLeft: 12 },
  suffix: { marginRight: 4 },
});
