import type {ReactElement} from 'react';
import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {useColors} from '../../styles';

type Props = {size?: number};

/** A wren with a pulse line for a wing, on a tile for `colors.brand` backgrounds. */
export function AppLogo({size = 80}: Props): ReactElement {
  const {brand, onBrand} = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Rect width={96} height={96} rx={24} fill={onBrand} />
      <Path
        fill={brand}
        d="M15 23c-.5-2 1-3.5 3-4l5-1c2-.3 3.3.7 3.8 2.5L33 41c6 .5 12-1 16-6 3-4.5 7-7 12-7 5.5 0 10 3 12 8l10 3-9.5 3.5C74 58 63 70 48 70 34 70 25 61 23 50Z"
      />
      <Path
        d="M44 68v10h5M55 67v11h5"
        fill="none"
        stroke={brand}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d="M32 54h8l4-7 6 14 4-7h8"
        fill="none"
        stroke={onBrand}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={64} cy={38} r={2.3} fill={onBrand} />
    </Svg>
  );
}
