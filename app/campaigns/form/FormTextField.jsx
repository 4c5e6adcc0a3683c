import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { LengthCounter } from '@/components/LengthCounter';
import { TextField } from '@/components/TextField';
import { MAX_LENGTHS } from '@/domain/campaign';
import { convertToFormValue } from '@/domain/campaignForm';
import { campaignSchema } from '@/domain/campaignSchema';
import { useInputProps } from '@/hooks/useInputProps';
import { usePastedMark } from './usePastedMark';

/** The text input of the form field `name`. Its return key moves to `nextField`, if given. */
export function FormTextField({ name, nextField, maxLength = MAX_LENGTHS[name], ...fieldProps }) {
  const { t } = useTranslation();
  const { setFocus } = useFormContext();
  const inputProps = useInputProps({ name, maxLength });
  const { backgroundColor, labelSuffix } = usePastedMark(name);
  const returnKeyProps = nextField && {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => setFocus(nextField),
  };

  return (
    <TextField
      label={t(`field.${name}`)}
      backgroundColor={backgroundColor}
      labelSuffix={
        <>
          {labelSuffix}
          {maxLength && <LengthCounter length={inputProps.value.length} maxLength={maxLength} />}
        </>
      }
      {...inputProps}
      {...returnKeyProps}
      {...fieldProps}
    />
  );
}

/** On blur it shows the value as it will be stored (`3만원` as `30,000`), or its error. */
function NormalizingField({ name, ...fieldProps }) {
  const { getValues, setValue, trigger } = useFormContext();

  function normalizeValue() {
    const result = campaignSchema.shape[name].safeParse(getValues(name));
    if (result.success)
      setValue(name, convertToFormValue(name, result.data), { shouldDirty: true });
    trigger(name);
  }

  return <FormTextField name={name} onBlur={normalizeValue} {...fieldProps} />;
}

export function AmountField(fieldProps) {
  return (
    <NormalizingField
      inputMode="numeric"
      placeholder="0"
      prefix={<AppText variant="input">₩</AppText>}
      {...fieldProps}
    />
  );
}

export function PhoneField(fieldProps) {
  return <NormalizingField inputMode="tel" autoComplete="off" {...fieldProps} />;
}

export function UrlField(fieldProps) {
  return (
    <NormalizingField
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      placeholder="https://"
      maxLength={MAX_LENGTHS.url}
      {...fieldProps}
    />
  );
}
