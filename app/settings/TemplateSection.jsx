/** The reservation message editor. It saves as the user types, so there is no Save to forget. */
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { Chip } from '@/components/Chip';
import { LengthCounter } from '@/components/LengthCounter';
import { SectionHeader } from '@/components/SectionHeader';
import { TextField } from '@/components/TextField';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { PLACEHOLDERS } from '@/domain/reservationMessage';
import { MAX_TEMPLATE_LENGTH } from '@/domain/settings';
import { useSaveSettings, useSettings } from '@/hooks/useSettings';
import { MessagePreview } from './MessagePreview';

const AUTOSAVE_DELAY_MS = 600;

export function TemplateSection() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { smsTemplate } = useSettings();
  const saveSettingsDebounced = useDebouncedCallback(useSaveSettings(), AUTOSAVE_DELAY_MS);
  const selectionRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  // The typed text, held until it is stored and the field has lost focus, so that a sync event
  // cannot replace it.
  const [draft, setDraft] = useState(null);
  if (!isFocused && draft === smsTemplate) setDraft(null);

  const template = draft ?? (smsTemplate || t('template.default'));
  const isTooLong = template.length > MAX_TEMPLATE_LENGTH;

  function changeTemplate(text) {
    setDraft(text);
    if (text.length <= MAX_TEMPLATE_LENGTH) saveSettingsDebounced({ smsTemplate: text });
  }

  function insertPlaceholder(placeholder) {
    const { start, end } = selectionRef.current ?? { start: template.length, end: template.length };
    const cursorIndex = start + placeholder.length;
    selectionRef.current = { start: cursorIndex, end: cursorIndex };
    changeTemplate(template.slice(0, start) + placeholder + template.slice(end));
  }

  function handleBlur() {
    setIsFocused(false);
    saveSettingsDebounced.flush();
  }

  return (
    <View>
      <SectionHeader title={t('template.title')}>
        <LengthCounter length={template.length} maxLength={MAX_TEMPLATE_LENGTH} />
      </SectionHeader>
      <View style={[styles.editor, { backgroundColor: colors.surface }]}>
        <TextField
          multiline
          aria-label={t('template.title')}
          placeholder={t('template.default')}
          backgroundColor={colors.background}
          value={template}
          error={isTooLong && t('template.tooLong', { maxLength: MAX_TEMPLATE_LENGTH })}
          onChangeText={changeTemplate}
          onSelectionChange={(event) => (selectionRef.current = event.nativeEvent.selection)}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
        />
        <View style={styles.placeholders}>
          {PLACEHOLDERS.map((name) => (
            <Chip
              key={name}
              variant="raised"
              label={t(`template.placeholder.${name}`)}
              onPress={() => insertPlaceholder(`{${name}}`)}
            />
          ))}
        </View>
        <MessagePreview template={template} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: 4, padding: 12, borderRadius: RADII.panel },
  placeholders: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
