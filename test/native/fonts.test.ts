import {readFileSync} from 'node:fs';
import path from 'node:path';
import {PROJECT_DIRECTORY} from '../../dev/server/paths';
import {typography} from '../../src/styles/typography';

/** Returns the contents of a TrueType file from the start of the table `tag`. */
function getTable(font, tag) {
  const recordOffset = font.indexOf(tag);
  return font.subarray(font.readUInt32BE(recordOffset + 8));
}

/** Returns the font's ascender plus its descender, in em. */
function readFontHeight(fontFamily) {
  const font = readFileSync(
    path.join(PROJECT_DIRECTORY, `src/assets/fonts/${fontFamily}.ttf`),
  );
  const unitsPerEm = getTable(font, 'head').readUInt16BE(18);
  const ascender = getTable(font, 'hhea').readInt16BE(4);
  const descender = getTable(font, 'hhea').readInt16BE(6);
  return (ascender - descender) / unitsPerEm;
}

it.each(Object.entries(typography))(
  'fits the font within the line height of %s text',
  (_variant, {fontFamily, fontSize, lineHeight}) => {
    expect(fontSize * readFontHeight(fontFamily)).toBeLessThanOrEqual(
      lineHeight,
    );
  },
);
