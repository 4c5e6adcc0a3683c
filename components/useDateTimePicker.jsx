import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/context/ServicesContext';
import { useShowSheet } from '@/context/SheetContext';
import { useTheme } from '@/context/ThemeContext';
import { Button } from './Button';
import { SheetHeader } from './SheetHeader';

/**
 * Returns `pickDateTime({ title, mode, value, maximumDate })`, which opens Android's dialog or a
 * sheet around the inline picker. It resolves to a Date, or to nothing when the user cancels.
 */
export function useDateTimePicker() {
  const { pickers } = useServices();
  const showSheet = useShowSheet();
  return (options) =>
    pickers.presentation === 'dialog'
      ? pickers.openDateTimeDialog(options)
      : showSheet(DateTimeSheet, options);
}

function DateTimeSheet({ title, mode, value, maximumDate, onClose }) {
  const { t, i18n } = useTranslation();
  const { colorScheme } = useTheme();
  const { DateTimePicker } = useServices().pickers;
  const [date, setDate] = useState(value);

  return (
    <>
      <SheetHeader title={title} />
      <DateTimePicker
        mode={mode}
        value={date}
        maximumDate={maximumDate}
        language={i18n.language}
        colorScheme={colorScheme}
        onChange={setDate}
      />
      <Button label={t('actions.done')} onPress={() => onClose(date)} />
    </>
  );
}
