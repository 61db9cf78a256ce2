import {execFile} from 'node:child_process';
import path from 'node:path';

const COMMAND_DIRECTORY = path.join(__dirname, '../../../server/src/commands');

export interface CommandResult {
  exitCode: number | null;
  stdout: string;
  stderr: string;
}

/** Runs `server/src/commands/<name>.ts` in its own process, as its npm script does. */
export function executeCommand(
  name: string,
  args: string[],
  environment: Record<string, string>,
): Promise<CommandResult> {
  return new Promise(resolve => {
    const child = execFile(
      process.execPath,
      ['--import', 'tsx', path.join(COMMAND_DIRECTORY, `${name}.ts`), ...args],
      // An inherited SMTP_URL would send real e-mail.
      {cwd: __dirname, env: {...process.env, SMTP_URL: '', ...environment}},
      (_error, stdout, stderr) =>
        resolve({exitCode: child.exitCode, stdout, stderr}),
    );
  });
}
