import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, TONE_COLORS, useColors, type Tone} from '../../styles';
import {Icon} from './Icon';

type Props = {
  icon: LucideIcon;
  tone?: Tone;
  isLarge?: boolean;
};

export function IconCircle({
  icon,
  tone = 'primary',
  isLarge,
}: Props): ReactElement {
  const {foreground, background} = TONE_COLORS[tone];
  const backgroundColor = useColors()[background];
  return (
    <View style={[styles.circle, isLarge && styles.large, {backgroundColor}]}>
      <Icon icon={icon} color={foreground} size={isLarge ? 'xl' : 'lg'} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 44,
    height: 44,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: {width: 72, height: 72},
});
