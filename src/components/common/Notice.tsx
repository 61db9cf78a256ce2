import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, spacing, TONE_COLORS, useColors, type Tone} from '../../styles';
import {AppText} from './AppText';
import {Icon} from './Icon';

const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  primary: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

type Props = PropsWithChildren<{
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
}>;

/** An inline message. `children` are its link buttons. */
export function Notice({
  message,
  title,
  tone = 'primary',
  icon = TONE_ICONS[tone],
  children,
}: Props): ReactElement {
  const {foreground, background} = TONE_COLORS[tone];
  const backgroundColor = useColors()[background];
  return (
    <View aria-live="polite" style={[styles.notice, {backgroundColor}]}>
      <Icon icon={icon} color={foreground} />
      <View style={styles.content}>
        {title !== undefined && (
          <AppText variant="label" color={foreground}>
            {title}
          </AppText>
        )}
        <AppText
          role={tone === 'danger' ? 'alert' : undefined}
          variant="caption">
          {message}
        </AppText>
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
  },
  content: {flex: 1},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    marginStart: -spacing.xs,
    marginBottom: -spacing.sm,
  },
});
