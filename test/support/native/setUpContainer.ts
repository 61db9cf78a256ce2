import {mkdirSync, readdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {FakeBlobUtil} from './FakeBlobUtil';

/** A test file's stand-in for the default export of react-native-blob-util. */
export const blobUtil = new FakeBlobUtil();

/** Gives each test an empty app container. */
export function setUpContainer(): void {
  beforeEach(() => blobUtil.resetContainer());
  afterEach(() => jest.restoreAllMocks());
  afterAll(() => blobUtil.deleteContainer());
}

/** Writes `content` to `relativePath` in the container, and returns the absolute path. */
export function writeContainerFile(
  relativePath: string,
  content: string | Uint8Array = 'content',
): string {
  const filePath = path.join(blobUtil.homeDirectory, relativePath);
  mkdirSync(path.dirname(filePath), {recursive: true});
  writeFileSync(filePath, content);
  return filePath;
}

export function listContainerFileNames(): string[] {
  return readdirSync(blobUtil.homeDirectory, {
    recursive: true,
    withFileTypes: true,
  })
    .filter(entry => entry.isFile())
    .map(entry => entry.name);
}
