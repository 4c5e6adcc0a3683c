/** The address, with a Search button and the result of the last search for the text shown. */
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { FieldMessage } from '@/components/FieldMessage';
import { useIsOnline } from '@/context/NetworkContext';
import { campaignSchema } from '@/domain/campaignSchema';
import { FormTextField } from './FormTextField';

function getFeedback({ address, addressSearch, isOnline }) {
  if (!address) return null;
  const isSearched = addressSearch.variables === address;
  if (isSearched && addressSearch.isSuccess) {
    const { location } = addressSearch.data;
    if (!location) return { severity: 'warning', messageKey: 'location.notFoundHint' };
    if (location.isApproximate) return { severity: 'success', messageKey: 'location.approximate' };
    return { severity: 'success', messageKey: 'location.found' };
  }
  if (!isOnline) return { severity: 'info', messageKey: 'location.searchOffline' };
  if (isSearched && addressSearch.isError)
    return { severity: 'warning', messageKey: 'location.failed' };
  return null;
}

export function AddressField({ addressSearch }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const address = campaignSchema.shape.address.safeParse(useWatch({ name: 'address' })).data;
  const canSearch = Boolean(address) && isOnline && !addressSearch.isPending;
  const feedback = getFeedback({ address, addressSearch, isOnline });

  function searchAddress() {
    if (canSearch) addressSearch.mutate(address);
  }

  return (
    <View>
      <FormTextField
        name="address"
        placeholder={t('form.addressPlaceholder')}
        enterKeyHint="search"
        onSubmitEditing={searchAddress}
        suffix={
          <Chip
            label={t('location.search')}
            isBusy={addressSearch.isPending}
            disabled={!canSearch}
            onPress={searchAddress}
          />
        }
      />
      {feedback && <FieldMessage severity={feedback.severity} message={t(feedback.messageKey)} />}
    </View>
  );
}
