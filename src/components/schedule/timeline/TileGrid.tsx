import {Children, type PropsWithChildren, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing} from '../../../styles';
import {GUTTER_WIDTH} from './metrics';

/** Three tiles fit across 360 dp at the default text size. */
const MIN_TILE_WIDTH = 92;

/** Puts tiles side by side in equal columns, and wraps them onto more rows. */
export function TileGrid({children}: PropsWithChildren): ReactElement {
  const {width, fontScale} = useWindowDimensions();
  const availableWidth = width - GUTTER_WIDTH - spacing.xl;
  const columnCount = Math.min(
    Children.count(children),
    Math.max(1, Math.floor(availableWidth / (MIN_TILE_WIDTH * fontScale))),
  );
  // Rounding down keeps the last column from wrapping.
  const columnPercent = Math.floor(1000 / columnCount) / 10;
  return (
    <View style={styles.grid}>
      {Children.map(children, tile => (
        <View style={[styles.cell, {width: `${columnPercent}%`}]}>{tile}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.xs,
  },
  cell: {padding: spacing.xxs},
});
