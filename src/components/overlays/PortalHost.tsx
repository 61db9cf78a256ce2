import {
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDoubleTapGuard} from '../../shared/hooks/useDoubleTapGuard';
import {PortalContext, type SetPortalElement} from './Portal';

type Props = PropsWithChildren<{
  onCoveredChange?: (isCovered: boolean) => void;
}>;

/** Stacks Portal elements over `children`. A screen reader sees only the top one. */
export function PortalHost({onCoveredChange, children}: Props): ReactElement {
  const [elements, setElements] = useState(new Map<string, ReactElement>());
  const isCovered = elements.size > 0;
  const shouldCaptureTouch = useDoubleTapGuard(elements.size);

  const setElement = useCallback<SetPortalElement>((id, element) => {
    setElements(previous => {
      const next = new Map(previous);
      if (element) {
        next.set(id, element);
      } else {
        next.delete(id);
      }
      return next;
    });
  }, []);

  useEffect(() => onCoveredChange?.(isCovered), [onCoveredChange, isCovered]);

  return (
    <PortalContext.Provider value={setElement}>
      <View
        onStartShouldSetResponderCapture={shouldCaptureTouch}
        style={styles.content}>
        <View
          aria-hidden={isCovered}
          collapsable={false}
          style={styles.content}>
          {children}
        </View>
        {[...elements].map(([id, element], index) => (
          <View
            key={id}
            aria-hidden={index < elements.size - 1}
            collapsable={false}
            style={StyleSheet.absoluteFill}>
            {element}
          </View>
        ))}
      </View>
    </PortalContext.Provider>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
});
