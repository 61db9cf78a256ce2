import {SECOND_MS} from '@chartwren/domain';
import {
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useServices} from '../../shared/hooks/useServices';
import {
  ToastContext,
  type ToastActions,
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

  const actions = useMemo<ToastActions>(
    () => ({
      showToast(message, tone = 'success') {
        setToast({message, tone});
        AccessibilityInfo.announceForAccessibility(message);
      },
      dismissToast: () => setToast(null),
    }),
    [],
  );

  useEffect(() => {
    if (toast) {
      return clock.setTimeout(
        () => setToast(null),
        TOAST_DURATIONS_MS[toast.tone],
      );
    }
  }, [clock, toast]);

  return (
    <ToastContext.Provider value={actions}>
      {children}
      {toast && <ToastView {...toast} onDismiss={actions.dismissToast} />}
    </ToastContext.Provider>
  );
}
