import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ConfirmProvider} from './ConfirmProvider';
import {ToastProvider} from './ToastProvider';

type Props = PropsWithChildren<{
  /** Hides `children` and every overlay, from screen readers too, and keeps their state. */
  isHidden?: boolean;
}>;

/** Hosts the sheets, dialogs and toasts of `children`. */
export function OverlayProvider({
  isHidden = false,
  children,
}: Props): ReactElement {
  return (
    <View
      aria-hidden={isHidden}
      collapsable={false}
      style={[styles.container, isHidden && styles.hidden]}>
      <ToastProvider>
        <ConfirmProvider>{children}</ConfirmProvider>
      </ToastProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  hidden: {opacity: 0, pointerEvents: 'none'},
});
