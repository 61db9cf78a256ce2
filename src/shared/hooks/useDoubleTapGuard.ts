import {useRef} from 'react';
import type {GestureResponderEvent} from 'react-native';
import {DOUBLE_TAP_MS} from './useAction';

/**
 * Returns an `onStartShouldSetResponderCapture` handler that captures the second
 * half of a double tap if `overlayCount` changed after the first. That touch
 * would otherwise press whichever control is now at the same position.
 */
export function useDoubleTapGuard(
  overlayCount: number,
): (event: GestureResponderEvent) => boolean {
  const lastTouch = useRef({timestamp: -Infinity, overlayCount});

  return ({nativeEvent: {timestamp}}) => {
    const previousTouch = lastTouch.current;
    lastTouch.current = {timestamp, overlayCount};
    return (
      overlayCount !== previousTouch.overlayCount &&
      timestamp - previousTouch.timestamp < DOUBLE_TAP_MS
    );
  };
}
