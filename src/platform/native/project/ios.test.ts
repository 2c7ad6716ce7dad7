import {existsSync, readdirSync} from 'node:fs';
import {parse, type PlistObject} from 'plist';
import {version} from '../../../../app.json';
import {SOUND_FILES} from '../soundFiles';
import {loadAutolinkedPackages, readProjectFile, resolveProjectPath} from '../testing/projectFiles';

const infoPlist = parse(readProjectFile('ios/Packrun/Info.plist')) as PlistObject;
const xcodeProject = readProjectFile('ios/Packrun.xcodeproj/project.pbxproj');

/** Returns the value in the Debug configuration, then in the Release configuration. */
function getBuildSetting(name: string): unknown[] {
  const pattern = new RegExp(`${name} = "?([^";]+)`, 'g');
  return [...xcodeProject.matchAll(pattern)].map(match => match[1]);
}

test('has a usage text for exactly the permissions that the app uses', () => {
  const usageTexts = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  const sentence = expect.stringMatching(/^Packrun .+\.$/);

  expect(Object.fromEntries(usageTexts)).toEqual({
    NSBluetoothAlwaysUsageDescription: sentence,
    NSBluetoothPeripheralUsageDescription: sentence,
    NSCameraUsageDescription: sentence,
    NSLocalNetworkUsageDescription: sentence,
    NSPhotoLibraryUsageDescription: sentence,
  });
});

test('compiles the Bluetooth and camera permission handlers', () => {
  expect(readProjectFile('ios/Podfile')).toContain("setup_permissions(['Bluetooth', 'Camera'])");
});

test('links Bluetooth LE and not Bluetooth Classic', () => {
  const packages = loadAutolinkedPackages();

  expect(packages['react-native-ble-manager']?.platforms.ios).toBeTruthy();
  expect(packages['react-native-bluetooth-classic']?.platforms.ios).toBeNull();
});

test('registers the packrun scheme and forwards its links', () => {
  expect(infoPlist.CFBundleURLTypes).toMatchObject([{CFBundleURLSchemes: ['packrun']}]);
  expect(readProjectFile('ios/Packrun/AppDelegate.swift')).toContain(
    'RCTLinkingManager.application(',
  );
});

test('keeps App Transport Security enabled', () => {
  expect(infoPlist.NSAppTransportSecurity).toMatchObject({NSAllowsArbitraryLoads: false});
});

test('registers the font that the icon package ships', () => {
  const fontDirectory = 'node_modules/@react-native-vector-icons/material-design-icons/fonts';

  expect(infoPlist.UIAppFonts).toEqual(readdirSync(resolveProjectPath(fontDirectory)));
});

test.each([
  ['PRODUCT_BUNDLE_IDENTIFIER', 'app.packrun'],
  ['PRODUCT_NAME', 'Packrun'],
  ['MARKETING_VERSION', version],
])('sets %s to %s in both configurations', (name, expected) => {
  expect(getBuildSetting(name)).toEqual([expected, expected]);
});

test.each(Object.values(SOUND_FILES))('copies %s in the resources phase', fileName => {
  expect(existsSync(resolveProjectPath(`ios/Packrun/Sounds/${fileName}`))).toBe(true);
  expect(xcodeProject).toContain(`path = Packrun/Sounds/${fileName};`);
  expect(xcodeProject).toContain(`/* ${fileName} in Resources */,`);
});
