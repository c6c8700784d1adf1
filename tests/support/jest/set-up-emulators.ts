import { EMULATOR_ENVIRONMENT } from '../../../dev/emulators';

Object.assign(process.env, EMULATOR_ENVIRONMENT);

// The Firestore emulator can fail one client's commit while another client's listener is closing.
// The first failure is still printed.
jest.retryTimes(1, { logErrorsBeforeRetry: true });
