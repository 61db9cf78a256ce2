import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {Animated, Easing, Pressable, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useBackButton} from '../../shared/hooks/useBackButton';
import {createStyles, MAX_OVERLAY_WIDTH, spacing} from '../../styles';
import {KeyboardInsetView} from '../common/KeyboardInsetView';

const ENTRY_DURATION_MS = 180;
const ENTRY_DISTANCE = 48;

type Props = PropsWithChildren<{
  placement: 'bottom' | 'center';
  onRequestClose: () => void;
}>;

/** The backdrop, entry animation and dismissal shared by sheets and dialogs. */
export function ModalLayer({
  placement,
  onRequestClose,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(ENTRY_DISTANCE));
  useBackButton(onRequestClose);

  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: ENTRY_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [translateY]);

  return (
    <KeyboardInsetView
      style={[
        styles.layer,
        styles[placement],
        {paddingTop: insets.top + spacing.lg},
      ]}>
      <Pressable
        aria-hidden
        accessible={false}
        onPress={onRequestClose}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        role="dialog"
        aria-modal
        onAccessibilityEscape={onRequestClose}
        style={[styles.panel, {transform: [{translateY}]}]}>
        {children}
      </Animated.View>
    </KeyboardInsetView>
  );
}

const useStyles = createStyles(colors => ({
  layer: {
    flex: 1,
    alignItems: 'center',
    overflow: 'hidden',
    backgroundColor: colors.backdrop,
  },
  bottom: {justifyContent: 'flex-end'},
  center: {justifyContent: 'center'},
  panel: {width: '100%', maxWidth: MAX_OVERLAY_WIDTH, flexShrink: 1},
}));
