import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../../shared/hooks/useIsLargeText';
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
  const isLargeText = useIsLargeText();
  const rowStyle = [styles.row, isLargeText && styles.wrappingRow];
  const content = (
    <>
      {!isLargeText && leading}
      <View style={isLargeText ? styles.wideText : styles.text}>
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
      {trailing && (
        <View style={isLargeText ? styles.wideTrailing : styles.trailing}>
          {trailing}
        </View>
      )}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={rowStyle}>
      {content}
    </Touchable>
  ) : (
    <View style={rowStyle}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  text: {flex: 1},
  trailing: {maxWidth: '45%'},
  // With large text, an icon button stays beside the text and a badge wraps below it.
  wrappingRow: {flexWrap: 'wrap', alignContent: 'center'},
  wideText: {flexGrow: 1, flexBasis: '75%'},
  wideTrailing: {maxWidth: '100%'},
});
