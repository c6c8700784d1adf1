import {
  EMULATORS,
  FIREBASE_OPTIONS,
  getFunctionsUrl,
  PROJECT_ID,
} from '../../../dev/emulators';
import type { Credentials } from '../../../src/domain/callables';

async function postJson(url: string, body: object): Promise<any> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  return response.json();
}

/** Returns the ID token of a new session. A refusal is thrown with its reason as the message. */
export async function signIn(credentials: Credentials): Promise<string> {
  const { result, error } = await postJson(
    `${getFunctionsUrl(EMULATORS)}/signInWithCredentials`,
    {
      data: credentials,
    },
  );
  if (error) {
    throw new Error(error.details?.reason ?? error.message);
  }
  const { idToken } = await postJson(
    `http://${EMULATORS.host}:${EMULATORS.authPort}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=${FIREBASE_OPTIONS.apiKey}`,
    { token: result.token, returnSecureToken: true },
  );
  return idToken;
}

/** Returns the HTTP status with which the security rules answer a read of the company. */
export async function getReadStatus(idToken: string, companyId: string) {
  const { status } = await fetch(
    `http://${EMULATORS.host}:${EMULATORS.firestorePort}/v1/projects/${PROJECT_ID}/databases/(default)/documents/companies/${companyId}`,
    { headers: { Authorization: `Bearer ${idToken}` } },
  );
  return status;
}
