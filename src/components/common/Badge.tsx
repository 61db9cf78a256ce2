import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {radius, spacing, TONE_COLORS, useColors, type Tone} from '../../styles';
import {AppText} from './AppText';
import {Icon} from './Icon';

const BADGE_COLORS = {
  ...TONE_COLORS,
  solid: {foreground: 'onPrimary', background: 'primary'},
} as const;

type Props = {
  label: string;
  tone?: Tone | 'solid';
  icon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
};

export function Badge({
  label,
  tone = 'neutral',
  icon,
  style,
}: Props): ReactElement {
  const {foreground, background} = BADGE_COLORS[tone];
  const backgroundColor = useColors()[background];
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.badge, {backgroundColor}]}>
        {icon && <Icon icon={icon} size="sm" color={foreground} />}
        <AppText variant="small" color={foreground}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the badge at its content's width in a row and in a column.
  container: {flexDirection: 'row', flexShrink: 1},
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xxs,
    borderRadius: radius.card,
  },
});
