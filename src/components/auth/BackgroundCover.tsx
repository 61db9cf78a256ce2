import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../shared/hooks/useServices';
import {useColors} from '../../styles';

/**
 * Covers its parent while the app is in the background. On return, the phone
 * draws the app before JavaScript can decide whether to lock it.
 */
export function BackgroundCover(): ReactElement | null {
  const {appState} = useServices();
  const {background} = useColors();
  const [status, setStatus] = useState(() => appState.getStatus());

  useEffect(() => {
    // The status may have changed since the first render.
    setStatus(appState.getStatus());
    return appState.subscribe(setStatus);
  }, [appState]);

  return status === 'background' ? (
    <View
      testID="background-cover"
      style={[StyleSheet.absoluteFill, {backgroundColor: background}]}
    />
  ) : null;
}
