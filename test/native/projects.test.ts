import {readFileSync} from 'node:fs';
import path from 'node:path';
import {LANGUAGES} from '@chartwren/domain';
import appJson from '../../app.json';
import {PROJECT_DIRECTORY} from '../../dev/server/paths';
import packageJson from '../../package.json';
import {darkColors, lightColors} from '../../src/styles/colors';
import {fonts} from '../../src/styles/typography';

function readProjectFile(relativePath) {
  return readFileSync(path.join(PROJECT_DIRECTORY, relativePath), 'utf8');
}

const infoPlist = readProjectFile('ios/Chartwren/Info.plist');
const xcodeProject = readProjectFile('ios/Chartwren.xcodeproj/project.pbxproj');

it('builds op-sqlite with SQLCipher', () => {
  expect(packageJson['op-sqlite'].sqlcipher).toBe(true);
});

it('gives both Xcode configurations the version of app.json', () => {
  expect(xcodeProject.match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([
    appJson.version,
    appJson.version,
  ]);
});

it.each(Object.values(fonts))('installs the font %s on iOS', fontFamily => {
  expect(infoPlist).toContain(`<string>${fontFamily}.ttf</string>`);
  expect(xcodeProject).toContain(`${fontFamily}.ttf in Resources`);
});

it.each(LANGUAGES)('has every iOS permission text in %s', language => {
  const keyPattern = /NS\w+UsageDescription/g;
  const translations = readProjectFile(
    `ios/Chartwren/${language}.lproj/InfoPlist.strings`,
  );

  expect(translations.match(keyPattern)).toEqual(infoPlist.match(keyPattern));
});

it.each([
  ['values', lightColors],
  ['values-night', darkColors],
])(
  'keeps the Android colours in %s equal to the theme',
  (directory, colors) => {
    const resources = readProjectFile(
      `android/app/src/main/res/${directory}/colors.xml`,
    );

    for (const name of ['background', 'brand', 'primary']) {
      expect(resources).toContain(`<color name="${name}">${colors[name]}<`);
    }
  },
);
