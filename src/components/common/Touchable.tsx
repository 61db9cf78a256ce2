import type {ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

type Props = Omit<PressableProps, 'style' | 'onPress'> & {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

/** A Pressable that has the button role and shows that it is pressed. */
export function Touchable({
  onPress,
  style,
  ...pressableProps
}: Props): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={() => onPress()}
      style={({pressed}) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
});
