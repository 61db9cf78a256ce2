import {createContext} from 'react';
import {useRequiredContext} from './useRequiredContext';

export type ToastTone = 'success' | 'danger';

export type ShowToast = (message: string, tone?: ToastTone) => void;

export interface ToastActions {
  showToast: ShowToast;
  dismissToast: () => void;
}

export const ToastContext = createContext<ToastActions | null>(null);

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'OverlayProvider').showToast;
}

export function useDismissToast(): () => void {
  return useRequiredContext(ToastContext, 'OverlayProvider').dismissToast;
}
