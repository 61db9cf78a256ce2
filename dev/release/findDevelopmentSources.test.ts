import {findDevelopmentSources} from './findDevelopmentSources';

const PROJECT_DIRECTORY = '/home/dev/chartwren';

it.each([
  'dev/seed/testLogins.ts',
  'test/factories/rows.ts',
  'server/src/app.ts',
  'src/styles/colors.test.ts',
])('reports %s', relativePath => {
  const sourcePaths = [`${PROJECT_DIRECTORY}/${relativePath}`];

  expect(findDevelopmentSources(sourcePaths, PROJECT_DIRECTORY)).toEqual([
    relativePath,
  ]);
});

it.each(['src/App.tsx', 'node_modules/library/dev/index.js'])(
  'accepts %s',
  relativePath => {
    const sourcePaths = [`${PROJECT_DIRECTORY}/${relativePath}`];

    expect(findDevelopmentSources(sourcePaths, PROJECT_DIRECTORY)).toEqual([]);
  },
);
