/** The notes, and the optional fields, which stay collapsed until asked for or filled. */
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldMessage } from '@/components/FieldMessage';
import { LengthCounter } from '@/components/LengthCounter';
import { SectionHeader } from '@/components/SectionHeader';
import { TextButton } from '@/components/TextButton';
import { MAX_LENGTHS } from '@/domain/campaign';
import { AmountField, FormTextField, UrlField } from './FormTextField';
import { useHasBeenTrue } from './useHasBeenTrue';

export function NotesAndExtraFields() {
  const { t } = useTranslation();
  const [isRequested, setIsRequested] = useState(false);
  const [notes, ...extraValues] = useWatch({
    name: ['notes', 'spentAmount', 'campaignUrl', 'bookingUrl', 'postUrl'],
  });
  const isExpanded = useHasBeenTrue(isRequested || extraValues.some(Boolean));

  return (
    <>
      {isExpanded && <ExtraFields />}
      <View>
        <SectionHeader title={t('field.notes')}>
          {!isExpanded && (
            <TextButton
              variant="label"
              label={t('form.addExtras')}
              onPress={() => setIsRequested(true)}
            />
          )}
        </SectionHeader>
        <FormTextField
          name="notes"
          multiline
          label={undefined}
          aria-label={t('field.notes')}
          placeholder={t('form.notesPlaceholder')}
        />
        <LengthCounter length={notes.length} maxLength={MAX_LENGTHS.notes} />
      </View>
    </>
  );
}

function ExtraFields() {
  const { t } = useTranslation();
  const isVisit = useWatch({ name: 'campaignType' }) === 'visit';

  return (
    <View>
      <SectionHeader title={t('form.extrasSection')} />
      <View style={styles.fields}>
        <UrlField name="campaignUrl" nextField={isVisit ? 'bookingUrl' : 'postUrl'} />
        {isVisit && <UrlField name="bookingUrl" nextField="postUrl" />}
        <UrlField name="postUrl" nextField="spentAmount" />
        <View>
          <AmountField name="spentAmount" enterKeyHint="done" />
          <FieldMessage severity="info" message={t('form.spentHint')} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 12 },
});
