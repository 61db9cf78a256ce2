import path from 'node:path';

const DEVELOPMENT_SOURCE_PATTERN =
  /^(dev|test|bench|server)[/\\]|\.test\.tsx?$/;

/** Returns the members of `sourcePaths` that must not ship, relative to `projectDirectory`. */
export function findDevelopmentSources(
  sourcePaths: string[],
  projectDirectory: string,
): string[] {
  return sourcePaths
    .map(sourcePath => path.relative(projectDirectory, sourcePath))
    .filter(relativePath => DEVELOPMENT_SOURCE_PATTERN.test(relativePath));
}
