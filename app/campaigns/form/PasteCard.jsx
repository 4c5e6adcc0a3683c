/** Reads the clipboard when tapped and fills the form from it. It saves nothing. */
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { FieldMessage } from '@/components/FieldMessage';
import { Icon } from '@/components/Icon';
import { TextButton } from '@/components/TextButton';
import { Touchable } from '@/components/Touchable';
import { RADII } from '@/constants/layout';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import { useToday } from '@/context/TodayContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { readNoticeFromClipboard } from '@/workflows/readNoticeFromClipboard';
import { usePaste } from './PasteContext';

export function PasteCard() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { clipboard } = useServices();
  const today = useToday();
  const { pastedValues, fillForm, undoPaste } = usePaste();
  const cardStyle = [styles.card, { backgroundColor: colors.brandYellow }];

  const { mutate: pasteNotice, data: notice } = useMutation({
    mutationFn: () => readNoticeFromClipboard(clipboard, today),
    onSuccess: ({ fields }) => fields && fillForm(fields),
    meta: { errorKey: 'errors.unknown' },
  });

  const resultText = pastedValues && t('paste.filled', { count: Object.keys(pastedValues).length });
  useAnnouncement(resultText);

  if (pastedValues) {
    return (
      <View>
        <View style={cardStyle}>
          <CardText icon="sparkles" title={resultText} caption={t('paste.review')} />
          <TextButton label={t('actions.undo')} color={colors.brandGreen} onPress={undoPaste} />
        </View>
        {notice?.fields && !notice.fields.deadline && (
          <FieldMessage severity="warning" message={t('paste.noDeadline')} />
        )}
      </View>
    );
  }

  return (
    <View>
      <Touchable aria-label={t('paste.title')} onPress={() => pasteNotice()} style={cardStyle}>
        <CardText icon="clipboard-outline" title={t('paste.title')} caption={t('paste.caption')} />
        <Icon name="chevron-forward" size={18} color={colors.brandGreen} />
      </Touchable>
      {notice?.errorKey && (
        <FieldMessage severity="warning" message={t(`paste.${notice.errorKey}`)} />
      )}
    </View>
  );
}

function CardText({ icon, title, caption }) {
  const color = useTheme().colors.brandGreen;
  return (
    <>
      <Icon name={icon} size={22} color={color} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={color}>
          {title}
        </AppText>
        <AppText variant="caption" color={color}>
          {caption}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 60,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.card,
  },
  text: { flex: 1 },
});
