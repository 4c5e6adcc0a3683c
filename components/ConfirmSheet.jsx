import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { SheetHeader } from './SheetHeader';

/** Asks a question and closes with true when the user confirms. */
export function ConfirmSheet({ confirmLabel, cancelLabel, onClose, ...headerProps }) {
  const { t } = useTranslation();
  return (
    <>
      <SheetHeader {...headerProps} />
      <Button
        label={confirmLabel}
        variant={headerProps.isDestructive ? 'danger' : 'primary'}
        onPress={() => onClose(true)}
      />
      <Button label={cancelLabel ?? t('actions.cancel')} variant="outline" onPress={onClose} />
    </>
  );
}
