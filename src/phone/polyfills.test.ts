import { initializeApp } from 'firebase/app';
import { getFunctions } from 'firebase/functions';
// eslint-disable-next-line @react-native/no-deep-imports -- the phone's global has no public export
import { URL as ReactNativeUrl } from 'react-native/Libraries/Blob/URL';
import { FUNCTIONS_REGION } from '../domain/callables';

it("keeps the functions' region where React Native's URL would lose it", () => {
  const app = initializeApp({ projectId: 'demo-polyfills' });
  globalThis.URL = ReactNativeUrl;

  require('./polyfills');

  expect(getFunctions(app, FUNCTIONS_REGION)).toMatchObject({
    region: FUNCTIONS_REGION,
    customDomain: null,
  });
});
