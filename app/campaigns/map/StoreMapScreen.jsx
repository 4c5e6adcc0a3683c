/** The full map. A tap proposes a new pin, which is stored only on "Save pin". */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CampaignMap, useIsMapAvailable } from '@/app/campaigns/CampaignMap';
import { DeletedCampaignScreen } from '@/app/campaigns/DeletedCampaignScreen';
import { useDiscardPrompt } from '@/app/campaigns/useDiscardPrompt';
import { AppText } from '@/components/AppText';
import { BottomBar } from '@/components/BottomBar';
import { Button } from '@/components/Button';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { RADII, SCREEN_MARGIN } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { getLocationFields, getPin, getStoreName } from '@/domain/storeLocation';
import { useCampaign } from '@/hooks/useCampaigns';
import { useUpdateCampaign } from '@/hooks/useUpdateCampaign';
import { MapHandoff } from './MapHandoff';

export function StoreMapScreen({ route }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const campaign = useCampaign(route.params.id);
  const updateCampaign = useUpdateCampaign();
  const isMapAvailable = useIsMapAvailable();
  const [draftPin, setDraftPin] = useState(null);
  useDiscardPrompt(campaign !== undefined && draftPin !== null);
  if (!campaign) return <DeletedCampaignScreen />;

  const pin = draftPin ?? getPin(campaign);

  async function savePin() {
    if (await updateCampaign(campaign.id, getLocationFields(draftPin))) setDraftPin(null);
  }

  return (
    <Screen>
      <NavigationBar title={getStoreName(campaign)} />
      <View style={styles.fill}>
        <CampaignMap category={campaign.category} pin={pin} onPinChange={setDraftPin} />
        {isMapAvailable && (
          <View style={[styles.hint, { backgroundColor: colors.inverse }]}>
            <AppText variant="label" color={colors.onInverse}>
              {t(pin ? 'map.correctPin' : 'map.setPin')}
            </AppText>
          </View>
        )}
      </View>
      <BottomBar>
        {draftPin ? (
          <>
            <Button
              label={t('actions.cancel')}
              variant="outline"
              onPress={() => setDraftPin(null)}
              style={styles.fill}
            />
            <Button label={t('map.savePin')} onPress={savePin} style={styles.fill} />
          </>
        ) : (
          <MapHandoff campaign={campaign} />
        )}
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hint: {
    position: 'absolute',
    top: 12,
    alignSelf: 'center',
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.card,
    pointerEvents: 'none',
  },
});
