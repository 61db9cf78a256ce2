import {createContext} from 'react';
import {useRequiredContext} from './useRequiredContext';

export type ToastTone = 'success' | 'danger';

export type ShowToast = (message: string, tone?: ToastTone) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'OverlayProvider');
}
