import {SECOND_MS} from '@chartwren/domain';
import {
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useServices} from '../../shared/hooks/useServices';
import {
  ToastContext,
  type ShowToast,
  type ToastTone,
} from '../../shared/hooks/useToast';
import {radius, shadows, spacing, TOUCH_TARGET} from '../../styles';
import {Notice} from '../common/Notice';
import {Touchable} from '../common/Touchable';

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
  const insets = useSafeAreaInsets();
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
      {toast && (
        <Touchable
          onPress={() => setToast(null)}
          style={[styles.toast, {top: insets.top}]}>
          <Notice message={toast.message} tone={toast.tone} />
        </Touchable>
      )}
    </ToastContext.Provider>
  );
}

const styles = StyleSheet.create({
  // The top margin keeps the Back button uncovered.
  toast: {
    position: 'absolute',
    start: spacing.lg,
    end: spacing.lg,
    marginTop: TOUCH_TARGET + spacing.sm,
    borderRadius: radius.card,
    boxShadow: shadows.floating,
  },
});
