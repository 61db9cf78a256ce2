import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {createStyles, radius, shadows, spacing} from '../../styles';
import {AppText} from './AppText';

type Props = PropsWithChildren<{
  title?: string;
  /** A link button shown opposite `title`. */
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
}>;

export function Card({title, action, style, children}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.card, Boolean(action) && styles.cardWithAction, style]}>
      {title !== undefined && (
        <View style={styles.header}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {action}
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  // The action's touch target supplies the top padding.
  cardWithAction: {paddingTop: spacing.xxs},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
