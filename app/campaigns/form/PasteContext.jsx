/** Fills the form from a parsed notice, and remembers what it filled, for the marks and for Undo. */
import { createContext, use, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { convertToFormValue, STORE_FIELDS } from '@/domain/campaignForm';

const PasteContext = createContext(null);

export function PasteProvider({ children }) {
  const { getValues, setValue, formState } = useFormContext();
  /** The form value that the last paste wrote to each field, or null before a paste. */
  const [pastedValues, setPastedValues] = useState(null);

  const isEdited = (name) => getValues(name) !== formState.defaultValues[name];

  /** A paste neither replaces an edited field nor hides one by changing the campaign type. */
  function canFill(name) {
    return !isEdited(name) && !(name === 'campaignType' && STORE_FIELDS.some(isEdited));
  }

  function fillForm(noticeFields) {
    const values = {};
    for (const name of Object.keys(noticeFields).filter(canFill)) {
      values[name] = convertToFormValue(name, noticeFields[name]);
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
