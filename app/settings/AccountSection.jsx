import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Panel } from '@/components/Panel';
import { PanelRow } from '@/components/PanelRow';
import { SectionHeader } from '@/components/SectionHeader';
import { useSessionQuery } from '@/context/QueryContext';
import { useSessionManager } from '@/context/SessionContext';
import { useShowSheet } from '@/context/SheetContext';
import { useTheme } from '@/context/ThemeContext';
import { DeleteAccountSheet } from './DeleteAccountSheet';

export function AccountSection() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const sessionManager = useSessionManager();
  const showSheet = useShowSheet();
  const pendingCount = useSessionQuery('pendingCount');
  const { mutate: signOut } = useMutation({
    mutationFn: () => sessionManager.signOut(),
    meta: { errorKey: 'errors.unknown' },
  });

  async function confirmSignOut() {
    const isConfirmed = await showSheet(ConfirmSheet, {
      icon: 'log-out-outline',
      title: t('account.signOutTitle'),
      message: t(pendingCount > 0 ? 'account.signOutPending' : 'account.signOutMessage', {
        count: pendingCount,
      }),
      confirmLabel: t('account.signOut'),
    });
    if (isConfirmed) signOut();
  }

  return (
    <View>
      <SectionHeader title={t('account.title')} />
      <Panel>
        <PanelRow icon="log-out-outline" label={t('account.signOut')} onPress={confirmSignOut} />
        <PanelRow
          icon="trash-outline"
          label={t('deleteAccount.action')}
          color={colors.danger}
          onPress={() => showSheet(DeleteAccountSheet)}
        />
      </Panel>
    </View>
  );
}
