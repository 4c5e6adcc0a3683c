import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';

/** Replaces a screen whose campaign another device deleted while it was open. */
export function DeletedCampaignScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A screen that is closing after this device's own delete stays blank.
  if (!useIsFocused()) return <Screen />;

  return (
    <Screen>
      <NavigationBar />
      <EmptyState
        icon="trash-outline"
        title={t('deletedElsewhere.title')}
        message={t('deletedElsewhere.message')}
        action={{ label: t('deletedElsewhere.leave'), onPress: navigation.popToTop }}
      />
    </Screen>
  );
}
