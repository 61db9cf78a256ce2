import {useSyncExternalStore} from 'react';
import {Keyboard, type KeyboardMetrics} from 'react-native';

function subscribeToKeyboard(notify: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', notify),
    Keyboard.addListener('keyboardDidHide', notify),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

function getKeyboardMetrics(): KeyboardMetrics | undefined {
  return Keyboard.isVisible() ? Keyboard.metrics() : undefined;
}

/** Returns the keyboard's position and size, or undefined while it is closed. */
export function useKeyboardMetrics(): KeyboardMetrics | undefined {
  return useSyncExternalStore(subscribeToKeyboard, getKeyboardMetrics);
}
