import { EMULATOR_ENVIRONMENT } from '../../../dev/emulators';

Object.assign(process.env, EMULATOR_ENVIRONMENT);
