/** Campaign Edit: one form for a new campaign (no `id` parameter) and for an existing one. */
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { BottomBar } from '@/components/BottomBar';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { SheetSurface } from '@/components/SheetSurface';
import { TextButton } from '@/components/TextButton';
import { SCREEN_MARGIN } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { DuplicateWarning } from './DuplicateWarning';
import { MainFields } from './MainFields';
import { NotesAndExtraFields } from './NotesAndExtraFields';
import { PasteCard } from './PasteCard';
import { PasteProvider } from './PasteContext';
import { StoreFields } from './StoreFields';
import { useCampaignForm } from './useCampaignForm';

/** Keeps the focused field and its message above the keyboard and the Save bar. */
const KEYBOARD_OFFSET = 148;

export function CampaignEditScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { id, deadline } = route.params ?? {};
  const { form, campaignId, addressSearch, scrollRef, submitForm } = useCampaignForm(id, deadline);

  return (
    <Screen backgroundColor={colors.backdrop} statusBarStyle="light">
      <SheetSurface style={styles.sheet}>
        <View style={styles.header}>
          <TextButton label={t('actions.cancel')} onPress={navigation.goBack} />
          <AppText variant="sectionTitle" role="heading" style={styles.title}>
            {t(id ? 'form.editTitle' : 'form.newTitle')}
          </AppText>
          <View style={styles.headerSpacer} />
        </View>
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={KEYBOARD_OFFSET}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.fields}
        >
          <FormProvider {...form}>
            <PasteProvider>
              {!id && <PasteCard />}
              <DuplicateWarning campaignId={campaignId} />
              <MainFields campaignId={campaignId} />
              <StoreFields addressSearch={addressSearch} />
              <NotesAndExtraFields />
            </PasteProvider>
          </FormProvider>
        </KeyboardAwareScrollView>
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <BottomBar>
            <Button
              label={t('actions.save')}
              isBusy={form.formState.isSubmitting}
              onPress={submitForm}
              style={styles.saveButton}
            />
          </BottomBar>
        </KeyboardStickyView>
      </SheetSurface>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1, marginTop: 8 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 8,
  },
  title: { flexShrink: 0 },
  // About as wide as Cancel, which centres the title wherever there is room.
  headerSpacer: { width: 48, flexShrink: 1 },
  fields: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 24 },
  saveButton: { flex: 1 },
});
