import {randomUUID} from 'node:crypto';
import {existsSync, mkdirSync, rmSync} from 'node:fs';
import * as nodeFs from 'node:fs/promises';
import {tmpdir} from 'node:os';

type ProgressListener = (byteCount: number, totalByteCount: number) => void;

export interface FakeRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  parts?: object[];
  reportProgress: ProgressListener;
  /** Writes `body` to the configured path, as the library does for every status. */
  writeBody(body: string): Promise<void>;
}

/** react-native-blob-util on real files, in the layout of an iOS app's container. */
export class FakeBlobUtil {
  /** Resolves the HTTP status of `request`, or rejects as a network failure. */
  handleRequest: (request: FakeRequest) => Promise<number> = async () => 404;
  readonly homeDirectory = `${tmpdir()}/chartwren-container-${randomUUID()}`;
  readonly ios = {excludeFromBackupKey: nodeFs.access};

  readonly fs = {
    dirs: {
      LibraryDir: `${this.homeDirectory}/Library`,
      CacheDir: `${this.homeDirectory}/Library/Caches`,
    },
    exists: async (path: string) => existsSync(path),
    // Both reject as on Android: for an existing directory and for a missing file.
    mkdir: nodeFs.mkdir,
    unlink: (path: string) => nodeFs.rm(path, {recursive: true}),
    ls: nodeFs.readdir,
    mv: nodeFs.rename,
    stat: nodeFs.stat,
    readFile: nodeFs.readFile,
    appendFile: nodeFs.appendFile,
    async slice(
      source: string,
      destination: string,
      start: number,
      end: number,
    ) {
      const bytes = await nodeFs.readFile(source);
      await nodeFs.writeFile(destination, bytes.subarray(start, end));
    },
  };

  wrap(path: string): string {
    return `ReactNativeBlobUtil-file://${path}`;
  }

  config({path}: {path: string}): object {
    return {fetch: this.startTask.bind(this, path)};
  }

  resetContainer(): void {
    this.deleteContainer();
    mkdirSync(this.fs.dirs.CacheDir, {recursive: true});
    mkdirSync(`${this.homeDirectory}/tmp`);
  }

  deleteContainer(): void {
    rmSync(this.homeDirectory, {recursive: true, force: true});
  }

  private startTask(
    path: string,
    method: string,
    url: string,
    headers: Record<string, string>,
    parts?: object[],
  ): Promise<object> {
    let progressListener: ProgressListener | undefined;
    let rejectTask: (error: Error) => void;
    const task = new Promise<object>((resolve, reject) => {
      rejectTask = reject;
      this.handleRequest({
        method,
        url,
        headers,
        parts,
        reportProgress: (...counts) => progressListener?.(...counts),
        writeBody: body => nodeFs.writeFile(path, body),
      }).then(status => resolve({info: () => ({status})}), reject);
    });
    const setProgressListener = (
      listener: ProgressListener,
    ): Promise<object> => {
      progressListener = listener;
      return task;
    };
    return Object.assign(task, {
      [parts ? 'uploadProgress' : 'progress']: setProgressListener,
      cancel: () => rejectTask(new Error('canceled')),
    });
  }
}
