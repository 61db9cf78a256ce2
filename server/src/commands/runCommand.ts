/** Runs a command's `main`. A failure prints its message and sets exit code 1. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: NodeJS.ErrnoException) => {
    // A connection that fails on every address of a host has only a code.
    console.error(error.message || error.code);
    process.exitCode = 1;
  });
}
