import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { strFromU8, unzipSync } from 'fflate';
import { z } from 'zod';

const FORBIDDEN_PERMISSIONS = [
  'android.permission.ACCESS_BACKGROUND_LOCATION',
  'android.permission.FOREGROUND_SERVICE_LOCATION',
  'com.google.android.gms.permission.AD_ID',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

export interface Manifest {
  path: string;
  xml: string;
}

const permissionsSchema = z
  .array(
    z.object({
      'android:name': z.string(),
      'tools:node': z.string().optional(),
    }),
  )
  .default([]);
const manifestSchema = z.object({
  manifest: z.union([
    z.literal('').transform(() => []),
    z
      .object({
        'uses-permission': permissionsSchema,
        'uses-permission-sdk-23': permissionsSchema,
      })
      .transform(elements => Object.values(elements).flat()),
  ]),
});

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: name => name.startsWith('uses-permission'),
});

function listPermissions({
  xml,
}: Manifest): { name: string; isRemoved: boolean }[] {
  return manifestSchema.parse(parser.parse(xml)).manifest.map(element => ({
    name: element['android:name'],
    isRemoved: element['tools:node'] === 'remove',
  }));
}

function listFiles(directory: string): string[] {
  return existsSync(directory)
    ? readdirSync(directory, { recursive: true, encoding: 'utf8' }).map(name =>
        join(directory, name),
      )
    : [];
}

/** Reads the manifests of a Gradle module: those in its sources, and those in the AARs that it ships. */
export function readManifests(moduleDirectory: string): Manifest[] {
  const sourceManifests = listFiles(join(moduleDirectory, 'src'))
    .filter(path => /AndroidManifest\w*\.xml$/.test(path))
    .map(path => ({ path, xml: readFileSync(path, 'utf8') }));
  const archiveManifests = listFiles(join(moduleDirectory, 'libs'))
    .filter(path => path.endsWith('.aar'))
    .flatMap(path => {
      const entries = unzipSync(readFileSync(path), {
        filter: ({ name }) => name === 'AndroidManifest.xml',
      });
      return Object.values(entries).map(bytes => ({
        path,
        xml: strFromU8(bytes),
      }));
    });
  return [...sourceManifests, ...archiveManifests];
}

/** No manifest may request a forbidden permission, nor one that `appManifest` neither keeps nor removes. */
export function findPermissionProblems(
  appManifest: Manifest,
  manifests: readonly Manifest[],
): string[] {
  const reviewedNames = listPermissions(appManifest).map(({ name }) => name);
  return manifests.flatMap(manifest =>
    listPermissions(manifest)
      .filter(({ isRemoved }) => !isRemoved)
      .flatMap(({ name }) => {
        if (FORBIDDEN_PERMISSIONS.includes(name)) {
          return `${manifest.path} requests the forbidden permission ${name}.`;
        }
        return reviewedNames.includes(name)
          ? []
          : `${manifest.path} requests ${name}. Declare or remove it in ${appManifest.path}.`;
      }),
  );
}
