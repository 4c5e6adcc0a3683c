/** Runs the session manager and provides the signed-in user's session, or null. */
import { createContext, use, useEffect, useMemo, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { createSessionManager } from '@/workflows/createSessionManager';
import { useServices } from './ServicesContext';
import { showErrorToast, showSuccessToast } from './toasts';

const SessionContext = createContext(null);

/** Renders nothing until the local store has been read. */
export function SessionProvider({ children }) {
  const services = useServices();
  const { t } = useTranslation();
  const { showBoundary } = useErrorBoundary();
  const [session, setSession] = useState(undefined);
  const [manager] = useState(() =>
    createSessionManager({
      services,
      t,
      onSessionChange: setSession,
      onWriteRefused: () => showErrorToast(t('sync.writeRefused')),
      onForcedSignOut: () => showErrorToast(t('account.forcedSignOut')),
      onAccountDeleted: () => showSuccessToast(t('deleteAccount.done')),
      onFatalError: showBoundary,
    }),
  );
  useEffect(() => manager.startManager(), [manager]);

  const value = useMemo(() => ({ session, manager }), [session, manager]);
  if (session === undefined) return null;

  // The key discards every screen, sheet and cached query of the previous user.
  return (
    <SessionContext key={session?.user.uid} value={value}>
      {children}
    </SessionContext>
  );
}

export function useSession() {
  return use(SessionContext).session;
}

export function useSessionManager() {
  return use(SessionContext).manager;
}
