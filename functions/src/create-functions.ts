import { onCall } from 'firebase-functions/https';
import { FUNCTIONS_REGION } from '../../src/domain/callables';
import { signInWithCredentials } from './auth/sign-in';

export function createFunctions(): Record<string, unknown> {
  return {
    signInWithCredentials: onCall({ region: FUNCTIONS_REGION }, ({ data }) =>
      signInWithCredentials(data),
    ),
  };
}
