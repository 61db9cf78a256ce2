import {SECOND_MS} from '@chartwren/domain';
import {
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useServices} from '../../shared/hooks/useServices';
import {
  ToastContext,
  type ShowToast,
  type ToastTone,
} from '../../shared/hooks/useToast';
import {ToastView} from './ToastView';

const TOAST_DURATIONS_MS: Record<ToastTone, number> = {
  success: 3 * SECOND_MS,
  danger: 10 * SECOND_MS,
};

interface Toast {
  message: string;
  tone: ToastTone;
}

export function ToastProvider({children}: PropsWithChildren): ReactElement {
  const {clock} = useServices();
  const [toast, setToast] = useState<Toast | null>(null);

  const showToast = useCallback<ShowToast>((message, tone = 'success') => {
    setToast({message, tone});
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (toast) {
      return clock.setTimeout(
        () => setToast(null),
        TOAST_DURATIONS_MS[toast.tone],
      );
    }
  }, [clock, toast]);

  return (
    <ToastContext.Provider value={showToast}>
      {children}
      {toast && <ToastView {...toast} onDismiss={() => setToast(null)} />}
    </ToastContext.Provider>
  );
}
