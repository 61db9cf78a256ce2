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
import {
  MAX_OVERLAY_WIDTH,
  radius,
  shadows,
  spacing,
  TOUCH_TARGET,
  useColors,
} from '../../styles';
import {FontScaleLimit} from '../common/FontScaleLimit';
import {KeyboardInsetView} from '../common/KeyboardInsetView';
import {Notice} from '../common/Notice';
import {Touchable} from '../common/Touchable';

const TOAST_DURATIONS_MS: Record<ToastTone, number> = {
  success: 3 * SECOND_MS,
  danger: 10 * SECOND_MS,
};

/** Keeps a footer with two rows of buttons uncovered. */
const FOOTER_CLEARANCE = 2 * (TOUCH_TARGET + spacing.lg) + spacing.sm;

interface Toast {
  message: string;
  tone: ToastTone;
}

export function ToastProvider({children}: PropsWithChildren): ReactElement {
  const {clock} = useServices();
  const colors = useColors();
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
        <KeyboardInsetView style={[StyleSheet.absoluteFill, styles.layer]}>
          <Touchable
            onPress={() => setToast(null)}
            style={[
              styles.toast,
              {
                marginBottom: insets.bottom + FOOTER_CLEARANCE,
                borderColor: colors[toast.tone],
              },
            ]}>
            <FontScaleLimit>
              <Notice message={toast.message} tone={toast.tone} />
            </FontScaleLimit>
          </Touchable>
        </KeyboardInsetView>
      )}
    </ToastContext.Provider>
  );
}

const styles = StyleSheet.create({
  layer: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.xl,
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: MAX_OVERLAY_WIDTH,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: shadows.floating,
  },
});
