/* eslint-env es2022 */
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';

/**
 * Bundles `entryPath` into the `main` file of the package in `packageDirectory`. The package's own
 * dependencies stay external. Everything else is inlined, because a deployment uploads that directory only.
 */
export async function bundleFunctions(packageDirectory, entryPath) {
  const manifest = JSON.parse(
    await readFile(join(packageDirectory, 'package.json'), 'utf8'),
  );
  await build({
    entryPoints: [join(packageDirectory, entryPath)],
    outfile: join(packageDirectory, manifest.main),
    external: Object.keys(manifest.dependencies),
    bundle: true,
    platform: 'node',
    target: 'node20',
  });
}
