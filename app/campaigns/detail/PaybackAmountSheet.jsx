import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { SheetHeader } from '@/components/SheetHeader';
import { TextField } from '@/components/TextField';
import { amountSchema } from '@/domain/campaignSchema';
import { useInputProps } from '@/hooks/useInputProps';

const resolver = zodResolver(z.object({ amount: amountSchema }));

/** Asks for the amount when payback is ticked without one, and closes with it. */
export function PaybackAmountSheet({ onClose }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { amount: '' }, resolver });
  const amountProps = useInputProps({ control, name: 'amount' });
  const submitAmount = handleSubmit(({ amount }) => onClose(amount));

  return (
    <>
      <SheetHeader icon="wallet-outline" title={t('progress.paybackPrompt')} />
      <TextField
        {...amountProps}
        label={t('progress.paybackAmount')}
        prefix={<AppText variant="input">₩</AppText>}
        inputMode="numeric"
        enterKeyHint="done"
        autoFocus
        onSubmitEditing={() => submitAmount()}
      />
      <Button label={t('actions.save')} onPress={submitAmount} />
      <Button label={t('actions.cancel')} variant="outline" onPress={onClose} />
    </>
  );
}
