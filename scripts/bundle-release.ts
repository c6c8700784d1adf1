import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { PROJECT_ROOT, resolveProjectPath } from './native/project-root';
import { runReactNativeCli } from './native/react-native-cli';
import { findDevelopmentSources } from './native/release-sources';

const PLATFORMS = ['android', 'ios'] as const;
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function getHermescPath(): string {
  const path = HERMESC_PATHS[process.platform];
  if (!path) {
    throw new Error(`hermesc has no build for platform=${process.platform}.`);
  }
  return resolveProjectPath('node_modules/hermes-compiler/hermesc', path);
}

/** Uses the options of the Gradle and Xcode builds, which leave minification to hermesc. */
function bundleRelease(platform: (typeof PLATFORMS)[number]): void {
  const outputDirectory = resolveProjectPath('build/release', platform);
  const bundlePath = join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = join(outputDirectory, 'index.hbc');
  mkdirSync(outputDirectory, { recursive: true });

  runReactNativeCli(
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  );
  const { sources } = sourceMapSchema.parse(
    JSON.parse(readFileSync(sourceMapPath, 'utf8')),
  );
  const developmentSources = findDevelopmentSources(sources, PROJECT_ROOT);
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains ${developmentSources.join(', ')}.`,
    );
  }

  execFileSync(
    getHermescPath(),
    [
      '-emit-binary',
      '-O',
      '-w',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
    { stdio: 'inherit' },
  );
  const sizeMegabytes = (statSync(bytecodePath).size / 1e6).toFixed(2);
  console.log(
    `${platform}: ${sizeMegabytes} MB of Hermes bytecode from ${sources.length} modules`,
  );
}

const platformNames = process.argv.slice(2);
z.array(z.enum(PLATFORMS))
  .parse(platformNames.length > 0 ? platformNames : PLATFORMS)
  .forEach(bundleRelease);
