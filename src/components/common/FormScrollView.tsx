import {
  useCallback,
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {
  Keyboard,
  ScrollView,
  TextInput,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {spacing} from '../../styles';

/** Room for a field's label above it and its error below it. */
const FIELD_MARGIN = spacing.xxl;

type Props = PropsWithChildren<{
  contentStyle?: StyleProp<ViewStyle>;
  /** Each new value scrolls to the top. */
  scrollResetKey?: string;
}>;

/** A ScrollView that brings its focused field above the keyboard. */
export function FormScrollView({
  contentStyle,
  scrollResetKey,
  children,
}: Props): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const viewport = useRef({offset: 0, height: 0});

  const revealFocusedField = useCallback(() => {
    function scrollToField(top: number, height: number): void {
      const bottomAlignedOffset =
        top + height + FIELD_MARGIN - viewport.current.height;
      const offset = Math.min(top - FIELD_MARGIN, bottomAlignedOffset);
      if (offset > viewport.current.offset) {
        scrollView.current?.scrollTo({y: offset});
      }
    }

    if (content.current && Keyboard.isVisible()) {
      // The callback is not called for a field outside `content`.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        content.current,
        (_left, top, _width, height) => scrollToField(top, height),
      );
    }
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      revealFocusedField,
    );
    return () => subscription.remove();
  }, [revealFocusedField]);

  useEffect(() => {
    if (scrollResetKey) {
      scrollView.current?.scrollTo({y: 0});
    }
  }, [scrollResetKey]);

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onLayout={event => {
        viewport.current.height = event.nativeEvent.layout.height;
        // On Android the viewport shrinks only after keyboardDidShow.
        revealFocusedField();
      }}
      onScroll={event => {
        viewport.current.offset = event.nativeEvent.contentOffset.y;
      }}>
      <View ref={content} collapsable={false} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
