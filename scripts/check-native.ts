import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import plist from '@expo/plist';
import { XMLValidator } from 'fast-xml-parser';
import { z } from 'zod';
import { dependencies } from '../package.json';
import {
  findPermissionProblems,
  readManifests,
} from './native/android-permissions';
import { createGeneratedFiles } from './native/generated-files';
import { findInfoPlistProblems } from './native/info-plist';
import { PROJECT_ROOT, resolveProjectPath } from './native/project-root';
import { runReactNativeCli } from './native/react-native-cli';
import { type Grammar, loadSyntaxChecker } from './native/source-syntax';
import { findXcodeProjectProblems } from './native/xcode-project';

const APP_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const CODEGEN_DIRECTORY = resolveProjectPath('build/codegen');

const autolinkingSchema = z.object({
  dependencies: z.record(
    z.string(),
    z.object({
      platforms: z.object({
        android: z
          .object({ sourceDir: z.string(), packageInstance: z.string() })
          .nullable(),
        ios: z.object({ podspecPath: z.string() }).nullable(),
      }),
    }),
  ),
});
type LinkedLibraries = z.infer<typeof autolinkingSchema>['dependencies'];

function readText(relativePath: string): string {
  return readFileSync(resolveProjectPath(relativePath), 'utf8');
}

/** Asks git, which leaves out Pods/ and build output. */
function listNativeFiles(pattern: RegExp): string[] {
  return execFileSync(
    'git',
    [
      'ls-files',
      '--cached',
      '--others',
      '--exclude-standard',
      'android',
      'ios',
    ],
    { cwd: PROJECT_ROOT, encoding: 'utf8' },
  )
    .split('\n')
    .filter(path => pattern.test(path) && existsSync(resolveProjectPath(path)));
}

async function checkSyntax(
  grammar: Grammar,
  pattern: RegExp,
): Promise<string[]> {
  const findErrorLine = await loadSyntaxChecker(grammar);
  return listNativeFiles(pattern).flatMap(path => {
    const lineNumber = findErrorLine(readText(path));
    return lineNumber === null ? [] : `${path}:${lineNumber}: syntax error.`;
  });
}

function checkXmlFiles(): string[] {
  return listNativeFiles(
    /\.(xml|plist|xcprivacy|entitlements|storyboard|xcscheme)$/,
  ).flatMap(path => {
    const result = XMLValidator.validate(readText(path));
    return result === true
      ? []
      : `${path}:${result.err.line}: ${result.err.msg}`;
  });
}

function checkPropertyLists(): string[] {
  return listNativeFiles(/\.(plist|xcprivacy|entitlements)$/).flatMap(path => {
    const content = plist.parse(readText(path));
    return path === 'ios/Glanzzeit/Info.plist'
      ? findInfoPlistProblems(content)
      : [];
  });
}

function checkGeneratedFiles(): string[] {
  return [...createGeneratedFiles()]
    .filter(
      ([path, content]) =>
        !existsSync(resolveProjectPath(path)) || readText(path) !== content,
    )
    .map(([path]) => `${path} is stale. Run npm run generate:native.`);
}

function checkAutolinking(libraries: LinkedLibraries): string[] {
  return Object.keys(dependencies)
    .filter(name => name !== 'react-native')
    .filter(name => existsSync(resolveProjectPath('node_modules', name, 'ios')))
    .concat(Object.keys(libraries))
    .flatMap(name => {
      const { android, ios } = libraries[name]?.platforms ?? {};
      if (!android || !ios) {
        return `${name} is not autolinked on both platforms.`;
      }
      return android.packageInstance.includes('reactNativeHost')
        ? `${name} reads reactNativeHost, which is null. Override it in react-native.config.js.`
        : [];
    });
}

function checkPermissions(libraries: LinkedLibraries): string[] {
  const moduleDirectories = Object.values(libraries).flatMap(
    ({ platforms }) => platforms.android?.sourceDir ?? [],
  );
  return findPermissionProblems(
    { path: APP_MANIFEST_PATH, xml: readText(APP_MANIFEST_PATH) },
    [resolveProjectPath('android/app'), ...moduleDirectories].flatMap(
      readManifests,
    ),
  );
}

/** The command exits with an error if a specification is invalid. */
function checkCodegen(): string[] {
  rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true });
  runReactNativeCli('codegen', '--outputPath', CODEGEN_DIRECTORY);
  return [];
}

async function checkNativeProjects(): Promise<void> {
  const libraries = autolinkingSchema.parse(
    JSON.parse(runReactNativeCli('config')),
  ).dependencies;
  const checks: Record<string, () => string[] | Promise<string[]>> = {
    'Kotlin syntax': () => checkSyntax('kotlin', /\.kt$/),
    'Swift syntax': () => checkSyntax('swift', /\.swift$/),
    'Podfile syntax': () => checkSyntax('ruby', /Podfile$/),
    'XML syntax': checkXmlFiles,
    'Property lists': checkPropertyLists,
    'Xcode project': () =>
      findXcodeProjectProblems(listNativeFiles(/\.(swift|mm?)$/)),
    'Generated files': checkGeneratedFiles,
    Autolinking: () => checkAutolinking(libraries),
    'Android permissions': () => checkPermissions(libraries),
    Codegen: checkCodegen,
  };
  for (const [name, runCheck] of Object.entries(checks)) {
    const problems = await runCheck();
    console.log(`${problems.length === 0 ? 'ok    ' : 'FAILED'} ${name}`);
    for (const problem of problems) {
      console.error(`       ${problem}`);
      process.exitCode = 1;
    }
  }
}

void checkNativeProjects();
