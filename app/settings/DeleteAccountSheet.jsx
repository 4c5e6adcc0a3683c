/** Asks for the typed confirmation and, if the last sign-in is not recent, for a new sign-in. */
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { PasswordField } from '@/components/PasswordField';
import { SheetHeader } from '@/components/SheetHeader';
import { TextField } from '@/components/TextField';
import { useIsOnline } from '@/context/NetworkContext';
import { useServices } from '@/context/ServicesContext';
import { useSession, useSessionManager } from '@/context/SessionContext';
import { showErrorToast } from '@/context/toasts';
import { getErrorKey } from '@/domain/ServiceError';
import { useCampaigns } from '@/hooks/useCampaigns';

export function DeleteAccountSheet({ onClose }) {
  const { t } = useTranslation();
  const { auth, socialSignIn } = useServices();
  const { email, providerId } = useSession().user;
  const { deleteAccount } = useSessionManager();
  const campaignCount = useCampaigns().length;
  const isOnline = useIsOnline();
  const [confirmation, setConfirmation] = useState('');
  const [needsPassword, setNeedsPassword] = useState(false);
  const [password, setPassword] = useState('');

  async function authenticateAndDelete() {
    if (needsPassword) return deleteAccount({ providerId, email, password });
    // Revoking Apple's token needs the authorization code of a new sign-in.
    if (providerId !== 'apple.com' && (await auth.hasRecentSignIn())) return deleteAccount(null);
    if (providerId === 'password') return setNeedsPassword(true);
    const credentials = await socialSignIn.requestCredentials(providerId);
    return credentials && deleteAccount(credentials);
  }

  // A toast, because the user can dismiss the sheet while the request is running.
  const deletion = useMutation({
    mutationFn: authenticateAndDelete,
    onError: (error) => showErrorToast(`${t('deleteAccount.failed')} ${t(getErrorKey(error))}`),
  });
  const keyword = t('deleteAccount.keyword');
  const isConfirmed = confirmation.normalize('NFC').trim().toUpperCase() === keyword;
  const canDelete = isOnline && isConfirmed && !(needsPassword && password === '');

  return (
    <>
      <SheetHeader
        isDestructive
        icon="trash-outline"
        title={t('deleteAccount.title')}
        message={t('deleteAccount.message', { count: campaignCount })}
      />
      <TextField
        label={t('deleteAccount.typeKeyword', { keyword })}
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {needsPassword && (
        <PasswordField
          label={t('deleteAccount.enterPassword')}
          value={password}
          onChangeText={setPassword}
          enterKeyHint="done"
          autoFocus
        />
      )}
      {!isOnline && <Banner icon="cloud-offline-outline" message={t('deleteAccount.offline')} />}
      <Button
        variant="danger"
        label={t('deleteAccount.action')}
        disabled={!canDelete}
        isBusy={deletion.isPending}
        onPress={deletion.mutate}
      />
      <Button
        variant="outline"
        label={t('deleteAccount.cancel')}
        disabled={deletion.isPending}
        onPress={onClose}
      />
    </>
  );
}
