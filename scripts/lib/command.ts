import { resolve } from 'node:path';

/** Runs a command-line program. A failure prints its cause alone, and exits with 1. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}

/** npm runs scripts in the project's folder, but a typed path means the folder it was typed in. */
export function typedPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}
