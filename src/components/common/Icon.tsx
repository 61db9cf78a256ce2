import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsRightToLeft} from '../../shared/hooks/useIsRightToLeft';
import {iconSize, useColors, type ColorName} from '../../styles';

export type IconProps = {
  icon: LucideIcon;
  size?: keyof typeof iconSize;
  color?: ColorName;
  /** Mirrors an arrow or a chevron in a right-to-left layout. */
  isDirectional?: boolean;
};

export function Icon({
  icon: Glyph,
  size = 'md',
  color = 'text',
  isDirectional,
}: IconProps): ReactElement {
  const colors = useColors();
  const isRightToLeft = useIsRightToLeft();
  return (
    <View aria-hidden style={isDirectional && isRightToLeft && styles.mirrored}>
      <Glyph size={iconSize[size]} color={colors[color]} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: {transform: [{scaleX: -1}]},
});
