import type {ReactElement} from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  View,
  type ViewProps,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useKeyboardMetrics} from '../../shared/hooks/useKeyboardMetrics';

/**
 * A full-screen view that keeps `children` above the keyboard. `children` must
 * apply the bottom safe-area inset, which the keyboard then covers.
 */
export function KeyboardInsetView(viewProps: ViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  return Platform.OS === 'android' ? (
    <AndroidKeyboardInsetView {...viewProps} />
  ) : (
    <KeyboardAvoidingView
      {...viewProps}
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
    />
  );
}

/**
 * KeyboardAvoidingView ignores a keyboard that is open when it mounts, and
 * Android sends no event when the focus moves to a field in the new view.
 */
function AndroidKeyboardInsetView({
  style,
  ...viewProps
}: ViewProps): ReactElement {
  // `height` excludes the navigation bar, so it is negative for a floating keyboard.
  const paddingBottom = Math.max(0, useKeyboardMetrics()?.height ?? 0);
  return <View {...viewProps} style={[style, {paddingBottom}]} />;
}
