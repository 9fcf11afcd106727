import { SECOND_MS } from '@jekpas/contracts';
import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Toast, type ToastProps } from '../components/Toast';
import { useRequiredContext } from './useRequiredContext';

const TOAST_DURATION_MS = 4 * SECOND_MS;

type ShowToast = (message: string, kind?: ToastProps['kind']) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** An open `Sheet` covers the toast, so a sheet shows a `Notice` instead. */
export function useShowToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastProps | null>(null);
  const showToast = useCallback<ShowToast>(
    (message, kind = 'success') => setToast({ message, kind }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      <View className="flex-1">
        {children}
        {toast && <Toast {...toast} />}
      </View>
    </ToastContext>
  );
}
