import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {ToastTone} from '../../shared/hooks/useToast';
import {
  createStyles,
  radius,
  shadows,
  spacing,
  TOUCH_TARGET,
} from '../../styles';
import {AppText} from '../common/AppText';
import {FontScaleLimit} from '../common/FontScaleLimit';
import {Icon} from '../common/Icon';
import {KeyboardInsetView} from '../common/KeyboardInsetView';
import {Touchable} from '../common/Touchable';

/** Keeps a footer with two rows of buttons uncovered. */
const FOOTER_CLEARANCE = 2 * (TOUCH_TARGET + spacing.lg) + spacing.sm;

type Props = {message: string; tone: ToastTone; onDismiss: () => void};

export function ToastView({message, tone, onDismiss}: Props): ReactElement {
  const styles = useStyles();
  const marginBottom = useSafeAreaInsets().bottom + FOOTER_CLEARANCE;
  const isFailure = tone === 'danger';
  const color = isFailure ? 'onDanger' : 'card';
  return (
    <KeyboardInsetView style={[StyleSheet.absoluteFill, styles.layer]}>
      <Touchable
        onPress={onDismiss}
        style={[styles.toast, isFailure && styles.failure, {marginBottom}]}>
        <Icon icon={isFailure ? CircleAlert : CircleCheck} color={color} />
        <FontScaleLimit>
          <AppText
            role={isFailure ? 'alert' : undefined}
            variant="label"
            color={color}>
            {message}
          </AppText>
        </FontScaleLimit>
      </Touchable>
    </KeyboardInsetView>
  );
}

const useStyles = createStyles(colors => ({
  layer: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.xl,
    pointerEvents: 'box-none',
  },
  toast: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  failure: {backgroundColor: colors.danger},
}));
