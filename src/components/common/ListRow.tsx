import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing, TOUCH_TARGET} from '../../styles';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

type Props = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Not interactive if the row has `onPress`: a screen reader sees one button. */
  trailing?: ReactNode;
  onPress?: () => void;
  isStruckThrough?: boolean;
};

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
  isStruckThrough,
}: Props): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText
          color={isStruckThrough ? 'textSecondary' : 'text'}
          isStruckThrough={isStruckThrough}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: {flex: 1},
  trailing: {maxWidth: '45%'},
});
