import type {ReactElement} from 'react';
import Svg, {G, Path, Rect} from 'react-native-svg';
import {useColors} from '../../styles';
import {
  LOGO_FILL_PATH,
  LOGO_SIZE,
  LOGO_STROKE_PATH,
  LOGO_STROKE_WIDTH,
} from '../../styles/logo';

const TILE_PADDING = 4;
const TILE_SIZE = LOGO_SIZE + 2 * TILE_PADDING;

const DISPLAY_SIZE = 80;

/** A wren with a pulse line for a wing, on a tile for `colors.brand` backgrounds. */
export function AppLogo(): ReactElement {
  const {brand, onBrand} = useColors();
  return (
    <Svg
      width={DISPLAY_SIZE}
      height={DISPLAY_SIZE}
      viewBox={`0 0 ${TILE_SIZE} ${TILE_SIZE}`}
      aria-hidden>
      <Rect
        width={TILE_SIZE}
        height={TILE_SIZE}
        rx={TILE_SIZE / 4}
        fill={onBrand}
      />
      <G transform={`translate(${TILE_PADDING} ${TILE_PADDING})`}>
        <Path d={LOGO_FILL_PATH} fill={brand} fillRule="evenodd" />
        <Path
          d={LOGO_STROKE_PATH}
          fill="none"
          stroke={brand}
          strokeWidth={LOGO_STROKE_WIDTH}
          strokeLinecap="round"
        />
      </G>
    </Svg>
  );
}
