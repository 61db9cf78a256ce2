import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {useIsRightToLeft} from '../../shared/hooks/useIsRightToLeft';
import {
  typography,
  useColors,
  type ColorName,
  type TextVariant,
} from '../../styles';
import {useMaxFontScale} from './FontScaleLimit';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  isStruckThrough?: boolean;
};

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  isStruckThrough,
  style,
  ...textProps
}: Props): ReactElement {
  const colors = useColors();
  const isRightToLeft = useIsRightToLeft();
  const maxFontScale = useMaxFontScale();
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[
        typography[variant],
        {color: colors[color]},
        styles.text,
        isRightToLeft ? styles.rightToLeft : styles.leftToRight,
        isCentered && styles.centered,
        isStruckThrough && styles.struckThrough,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: {flexShrink: 1},
  // A fixed direction aligns a name in another script with the rest of the layout.
  leftToRight: {writingDirection: 'ltr'},
  rightToLeft: {writingDirection: 'rtl'},
  centered: {textAlign: 'center'},
  struckThrough: {textDecorationLine: 'line-through'},
});
