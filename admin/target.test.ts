import { resolveTarget } from './target';

const EMULATOR_VARIABLES = {
  FIRESTORE_EMULATOR_HOST: '127.0.0.1:8080',
  FIREBASE_AUTH_EMULATOR_HOST: '127.0.0.1:9099',
};

it("uses the project's default bucket without the emulators", () => {
  expect(resolveTarget({ project: 'glanz' }, {})).toEqual({
    projectId: 'glanz',
    bucketName: 'glanz.firebasestorage.app',
  });
});

it('uploads to the development directory with the emulators', () => {
  expect(resolveTarget({ project: 'glanz' }, EMULATOR_VARIABLES)).toMatchObject(
    {
      bucketDirectory: expect.stringMatching(/\.dev-data.bucket$/),
    },
  );
});

it.each([
  ['no project', {}, EMULATOR_VARIABLES, '--project'],
  [
    'one emulator alone',
    { project: 'glanz' },
    { FIRESTORE_EMULATOR_HOST: '127.0.0.1:8080' },
    'Set both',
  ],
  [
    'a real bucket with the emulators',
    { project: 'glanz', bucket: 'files' },
    EMULATOR_VARIABLES,
    'real bucket',
  ],
  [
    'a bucket directory with a real project',
    { project: 'glanz', bucketDirectory: 'files' },
    {},
    'need the emulators',
  ],
  [
    'a demo project without the emulators',
    { project: 'demo-glanz' },
    {},
    'need the emulators',
  ],
])('refuses %s', (_, options, environment, message) => {
  expect(() => resolveTarget(options, environment)).toThrow(message);
});
