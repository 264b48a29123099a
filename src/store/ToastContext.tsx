import { createContext, use, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { useRequiredContext } from './useRequiredContext';

const TOAST_DURATION_MS = 5000;

const ToastMessageContext = createContext<string | null>(null);
const ShowToastContext = createContext<((message: string) => void) | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [message, setMessage] = useState<string | null>(null);

  useEffect(() => {
    if (message === null) return;
    const timer = setTimeout(() => setMessage(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ShowToastContext value={setMessage}>
      <ToastMessageContext value={message}>{children}</ToastMessageContext>
    </ShowToastContext>
  );
}

export function useToastMessage(): string | null {
  return use(ToastMessageContext);
}

export function useShowToast(): (message: string) => void {
  return useRequiredContext(ShowToastContext, 'ShowToastContext');
}
