import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

/**
 * Handles Android's Back button in place of the navigator while mounted, unless
 * another screen covers the caller's screen.
 */
export function useBackButton(onBack: () => void): void {
  // Undefined outside the navigators.
  const navigation = useContext(NavigationContext);

  const handleBackPress = useEffectEvent((): boolean => {
    if (navigation && !navigation.isFocused()) {
      return false;
    }
    onBack();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBackPress(),
    );
    return () => subscription.remove();
  }, []);
}
