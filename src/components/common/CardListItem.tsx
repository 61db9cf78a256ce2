import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import {createStyles, radius, spacing} from '../../styles';
import {Divider} from './Divider';

type Props = PropsWithChildren<{index: number; itemCount: number}>;

/** Draws the items of a virtualized list so that together they form one card. */
export function CardListItem({
  index,
  itemCount,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const isLast = index === itemCount - 1;
  return (
    <View
      style={[styles.item, index === 0 && styles.first, isLast && styles.last]}>
      <View style={styles.content}>{children}</View>
      {!isLast && <Divider />}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  item: {paddingHorizontal: spacing.lg, backgroundColor: colors.card},
  first: {borderTopStartRadius: radius.card, borderTopEndRadius: radius.card},
  last: {
    borderBottomStartRadius: radius.card,
    borderBottomEndRadius: radius.card,
  },
  content: {paddingVertical: spacing.sm},
}));
