/** The campaign type and, for a visit, the store's name, phone numbers and address. */
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { FieldMessage } from '@/components/FieldMessage';
import { SectionHeader } from '@/components/SectionHeader';
import { normalizePhone } from '@/domain/phone';
import { AddressField } from './AddressField';
import { CampaignTypeSwitch } from './CampaignTypeSwitch';
import { FieldRow } from './FieldRow';
import { FormTextField, PhoneField } from './FormTextField';
import { useHasBeenTrue } from './useHasBeenTrue';

export function StoreFields({ addressSearch }) {
  const { t } = useTranslation();
  const { getValues, setValue } = useFormContext();
  const { errors } = useFormState({ name: 'phone' });
  const [campaignType, bookingPhone] = useWatch({ name: ['campaignType', 'bookingPhone'] });
  const hasBookingPhone = useHasBeenTrue(bookingPhone !== '');

  function keepAsBookingPhone() {
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('bookingPhone', normalizePhone(getValues('phone')), options);
    setValue('phone', '', options);
  }

  return (
    <View>
      <SectionHeader title={t('form.storeSection', { context: campaignType })}>
        <CampaignTypeSwitch />
      </SectionHeader>
      {campaignType === 'delivery' && (
        <FieldMessage severity="info" message={t('form.deliveryHint')} />
      )}
      {campaignType === 'visit' && (
        <View style={styles.fields}>
          <FieldRow>
            <FormTextField name="storeName" nextField="phone" />
            <PhoneField name="phone" nextField="address" />
          </FieldRow>
          {errors.phone?.message === 'phoneCallOnly' && (
            <Button
              variant="tinted"
              icon="call-outline"
              label={t('form.keepForCalls')}
              onPress={keepAsBookingPhone}
            />
          )}
          {hasBookingPhone && <PhoneField name="bookingPhone" nextField="address" />}
          <AddressField addressSearch={addressSearch} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 12 },
});
