import {spawn, type ChildProcessWithoutNullStreams} from 'node:child_process';
import {EventEmitter, once} from 'node:events';
import path from 'node:path';
import {createInterface} from 'node:readline';

const ENTRY_PATH = path.join(
  __dirname,
  '../../../server/src/commands/serve.ts',
);

/** What `npm run server` runs, on a free loopback port. */
export class ServerProcess {
  readonly exitCode: Promise<number | null>;
  errorOutput = '';
  private readonly child: ChildProcessWithoutNullStreams;
  private readonly logLines: {msg: string; [field: string]: unknown}[] = [];
  private readonly events = new EventEmitter();
  private hasExited = false;

  constructor(environment: Record<string, string>) {
    this.child = spawn(process.execPath, ['--import', 'tsx', ENTRY_PATH], {
      cwd: __dirname,
      env: {
        ...process.env,
        HOST: '127.0.0.1',
        PORT: '0',
        MAIL_FROM: 'no-reply@clinic.example',
        ...environment,
      },
    });
    this.child.stderr.on('data', chunk => (this.errorOutput += chunk));
    createInterface(this.child.stdout).on('line', line => {
      this.logLines.push(JSON.parse(line));
      this.events.emit('change');
    });
    this.exitCode = once(this.child, 'close').then(([code]) => {
      this.hasExited = true;
      this.events.emit('change');
      return code;
    });
  }

  async waitForLog(message: string) {
    const findLine = () => this.logLines.find(line => line.msg === message);
    while (!findLine()) {
      if (this.hasExited) {
        throw new Error(`exited before "${message}": ${this.errorOutput}`);
      }
      await once(this.events, 'change');
    }
    return findLine()!;
  }

  async waitForUrl() {
    const {port} = await this.waitForLog('server listening');
    return `http://127.0.0.1:${port}`;
  }

  /** Sends SIGTERM and resolves with the exit code. */
  stop() {
    this.child.kill('SIGTERM');
    return this.exitCode;
  }
}
