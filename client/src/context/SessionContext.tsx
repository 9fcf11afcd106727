import type { Session } from '@jekpas/contracts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';

import { revokeSession } from '../api/auth';
import { getSessionToken, onSessionRejected, setSessionToken } from '../api/client';
import { cacheProfile } from '../api/profile';
import { queryClient } from '../api/queryClient';
import { ACCOUNT_STORAGE_KEYS } from '../constants/storageKeys';
import { useAdapters } from './AdaptersContext';
import { useShowToast } from './ToastContext';
import { useRequiredContext } from './useRequiredContext';

/** `onboarding` lasts from sign-in until the customer has answered the location request. */
type SessionStatus = 'signedOut' | 'onboarding' | 'signedIn';

interface SessionContextValue {
  status: SessionStatus;
  signIn: (session: Session) => Promise<void>;
  completeOnboarding: () => void;
  signOut: () => Promise<void>;
  /** Erases the account's data from the phone, for a session that the server has already ended. */
  clearSession: () => Promise<void>;
}

const SessionContext = createContext<SessionContextValue | null>(null);

export function useSession(): SessionContextValue {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function SessionProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { tokenStore, location, notifications } = useAdapters();
  const showToast = useShowToast();
  const [status, setStatus] = useState<SessionStatus>(getSessionToken() ? 'signedIn' : 'signedOut');

  const clearSession = useCallback(async (): Promise<void> => {
    setSessionToken(null);
    setStatus('signedOut');
    queryClient.clear();
    await Promise.all([
      tokenStore.deleteToken(),
      AsyncStorage.multiRemove(ACCOUNT_STORAGE_KEYS),
      notifications.clearNotifications(),
    ]);
  }, [tokenStore, notifications]);

  useEffect(
    () =>
      onSessionRejected(() => {
        void clearSession();
        showToast(t('errors.unauthorized'), 'error');
      }),
    [clearSession, showToast, t],
  );

  const value = useMemo<SessionContextValue>(
    () => ({
      status,
      clearSession,
      signIn: async ({ token, user }) => {
        await tokenStore.writeToken(token);
        setSessionToken(token);
        cacheProfile(user);
        setStatus((await location.getStatus()) === 'undetermined' ? 'onboarding' : 'signedIn');
      },
      completeOnboarding: () => setStatus('signedIn'),
      signOut: () => {
        revokeSession();
        return clearSession();
      },
    }),
    [status, clearSession, tokenStore, location],
  );

  return <SessionContext value={value}>{children}</SessionContext>;
}
