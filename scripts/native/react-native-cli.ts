import { execFileSync } from 'node:child_process';
import { PROJECT_ROOT, resolveProjectPath } from './project-root';

/** Returns the command's standard output. Throws if its exit code is not 0. */
export function runReactNativeCli(...args: string[]): string {
  return execFileSync(
    process.execPath,
    [resolveProjectPath('node_modules/react-native/cli.js'), ...args],
    { cwd: PROJECT_ROOT, encoding: 'utf8', maxBuffer: Infinity },
  );
}
