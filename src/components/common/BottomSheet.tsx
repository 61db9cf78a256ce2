import X from 'lucide-react-native/icons/x';
import {
  useEffect,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useConfirmDiscard} from '../../shared/hooks/useConfirmDiscard';
import {useDismissToast} from '../../shared/hooks/useToast';
import {createStyles, radius, spacing} from '../../styles';
import {ModalLayer} from '../overlays/ModalLayer';
import {Portal} from '../overlays/Portal';
import {AppText} from './AppText';
import {FontScaleLimit} from './FontScaleLimit';
import {FormScrollView} from './FormScrollView';
import {IconButton} from './IconButton';

type Props = PropsWithChildren<{
  title: string;
  onClose: () => void;
  /** The main buttons, fixed below the content. */
  footer?: ReactNode;
  /** Asks before closing, because the sheet holds unsaved input. */
  isDirty?: boolean;
  /** False when `children` handles vertical drags itself. */
  isScrollable?: boolean;
}>;

/** A modal sheet that is open while it is mounted. */
export function BottomSheet({
  title,
  onClose,
  footer,
  isDirty = false,
  isScrollable = true,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const confirmDiscard = useConfirmDiscard();
  const dismissToast = useDismissToast();

  // An earlier toast would cover the sheet's controls.
  useEffect(() => dismissToast(), [dismissToast]);

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Portal>
      <ModalLayer placement="bottom" onRequestClose={requestClose}>
        <View style={[styles.sheet, {paddingBottom: insets.bottom}]}>
          <View style={styles.header}>
            <FontScaleLimit>
              <AppText role="heading" variant="title" style={styles.title}>
                {title}
              </AppText>
            </FontScaleLimit>
            <IconButton
              icon={X}
              color="textSecondary"
              label={t('common.close')}
              onPress={requestClose}
            />
          </View>
          {isScrollable ? (
            <FormScrollView contentStyle={styles.content}>
              {children}
            </FormScrollView>
          ) : (
            <View style={[styles.content, styles.fixedContent]}>
              {children}
            </View>
          )}
          {footer && (
            <View style={styles.footer}>
              <FontScaleLimit>{footer}</FontScaleLimit>
            </View>
          )}
        </View>
      </ModalLayer>
    </Portal>
  );
}

const useStyles = createStyles(colors => ({
  sheet: {
    flexShrink: 1,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
  },
  title: {flex: 1},
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  fixedContent: {flexShrink: 1},
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
}));
