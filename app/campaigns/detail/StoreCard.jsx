/** The store's map preview, name, address and numbers. It opens the full map. */
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CampaignMap } from '@/app/campaigns/CampaignMap';
import { AppText } from '@/components/AppText';
import { FieldMessage } from '@/components/FieldMessage';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { getPin, getStoreName } from '@/domain/storeLocation';
import { MissingPinNote } from './MissingPinNote';

export function StoreCard({ campaign }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const pin = getPin(campaign);
  const phones = [campaign.phone, campaign.bookingPhone].filter(Boolean).join(' · ');

  return (
    <View style={[styles.card, { borderColor: colors.border }]}>
      <Touchable
        accessibilityHint={t('map.open')}
        testID="store-card"
        onPress={() => navigation.navigate('StoreMap', { id: campaign.id })}
      >
        {pin && (
          <View style={styles.preview}>
            <CampaignMap category={campaign.category} pin={pin} />
          </View>
        )}
        <View style={styles.row}>
          <View style={styles.text}>
            <AppText variant="bodyStrong">{getStoreName(campaign)}</AppText>
            <AppText variant="caption">{campaign.address ?? t('location.noAddress')}</AppText>
            {phones !== '' && <AppText variant="caption">{phones}</AppText>}
            {campaign.isLocationApproximate && (
              <FieldMessage severity="warning" message={t('location.approximate')} />
            )}
          </View>
          <Icon name="chevron-forward" size={18} color={colors.textMuted} />
        </View>
      </Touchable>
      {campaign.address !== null && !pin && <MissingPinNote campaign={campaign} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', marginTop: 8, borderRadius: RADII.panel, borderWidth: 1 },
  preview: { height: 120, pointerEvents: 'none' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  text: { flex: 1 },
});
