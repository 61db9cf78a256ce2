import type {Trend, TrendPoint} from '@chartwren/domain';
import {Fragment, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Line, Polyline} from 'react-native-svg';
import {useIsRightToLeft} from '../../shared/hooks/useIsRightToLeft';
import {useColors} from '../../styles';

/** Keeps the markers at the edges inside the drawing. */
export const TREND_INSET = 5;

const GRID_LEVELS = [0, 0.5, 1];

type Props = {
  trend: Trend;
  width: number;
  height: number;
  /** Adds grid lines, and a marker on every point instead of only the newest. */
  isDetailed?: boolean;
};

/** Draws `trend` with time running in the reading direction. */
export function TrendLines({
  trend,
  width,
  height,
  isDetailed,
}: Props): ReactElement {
  const colors = useColors();
  const isRightToLeft = useIsRightToLeft();

  function toPixels({x, y}: TrendPoint): TrendPoint {
    return {
      x: TREND_INSET + x * (width - 2 * TREND_INSET),
      y: TREND_INSET + (1 - y) * (height - 2 * TREND_INSET),
    };
  }

  function renderGridLine(level: number): ReactElement {
    const {y} = toPixels({x: 0, y: level});
    return (
      <Line
        key={level}
        x1={0}
        x2={width}
        y1={y}
        y2={y}
        stroke={colors.divider}
      />
    );
  }

  function renderLine(line: TrendPoint[], lineIndex: number): ReactElement {
    const color = lineIndex === 0 ? colors.accent : colors.inputBorder;
    const points = line.map(toPixels);
    const markers = isDetailed ? points : points.slice(-1);
    return (
      <Fragment key={lineIndex}>
        <Polyline
          points={points.map(({x, y}) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={color}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {markers.map(({x, y}, index) => (
          <Circle key={index} cx={x} cy={y} r={3.5} fill={color} />
        ))}
      </Fragment>
    );
  }

  return (
    <View aria-hidden style={isRightToLeft && styles.mirrored}>
      <Svg width={width} height={height}>
        {isDetailed && GRID_LEVELS.map(renderGridLine)}
        {trend.lines.map(renderLine)}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: {transform: [{scaleX: -1}]},
});
