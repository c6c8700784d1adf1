import { FUNCTIONS_REGION } from '../domain/callables';
import type { PhoneEnvironment } from '../services/phone-services';
import { createPhonePushService } from '../services/push/phone-push-service';

/** `variables` are the values of .env at build time. */
export function createReleaseEnvironment(
  variables: Record<string, string | undefined>,
): PhoneEnvironment {
  const { FIREBASE_PROJECT_ID: projectId, FIREBASE_API_KEY: apiKey } =
    variables;
  if (!projectId || !apiKey) {
    throw new Error(
      'FIREBASE_PROJECT_ID and FIREBASE_API_KEY must be set in .env for a release build.',
    );
  }
  return {
    firebaseOptions: { projectId, apiKey },
    functionsUrl: `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`,
    createPushService: createPhonePushService,
  };
}
