import { execFile } from 'node:child_process';
import { PROJECT_DIRECTORY } from './files';

/** Runs the command line in its own process, as `npm run admin` does. */
export function tryAdmin(...commandArguments: string[]) {
  return new Promise<{ exitCode: unknown; stdout: string; stderr: string }>(
    resolve => {
      execFile(
        process.execPath,
        ['--import', 'tsx', 'admin/cli.ts', ...commandArguments],
        { cwd: PROJECT_DIRECTORY, env: process.env },
        (error, stdout, stderr) =>
          resolve({
            exitCode: error ? (error.code ?? error.signal) : 0,
            stdout,
            stderr,
          }),
      );
    },
  );
}

/** Returns stdout, and throws if the command fails. */
export async function runAdmin(...commandArguments: string[]) {
  const { exitCode, stdout, stderr } = await tryAdmin(...commandArguments);
  if (exitCode !== 0) {
    throw new Error(
      `${commandArguments[0]} exited with ${exitCode}: ${stderr}`,
    );
  }
  return stdout;
}
