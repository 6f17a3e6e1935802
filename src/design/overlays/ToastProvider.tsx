import { createContext, useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useRequiredContext } from '@/utilities/useRequiredContext';

const TOAST_DURATION_MS = 2600;

export type ToastSeverity = 'success' | 'info' | 'error';
type ToastContent = { message: string; severity: ToastSeverity };
type ShowToast = (message: string, severity: ToastSeverity) => void;

export const CurrentToastContext = createContext<ToastContent | undefined>(undefined);
const ShowToastContext = createContext<ShowToast | undefined>(undefined);

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastContent>();
  const showToast = useCallback<ShowToast>((message, severity) => {
    setToast({ message, severity });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}

export function useShowToast(): ShowToast {
  return useRequiredContext(ShowToastContext, 'ToastProvider');
}
