import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {TOUCH_TARGET} from '../../styles';
import {Icon, type IconProps} from './Icon';
import {Touchable} from './Touchable';

type Props = IconProps & {
  /** The name that a screen reader announces. */
  label: string;
  onPress: () => void;
};

export function IconButton({
  label,
  onPress,
  size = 'lg',
  ...iconProps
}: Props): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon size={size} {...iconProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
