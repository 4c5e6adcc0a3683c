/** Settings: the profile header over the reminder, the message template, data and the account. */
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Screen } from '@/components/Screen';
import { SheetSurface } from '@/components/SheetSurface';
import { SCREEN_MARGIN } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { AccountSection } from './AccountSection';
import { DataSection } from './DataSection';
import { ProfileHeader } from './ProfileHeader';
import { ReminderSection } from './ReminderSection';
import { TemplateSection } from './TemplateSection';

/** Keeps the template's placeholder buttons and preview above the keyboard. */
const KEYBOARD_OFFSET = 148;

export function SettingsScreen() {
  const { colors } = useTheme();
  return (
    <Screen backgroundColor={colors.brandGreen} statusBarStyle="light">
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <ProfileHeader />
        <SheetSurface style={styles.sheet}>
          <ReminderSection />
          <TemplateSection />
          <DataSection />
          <AccountSection />
        </SheetSurface>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  sheet: { flexGrow: 1, gap: 8, padding: SCREEN_MARGIN, paddingTop: 8 },
});
