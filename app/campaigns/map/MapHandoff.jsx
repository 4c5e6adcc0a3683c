import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { FieldMessage } from '@/components/FieldMessage';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { RADII } from '@/constants/layout';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import { useCopyText } from '@/hooks/useCopyText';
import { openInMapApp } from '@/workflows/openInMapApp';

/** The address with a copy button, and a button per map app. */
export function MapHandoff({ campaign }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { linking, map } = useServices();
  const copyText = useCopyText(t('map.addressCopied'));
  const { mutate: openProvider } = useMutation({
    mutationFn: (providerId) => openInMapApp({ linking, map }, providerId, campaign),
    meta: { errorKey: 'errors.openFailed' },
  });

  return (
    <View style={styles.container}>
      <View style={styles.addressRow}>
        <View style={styles.address}>
          <AppText>{campaign.address ?? t('location.noAddress')}</AppText>
          {campaign.isLocationApproximate && (
            <FieldMessage severity="warning" message={t('location.approximate')} />
          )}
        </View>
        {campaign.address !== null && (
          <IconButton
            icon="copy-outline"
            label={t('map.copyAddress')}
            backgroundColor={colors.surface}
            onPress={() => copyText(campaign.address)}
          />
        )}
      </View>
      <View style={styles.providers}>
        {map.providerIds.map((providerId) => (
          <Touchable
            key={providerId}
            onPress={() => openProvider(providerId)}
            style={[styles.provider, { backgroundColor: colors.primaryTint }]}
          >
            <Icon name="navigate" color={colors.primary} />
            <AppText variant="chip" color={colors.primary} style={styles.providerName}>
              {t(`map.provider.${providerId}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: 12 },
  addressRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  address: { flex: 1 },
  providers: { flexDirection: 'row', gap: 8 },
  provider: {
    flex: 1,
    alignItems: 'center',
    gap: 4,
    paddingVertical: 12,
    borderRadius: RADII.card,
  },
  providerName: { textAlign: 'center' },
});
