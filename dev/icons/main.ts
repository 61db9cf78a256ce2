import {execFileSync} from 'node:child_process';
import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {darkColors, lightColors} from '../../src/styles/colors';
import {PROJECT_DIRECTORY} from '../server/paths';
import {drawAndroidVector, drawSvgIcon, type IconStyle} from './drawIcons';

const ANDROID_RESOURCE_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'android/app/src/main/res',
);
const IOS_ASSET_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'ios/Chartwren/Images.xcassets',
);

/** Android 7 has no adaptive icons, so it gets a bitmap for each density. */
const ANDROID_ICON_PIXELS = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};
const IOS_ICON_PIXELS = 1024;
const IOS_SPLASH_LOGO_POINTS = 160;

const ICON_STYLE: IconStyle = {
  foreground: lightColors.onBrand,
  background: lightColors.brand,
  logoScale: 0.9,
};

function writePng(outputPath: string, pixels: number, style: IconStyle): void {
  execFileSync(
    'rsvg-convert',
    [`--width=${pixels}`, `--output=${outputPath}`],
    {
      input: drawSvgIcon(style),
    },
  );
}

function writeAndroidIcons(): void {
  writeFileSync(
    `${ANDROID_RESOURCE_DIRECTORY}/drawable/logo.xml`,
    drawAndroidVector(),
  );
  for (const [density, pixels] of Object.entries(ANDROID_ICON_PIXELS)) {
    writePng(
      `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}/ic_launcher.png`,
      pixels,
      {...ICON_STYLE, isRound: true},
    );
  }
}

function writeIosIcons(): void {
  const iconDirectory = `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset`;
  writePng(`${iconDirectory}/icon.png`, IOS_ICON_PIXELS, ICON_STYLE);
  writePng(`${iconDirectory}/icon-dark.png`, IOS_ICON_PIXELS, {
    ...ICON_STYLE,
    foreground: darkColors.primary,
    background: 'none',
  });
  for (const scale of [2, 3]) {
    writePng(
      `${IOS_ASSET_DIRECTORY}/SplashLogo.imageset/logo@${scale}x.png`,
      IOS_SPLASH_LOGO_POINTS * scale,
      {...ICON_STYLE, background: 'none', logoScale: 1},
    );
  }
}

writeAndroidIcons();
writeIosIcons();
