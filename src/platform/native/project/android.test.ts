import {existsSync} from 'node:fs';
import {XMLParser} from 'fast-xml-parser';
import {SOUND_FILES} from '../soundFiles';
import {loadAutolinkedPackages, readProjectFile, resolveProjectPath} from '../testing/projectFiles';

interface Manifest {
  'uses-permission'?: {name: string; maxSdkVersion?: string; node?: string}[];
  application: {activity: {'intent-filter': object[]; configChanges: string}};
}

function parseManifest(filePath: string): Manifest {
  const parser = new XMLParser({
    attributeNamePrefix: '',
    ignoreAttributes: false,
    isArray: tagName => tagName === 'uses-permission',
    removeNSPrefix: true,
  });
  return parser.parse(readProjectFile(filePath)).manifest;
}

const manifest = parseManifest('android/app/src/main/AndroidManifest.xml');
const permissions = manifest['uses-permission'] ?? [];
const packages = loadAutolinkedPackages();

test('requests exactly the permissions that the app uses', () => {
  const requestedNames = permissions
    .filter(permission => permission.node !== 'remove')
    .map(permission => permission.name.replace('android.permission.', ''));

  expect(requestedNames.sort()).toEqual([
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'CAMERA',
    'INTERNET',
    'VIBRATE',
  ]);
});

test('declares or removes every permission that a linked package adds', () => {
  const libraryPermissionNames = Object.values(packages)
    .flatMap(({platforms}) => platforms.android ?? [])
    .map(({sourceDir}) => `${sourceDir}/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap(manifestPath => parseManifest(manifestPath)['uses-permission'] ?? [])
    .map(permission => permission.name);

  expect(libraryPermissionNames).not.toHaveLength(0);
  expect(permissions.map(({name}) => name)).toEqual(expect.arrayContaining(libraryPermissionNames));
});

test('limits the location permission to Android 11 and earlier', () => {
  const location = permissions.find(({name}) => name.endsWith('ACCESS_FINE_LOCATION'));

  expect(location).toMatchObject({maxSdkVersion: '30', node: 'replace'});
});

test('links Bluetooth Classic and not Bluetooth LE', () => {
  expect(packages['react-native-bluetooth-classic']?.platforms.android).toBeTruthy();
  expect(packages['react-native-ble-manager']?.platforms.android).toBeNull();
});

test('opens packrun:// links in the running activity', () => {
  expect(manifest.application.activity).toMatchObject({
    launchMode: 'singleTask',
    'intent-filter': expect.arrayContaining([
      {
        action: {name: 'android.intent.action.VIEW'},
        category: [
          {name: 'android.intent.category.DEFAULT'},
          {name: 'android.intent.category.BROWSABLE'},
        ],
        data: {scheme: 'packrun'},
      },
    ]),
  });
});

test('keeps the activity when a hardware scanner connects', () => {
  const configChanges = manifest.application.activity.configChanges.split('|');

  expect(configChanges).toEqual(expect.arrayContaining(['keyboard', 'navigation']));
});

test('disables backup and leaves cleartext traffic to the build type', () => {
  expect(manifest.application).toMatchObject({
    allowBackup: 'false',
    usesCleartextTraffic: '${usesCleartextTraffic}',
  });
});

test('opts out of predictive back', () => {
  expect(manifest.application).toMatchObject({enableOnBackInvokedCallback: 'false'});
});

test('never signs a release with the debug key', () => {
  expect(readProjectFile('android/app/build.gradle')).not.toContain('signingConfigs.debug');
});

test.each(['edgeToEdgeEnabled=true', 'newArchEnabled=true'])('sets %s', property => {
  expect(readProjectFile('android/gradle.properties').split('\n')).toContain(property);
});

test.each(Object.values(SOUND_FILES))('has the raw resource %s', fileName => {
  expect(existsSync(resolveProjectPath(`android/app/src/main/res/raw/${fileName}`))).toBe(true);
});
