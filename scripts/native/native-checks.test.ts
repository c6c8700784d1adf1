/** @jest-environment node */
import { findPermissionProblems, readManifests } from './android-permissions';
import { escapeAndroidString, getBuildNumber } from './generated-files';
import { findInfoPlistProblems } from './info-plist';
import { resolveProjectPath } from './project-root';
import { findDevelopmentSources } from './release-sources';

const BACKGROUND_LOCATION = 'android.permission.ACCESS_BACKGROUND_LOCATION';

function createManifest(path, attributes) {
  return {
    path,
    xml: `<manifest><uses-permission ${attributes} /></manifest>`,
  };
}

describe('Android permissions', () => {
  const appManifest = createManifest(
    'app',
    `android:name="${BACKGROUND_LOCATION}" tools:node="remove"`,
  );

  it('fail on background location in a library, even if the app removes it', () => {
    const library = createManifest(
      'lib',
      `android:name="${BACKGROUND_LOCATION}"`,
    );

    expect(findPermissionProblems(appManifest, [appManifest, library])).toEqual(
      [`lib requests the forbidden permission ${BACKGROUND_LOCATION}.`],
    );
  });

  it('fail on background location in the app', () => {
    const manifest = createManifest(
      'app',
      `android:name="${BACKGROUND_LOCATION}"`,
    );

    expect(findPermissionProblems(manifest, [manifest])).toHaveLength(1);
  });

  it('fail on a permission that the app neither declares nor removes', () => {
    const library = createManifest('lib', 'android:name="READ_CONTACTS"');

    expect(findPermissionProblems(appManifest, [library])).toEqual([
      'lib requests READ_CONTACTS. Declare or remove it in app.',
    ]);
  });

  it("are read from a library's AAR", () => {
    const manifests = readManifests(
      resolveProjectPath('node_modules/@notifee/react-native/android'),
    );

    expect(manifests.find(({ path }) => path.endsWith('.aar')).xml).toContain(
      'POST_NOTIFICATIONS',
    );
  });
});

it.each([
  [{ UIBackgroundModes: ['location'] }, 'UIBackgroundModes'],
  [{ NSLocationAlwaysUsageDescription: 'Text' }, 'NSLocationAlways'],
  [{ NSAppTransportSecurity: {} }, 'NSAppTransportSecurity'],
  [{ NSCameraUsageDescription: '' }, 'NSCameraUsageDescription'],
])('the Info.plist check fails on %j', (infoPlist, expectedText) => {
  expect(findInfoPlistProblems(infoPlist).join()).toContain(expectedText);
});

it("finds the project's development sources but not a library's", () => {
  const sources = [
    '/dev/app/index.js',
    '/dev/app/dev/FakePush.ts',
    '/dev/app/node_modules/library/dev/index.js',
  ];

  expect(findDevelopmentSources(sources, '/dev/app')).toEqual([
    'dev/FakePush.ts',
  ]);
});

it('derives the build number from the version', () => {
  expect(getBuildNumber('1.2.3')).toBe(1_002_003);
});

it.each(['1.2', '1.2.3-beta', '1.1000.0'])(
  'refuses the version %s',
  version => {
    expect(() => getBuildNumber(version)).toThrow(`version=${version}`);
  },
);

it('escapes the characters that break an Android string resource', () => {
  expect(escapeAndroidString(`L'app & <b>`)).toBe(`L\\'app &amp; &lt;b>`);
});
