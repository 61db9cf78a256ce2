import {useState, type PropsWithChildren, type ReactElement} from 'react';
import {Animated, type StyleProp, type ViewStyle} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useIsRightToLeft} from '../../shared/hooks/useIsRightToLeft';

/** A drag is a swipe if it moves this far sideways before it does vertically. */
const DIRECTION_THRESHOLD = 16;
const MIN_SWIPE_DISTANCE = 64;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_SECONDS = 0.1;
const DRAG_RATIO = 0.5;

type Props = PropsWithChildren<{
  /** `step` is 1 for a swipe to the next page in reading order, and otherwise -1. */
  onSwipe: (step: number) => void;
  testID: string;
  style?: StyleProp<ViewStyle>;
}>;

/** Detects horizontal swipes, and leaves vertical drags to a ScrollView inside. */
export function SwipeArea({
  onSwipe,
  testID,
  style,
  children,
}: Props): ReactElement {
  const isRightToLeft = useIsRightToLeft();
  const [translateX] = useState(() => new Animated.Value(0));

  const pan = Gesture.Pan()
    .withTestId(testID)
    .runOnJS(true)
    .activeOffsetX([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
    .failOffsetY([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
    .onUpdate(({translationX}) =>
      translateX.setValue(translationX * DRAG_RATIO),
    )
    .onEnd(({translationX, velocityX}, isCompleted) => {
      const distance = translationX + velocityX * FLICK_SECONDS;
      if (isCompleted && Math.abs(distance) >= MIN_SWIPE_DISTANCE) {
        const direction = Math.sign(distance);
        onSwipe(isRightToLeft ? direction : -direction);
        // The new page enters from the opposite side.
        translateX.setValue(-direction * MIN_SWIPE_DISTANCE);
      }
      Animated.spring(translateX, {
        toValue: 0,
        bounciness: 0,
        useNativeDriver: true,
      }).start();
    });

  return (
    <GestureDetector gesture={pan}>
      <Animated.View style={[style, {transform: [{translateX}]}]}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
