import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';

/** Returns the keyboard's distance from the top of the screen, or null while it is closed. */
export function useKeyboardTop(): number | null {
  const [keyboardTop, setKeyboardTop] = useState<number | null>(null);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', event =>
        setKeyboardTop(event.endCoordinates.screenY),
      ),
      Keyboard.addListener('keyboardDidHide', () => setKeyboardTop(null)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return keyboardTop;
}
