import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/** The TextField props that bind it to the form field `name`, with its error translated. */
export function useInputProps({ control, name, maxLength }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const error = fieldState.error && t(`validation.${fieldState.error.message}`, { maxLength });
  return { ref, value, onChangeText: onChange, onBlur, error };
}
