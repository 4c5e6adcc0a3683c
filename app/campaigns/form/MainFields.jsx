/** The fields that every campaign has: title, category, platform, dates and amounts. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CategoryField } from './CategoryField';
import { DateFields } from './DateFields';
import { FieldRow } from './FieldRow';
import { AmountField, FormTextField } from './FormTextField';
import { PlatformSuggestions } from './PlatformSuggestions';

export function MainFields({ campaignId }) {
  const { t } = useTranslation();
  const [isPlatformFocused, setIsPlatformFocused] = useState(false);

  return (
    <>
      <FormTextField name="title" nextField="platform" placeholder={t('form.titlePlaceholder')} />
      <View>
        <FieldRow>
          <CategoryField />
          <FormTextField
            name="platform"
            nextField="benefitValue"
            onFocus={() => setIsPlatformFocused(true)}
            onBlur={() => setIsPlatformFocused(false)}
          />
        </FieldRow>
        {isPlatformFocused && <PlatformSuggestions />}
      </View>
      <DateFields campaignId={campaignId} />
      <FieldRow>
        <AmountField name="benefitValue" nextField="paybackAmount" />
        <AmountField name="paybackAmount" enterKeyHint="done" />
      </FieldRow>
    </>
  );
}
