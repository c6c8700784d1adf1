import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getStorage } from 'firebase-admin/storage';
import { createCloudStorageBucket } from '../functions/src/media/cloud-storage-bucket';
import { createDirectoryBucket } from '../functions/src/media/directory-bucket';
import { type AdminContext, createAdminContext } from './operations/context';
import { AdminError } from './operations/errors';
import { type ConnectionOptions, resolveTarget } from './target';
import { reportProgress } from './terminal';

const EMULATOR_TIMEOUT_MS = 30_000;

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
