import {spawn, type ChildProcessWithoutNullStreams} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {rm} from 'node:fs/promises';
import {scripts} from '../../package.json';
import {dropDatabase} from '../database/administration';
import {getAttachmentDirectory, PROJECT_DIRECTORY} from './paths';
import type {DevelopmentUrls} from './startDevelopmentServer';

const URLS_PATTERN = /Metro +(http:\S+)\s+API +(http:\S+)\n/;

/** Returns a timezone where it is now 10:00 to 10:59, so that any run sees a day in progress. */
function getMorningTimezone(): string {
  const hoursAhead = ((10 - new Date().getUTCHours() + 36) % 24) - 12;
  // The sign of an Etc/GMT zone is inverted.
  return `Etc/GMT${hoursAhead > 0 ? '-' : '+'}${Math.abs(hoursAhead)}`;
}

/** The script of `npm run dev` as a child process, on free ports and a temporary database. */
export class DevelopmentProcess {
  /** Standard output and standard error so far. */
  output = '';
  readonly exitCode: Promise<number | null>;
  private readonly databaseName = `chartwren_temporary_${randomBytes(
    6,
  ).toString('hex')}`;
  private readonly child: ChildProcessWithoutNullStreams;

  constructor(environment: Record<string, string> = {}) {
    // With `exec` and without npm, no process stands between a signal and the server.
    this.child = spawn(`exec ${scripts.dev}`, {
      shell: true,
      cwd: PROJECT_DIRECTORY,
      env: {
        ...process.env,
        // Jest sets it to `test`, which changes what Babel and Metro build.
        NODE_ENV: undefined,
        DEV_HOST: '127.0.0.1',
        DEV_API_PORT: '0',
        DEV_METRO_PORT: '0',
        DEV_DATABASE_NAME: this.databaseName,
        DEV_CLINIC_TIMEZONE: getMorningTimezone(),
        ...environment,
      },
    });
    for (const stream of [this.child.stdout, this.child.stderr]) {
      stream.setEncoding('utf8').on('data', text => (this.output += text));
    }
    this.exitCode = once(this.child, 'close').then(([code]) => code);
  }

  /** Rejects with the process's output if it exits before it prints its URLs. */
  waitForUrls(): Promise<DevelopmentUrls> {
    return new Promise((resolve, reject) => {
      const checkOutput = (): void => {
        const match = URLS_PATTERN.exec(this.output);
        if (match) {
          resolve({metroUrl: match[1], apiUrl: match[2]});
        }
      };
      checkOutput();
      this.child.stdout.on('data', checkOutput);
      this.exitCode.then(code =>
        reject(
          new Error(`npm run dev exited with code ${code}:\n${this.output}`),
        ),
      );
    });
  }

  /** Sends the signal of Ctrl-C, and returns the exit code. */
  sendInterrupt(): Promise<number | null> {
    this.child.kill('SIGINT');
    return this.exitCode;
  }

  /** Stops the process, and deletes its database and files. */
  async dispose(): Promise<void> {
    await this.sendInterrupt();
    await dropDatabase(this.databaseName);
    await rm(getAttachmentDirectory(this.databaseName), {
      recursive: true,
      force: true,
    });
  }
}
