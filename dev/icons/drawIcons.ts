import {lightColors} from '../../src/styles/colors';
import {
  LOGO_FILL_PATH,
  LOGO_SIZE,
  LOGO_STROKE_PATH,
  LOGO_STROKE_WIDTH,
} from '../../src/styles/logo';

const CENTER = LOGO_SIZE / 2;

/** Keeps the logo inside the safe circle of adaptive icons and splash screens. */
const ANDROID_LOGO_SCALE = 0.6;

export interface IconStyle {
  foreground: string;
  /** A colour, or `none`. */
  background: string;
  logoScale: number;
  isRound?: boolean;
}

export function drawSvgIcon({
  foreground,
  background,
  logoScale,
  isRound,
}: IconStyle): string {
  const offset = CENTER * (1 - logoScale);
  const cornerRadius = isRound ? CENTER : 0;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${LOGO_SIZE} ${LOGO_SIZE}">
    <rect width="${LOGO_SIZE}" height="${LOGO_SIZE}" rx="${cornerRadius}" fill="${background}"/>
    <g transform="translate(${offset} ${offset}) scale(${logoScale})">
      <path d="${LOGO_FILL_PATH}" fill="${foreground}" fill-rule="evenodd"/>
      <path d="${LOGO_STROKE_PATH}" stroke="${foreground}" stroke-width="${LOGO_STROKE_WIDTH}" stroke-linecap="round"/>
    </g>
  </svg>`;
}

export function drawAndroidVector(): string {
  return `<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from src/styles/logo.ts by "npm run icons". -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="${LOGO_SIZE}"
    android:viewportHeight="${LOGO_SIZE}">
    <group
        android:pivotX="${CENTER}"
        android:pivotY="${CENTER}"
        android:scaleX="${ANDROID_LOGO_SCALE}"
        android:scaleY="${ANDROID_LOGO_SCALE}">
        <path
            android:fillColor="${lightColors.onBrand}"
            android:fillType="evenOdd"
            android:pathData="${LOGO_FILL_PATH}" />
        <path
            android:pathData="${LOGO_STROKE_PATH}"
            android:strokeColor="${lightColors.onBrand}"
            android:strokeLineCap="round"
            android:strokeWidth="${LOGO_STROKE_WIDTH}" />
    </group>
</vector>
`;
}
