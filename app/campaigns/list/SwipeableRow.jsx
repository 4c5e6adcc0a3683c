import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useDeleteCampaign } from '@/app/campaigns/useDeleteCampaign';
import { AppText } from '@/components/AppText';
import { CampaignCard } from '@/components/CampaignCard';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { RADII, SCREEN_MARGIN } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';

/** A card that reveals Delete when swiped. Screen readers get Delete as an action of the card. */
export const SwipeableRow = memo(function SwipeableRow({ campaign }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const deleteCampaign = useDeleteCampaign();
  const swipeableRef = useRef(null);

  // FlashList reuses this row for other campaigns, which must not inherit an open swipe.
  useEffect(() => {
    swipeableRef.current.reset();
  }, [campaign.id]);

  function requestDelete() {
    swipeableRef.current.close();
    deleteCampaign(campaign);
  }

  const renderDeleteButton = () => (
    <Touchable
      aria-hidden
      testID="swipe-delete"
      onPress={requestDelete}
      style={[styles.deleteButton, { backgroundColor: colors.danger }]}
    >
      <Icon name="trash-outline" color={colors.onDanger} />
      <AppText variant="chip" color={colors.onDanger}>
        {t('actions.delete')}
      </AppText>
    </Touchable>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      containerStyle={styles.container}
      childrenContainerStyle={styles.card}
    >
      <CampaignCard
        campaign={campaign}
        accessibilityActions={[{ name: 'delete', label: t('actions.delete') }]}
        onAccessibilityAction={requestDelete}
      />
    </ReanimatedSwipeable>
  );
});

const styles = StyleSheet.create({
  container: { marginHorizontal: -SCREEN_MARGIN },
  card: { marginHorizontal: SCREEN_MARGIN },
  deleteButton: {
    width: 80,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: 8 - SCREEN_MARGIN,
    marginRight: SCREEN_MARGIN,
    borderRadius: RADII.card,
  },
});
