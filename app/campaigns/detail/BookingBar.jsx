/** Call and "Text to reserve". The device's composer sends the text; the app never does. */
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BottomBar } from '@/components/BottomBar';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';
import { useServices } from '@/context/ServicesContext';
import { useShowSheet } from '@/context/SheetContext';
import { useTheme } from '@/context/ThemeContext';
import { useCopyText } from '@/hooks/useCopyText';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { useReservationMessage } from '@/hooks/useReservationMessage';
import { useSettings } from '@/hooks/useSettings';

export function BookingBar({ campaign }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { sms } = useServices();
  const showSheet = useShowSheet();
  const openUrl = useOpenUrl();
  const copyText = useCopyText(t('sms.copied'));
  const message = useReservationMessage(useSettings().smsTemplate, campaign);
  const callNumber = campaign.bookingPhone ?? campaign.phone;

  async function openComposer() {
    if (await sms.openComposer(campaign.phone, message)) return;
    const shouldCopy = await showSheet(ConfirmSheet, {
      icon: 'chatbubble-ellipses-outline',
      title: t('sms.unavailable'),
      message,
      confirmLabel: t('sms.copy'),
    });
    if (shouldCopy) copyText(message);
  }

  return (
    <BottomBar>
      <IconButton
        icon="call-outline"
        label={t('detail.call')}
        disabled={callNumber === null}
        onPress={() => openUrl(`tel:${callNumber}`)}
        style={[styles.callButton, { borderColor: colors.outline }]}
      />
      <Button
        icon="chatbubble-ellipses"
        label={t('sms.send')}
        disabled={campaign.phone === null}
        onPress={openComposer}
        style={styles.textButton}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  callButton: { width: 52, height: 52, alignSelf: 'center', borderWidth: 1 },
  textButton: { flex: 1, paddingHorizontal: 12 },
});
