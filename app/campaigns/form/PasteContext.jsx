/** Fills the form from a parsed notice, and remembers what it filled, for the marks and for Undo. */
import { createContext, use, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { convertToFormValue } from '@/domain/campaignForm';

const PasteContext = createContext(null);

export function PasteProvider({ children }) {
  const { getValues, setValue, formState } = useFormContext();
  /** The form value that the last paste wrote to each field, or null before a paste. */
  const [pastedValues, setPastedValues] = useState(null);

  /** Only fields that still hold their initial value are filled. */
  function fillForm(noticeFields) {
    const values = {};
    for (const [name, storedValue] of Object.entries(noticeFields)) {
      if (getValues(name) !== formState.defaultValues[name]) continue;
      values[name] = convertToFormValue(name, storedValue);
      setValue(name, values[name], { shouldDirty: true, shouldValidate: true });
    }
    setPastedValues(values);
  }

  /** A field that the user has changed since the paste is left alone. */
  function undoPaste() {
    for (const [name, value] of Object.entries(pastedValues)) {
      if (getValues(name) === value)
        setValue(name, formState.defaultValues[name], { shouldDirty: true });
    }
    setPastedValues(null);
  }

  return <PasteContext value={{ pastedValues, fillForm, undoPaste }}>{children}</PasteContext>;
}

export function usePaste() {
  return use(PasteContext);
}

/** Whether the field `name` still holds the value that a paste gave it. */
export function useIsPasted(name) {
  const value = useWatch({ name });
  return usePaste().pastedValues?.[name] === value;
}
