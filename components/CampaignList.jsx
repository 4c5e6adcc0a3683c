import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { FLOATING_BUTTON_INSET, SCREEN_MARGIN } from '@/constants/layout';
import { ListCell } from './ListCell';

const getCampaignId = (campaign) => campaign.id;

/** FlashList keeps the visible rows in position by default, which hides a row added on top. */
const FIXED_SCROLL_OFFSET = { disabled: true };

/** A virtualised list of campaigns with the screen's margins. */
export function CampaignList({ campaigns, ...listProps }) {
  return (
    <FlashList
      data={campaigns}
      keyExtractor={getCampaignId}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={RowGap}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

function RowGap() {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: FLOATING_BUTTON_INSET },
  gap: { height: 8 },
});
