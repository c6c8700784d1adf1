import { relative, resolve, sep } from 'node:path';

const DEVELOPMENT_DIRECTORIES = ['dev', 'tests', 'benchmarks'];

/** Returns those `sources` of a source map that must not ship, relative to `projectRoot`. */
export function findDevelopmentSources(
  sources: readonly string[],
  projectRoot: string,
): string[] {
  return sources
    .map(source => relative(projectRoot, resolve(projectRoot, source)))
    .filter(path =>
      DEVELOPMENT_DIRECTORIES.some(name => path.startsWith(name + sep)),
    );
}
