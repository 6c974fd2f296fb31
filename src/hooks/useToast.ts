import { createContext, useContext } from 'react';

type ShowToast = (message: string) => void;

const ToastContext = createContext<ShowToast | null>(null);

export const ToastProvider = ToastContext.Provider;

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (showToast === null) {
    throw new Error('useToast must be called inside ToastProvider');
  }
  return showToast;
}
