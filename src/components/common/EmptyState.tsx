import type {LucideIcon} from 'lucide-react-native';
import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../../shared/hooks/useIsLargeText';
import {spacing, type Tone} from '../../styles';
import {AppText} from './AppText';
import {IconCircle} from './IconCircle';

type Props = PropsWithChildren<{
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
}>;

/** Stands in for missing content. `children` are the buttons for what to do next. */
export function EmptyState({
  icon,
  title,
  message,
  tone,
  children,
}: Props): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.container, isLargeText && styles.compact]}>
      {!isLargeText && <IconCircle icon={icon} tone={tone} isLarge />}
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {message}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  compact: {paddingHorizontal: spacing.sm, paddingVertical: spacing.sm},
  actions: {
    minWidth: 160,
    maxWidth: '100%',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
});
