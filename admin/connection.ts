import { join } from 'node:path';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getStorage } from 'firebase-admin/storage';
import { createCloudStorageBucket } from '../functions/src/media/cloud-storage-bucket';
import { createDirectoryBucket } from '../functions/src/media/directory-bucket';
import { type AdminContext, createAdminContext } from './operations/context';
import { AdminError } from './operations/errors';
import { reportProgress } from './terminal';

const EMULATOR_VARIABLES = [
  'FIRESTORE_EMULATOR_HOST',
  'FIREBASE_AUTH_EMULATOR_HOST',
];
const EMULATOR_TIMEOUT_MS = 30_000;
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

/** Without this check, the SDK would retry in silence for minutes. */
async function assertEmulatorIsRunning(host: string): Promise<void> {
  try {
    const signal = AbortSignal.timeout(EMULATOR_TIMEOUT_MS);
    await fetch(`http://${host}/`, { signal });
  } catch {
    throw new AdminError(
      `No emulator answers at ${host}. Start the emulators with npm run emulators.`,
    );
  }
}

/** Calls `action` with a connection to the project, and closes it afterwards. */
export async function runConnected(
  options: ConnectionOptions,
  action: (context: AdminContext) => Promise<void>,
): Promise<void> {
  const target = resolveTarget(options, process.env);
  const usesEmulators = 'emulatorHosts' in target;
  if (usesEmulators) {
    // The emulators need no credentials, so the SDK must not ask Google's metadata server for any.
    process.env.METADATA_SERVER_DETECTION = 'none';
    await Promise.all(target.emulatorHosts.map(assertEmulatorIsRunning));
  }
  const app = initializeApp({
    projectId: target.projectId,
    storageBucket: usesEmulators ? undefined : target.bucketName,
  });
  const bucket = usesEmulators
    ? createDirectoryBucket(target.bucketDirectory)
    : createCloudStorageBucket(getStorage(app));
  try {
    await action({
      ...createAdminContext(app, bucket),
      onProgress: reportProgress,
    });
  } finally {
    await deleteApp(app);
  }
}
