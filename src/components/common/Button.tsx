import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  radius,
  spacing,
  TOUCH_TARGET,
  useColors,
  type ColorName,
} from '../../styles';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

type Variant = 'primary' | 'secondary' | 'danger' | 'dangerSolid' | 'link';

const VARIANT_COLORS: Record<
  Variant,
  {foreground: ColorName; background?: ColorName}
> = {
  primary: {foreground: 'onPrimary', background: 'primary'},
  secondary: {foreground: 'primary', background: 'primaryTint'},
  danger: {foreground: 'danger', background: 'dangerTint'},
  dangerSolid: {foreground: 'onDanger', background: 'danger'},
  link: {foreground: 'primary'},
};

type Props = {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: LucideIcon;
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  accessibilityLabel,
  style,
}: Props): ReactElement {
  const colors = useColors();
  const {foreground, background} = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={onPress}
      style={[
        styles.button,
        background ? {backgroundColor: colors[background]} : styles.link,
        style,
      ]}>
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      )}
      {!isLoading && icon && <Icon icon={icon} color={foreground} />}
      <AppText
        variant={background ? 'heading' : 'label'}
        color={foreground}
        isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  link: {paddingHorizontal: spacing.xs, gap: spacing.xs},
});
