import {darkColors, lightColors, TONE_COLORS} from './colors';

const TEXT_PAIRS = [
  ['onPrimary', 'primary'],
  ['onBrand', 'brand'],
  ['onDanger', 'danger'],
  ['text', 'primaryTintStrong'],
  ...Object.values(TONE_COLORS).flatMap(({foreground, background}) => [
    [foreground, background],
    [foreground, 'card'],
    ['text', background],
  ]),
];

/** Returns the WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(color.slice(index, index + 2), 16) / 255)
    .map(channel =>
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
  ['light', lightColors],
  ['dark', darkColors],
])('keeps a text contrast of 4.5 in the %s theme', (_name, colors) => {
  const failingPairs = TEXT_PAIRS.filter(
    ([foreground, background]) =>
      getContrast(colors[foreground], colors[background]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
