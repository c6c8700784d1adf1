import { join } from 'node:path';
import { AdminError } from './operations/errors';

const EMULATOR_VARIABLES = [
  'FIRESTORE_EMULATOR_HOST',
  'FIREBASE_AUTH_EMULATOR_HOST',
];
/** Where the functions in the emulator read their files. */
const DEFAULT_BUCKET_DIRECTORY = join(__dirname, '..', '.dev-data', 'bucket');

export interface ConnectionOptions {
  project?: string;
  bucket?: string;
  bucketDirectory?: string;
}

export type Target =
  | { projectId: string; bucketName: string }
  | { projectId: string; bucketDirectory: string; emulatorHosts: string[] };

/** Either all three services are local or none is, so that a trial run cannot touch real data. */
export function resolveTarget(
  { project, bucket, bucketDirectory }: ConnectionOptions,
  environment: Record<string, string | undefined>,
): Target {
  if (!project) {
    throw new AdminError(
      'Name the Firebase project with --project, or set GCLOUD_PROJECT.',
    );
  }
  const emulatorHosts = EMULATOR_VARIABLES.flatMap(
    name => environment[name] || [],
  );
  const variableNames = EMULATOR_VARIABLES.join(' and ');
  if (emulatorHosts.length === EMULATOR_VARIABLES.length) {
    if (bucket !== undefined) {
      throw new AdminError(
        '--bucket names a real bucket. With the emulators, use --bucket-directory.',
      );
    }
    return {
      projectId: project,
      bucketDirectory: bucketDirectory ?? DEFAULT_BUCKET_DIRECTORY,
      emulatorHosts,
    };
  }
  if (emulatorHosts.length > 0) {
    throw new AdminError(`Set both ${variableNames}, or neither.`);
  }
  if (project.startsWith('demo-') || bucketDirectory !== undefined) {
    throw new AdminError(
      `A project named demo-… and --bucket-directory need the emulators. Set ${variableNames}.`,
    );
  }
  return {
    projectId: project,
    bucketName: bucket ?? `${project}.firebasestorage.app`,
  };
}
