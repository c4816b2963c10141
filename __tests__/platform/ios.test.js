import plist from 'plist';

import {version} from '../../package.json';
import {MDNS_SERVICE_TYPES} from '../../src/core/lan/mdnsServiceTypes';
import {LANGUAGES} from '../../src/i18n/languages';
import {ACCESS_CHECK_SERVICE_NAME} from '../../src/native/localNetworkPermission';
import {DARK_COLORS, LIGHT_COLORS} from '../../src/theme/tokens';
import {
  hasFile,
  IOS_SOURCE_DIRECTORY,
  listFiles,
  readPlist,
  readText,
  readXcodeProject,
} from '../support/platformFiles';

const USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
];

const infoPlist = readPlist('Info.plist');
const project = readXcodeProject();

test('only the camera and the local network have a usage description', () => {
  const usageKeys = Object.keys(infoPlist).filter(key =>
    key.endsWith('UsageDescription'),
  );

  expect(usageKeys).toEqual(USAGE_KEYS);
});

test('only the camera permission handler is compiled', () => {
  expect(readText('ios/Podfile')).toContain("setup_permissions(['Camera'])");
});

describe.each(LANGUAGES)('InfoPlist.strings in $code', ({code}) => {
  const filePath = `${IOS_SOURCE_DIRECTORY}/${code}.lproj/InfoPlist.strings`;

  test('translates each usage description', () => {
    const entries = [...readText(filePath).matchAll(/^"(\w+)" = "[^"]+";$/gm)];

    expect(entries.map(([, key]) => key)).toEqual(USAGE_KEYS);
  });

  test('is copied into the app', () => {
    expect(project.resourcePaths).toContain(filePath);
  });
});

test('NSBonjourServices lists exactly the types that the app browses', () => {
  const expectedTypes = [
    ...MDNS_SERVICE_TYPES.map(({serviceType}) => serviceType),
    `_${ACCESS_CHECK_SERVICE_NAME}._tcp`,
  ];

  expect(new Set(infoPlist.NSBonjourServices)).toEqual(new Set(expectedTypes));
});

test('the target compiles every Swift and Objective-C file', () => {
  expect(project.sourcePaths).toEqual(
    listFiles(IOS_SOURCE_DIRECTORY, /\.(swift|m)$/),
  );
});

test('every resource of the target exists', () => {
  expect(project.resourcePaths.filter(hasFile)).toEqual(project.resourcePaths);
});

test.each(['Debug', 'Release'])('the %s version matches package.json', name => {
  expect(project.buildSettings[name].MARKETING_VERSION).toBe(version);
});

test('a release build has the multicast entitlement and no other', () => {
  expect(project.buildSettings.Release.CODE_SIGN_ENTITLEMENTS).toBe(
    'Porchlight/Porchlight.entitlements',
  );
  expect(readPlist('Porchlight.entitlements')).toEqual({
    'com.apple.developer.networking.multicast': true,
  });
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyTracking: false,
  });
});

test('the privacy manifest covers the APIs that react-native-device-info links', () => {
  const {NSPrivacyAccessedAPITypes: expectedTypes} = plist.parse(
    readText('node_modules/react-native-device-info/ios/PrivacyInfo.xcprivacy'),
  );

  expect(readPlist('PrivacyInfo.xcprivacy').NSPrivacyAccessedAPITypes).toEqual(
    expect.arrayContaining(expectedTypes),
  );
});

test('the root view controller sets the status bar style', () => {
  expect(infoPlist.UIViewControllerBasedStatusBarAppearance).toBe(true);
});

test('UIAppFonts registers the icon font', () => {
  const directory =
    'node_modules/@react-native-vector-icons/material-icons/fonts';

  expect(infoPlist.UIAppFonts.map(name => `${directory}/${name}`)).toEqual(
    listFiles(directory, /\.ttf$/),
  );
});

test("the launch screen has the header's colour in both themes", () => {
  const {colors} = JSON.parse(
    readText(
      `${IOS_SOURCE_DIRECTORY}/Images.xcassets/${infoPlist.UILaunchScreen.UIColorName}.colorset/Contents.json`,
    ),
  );

  const hexColors = colors
    .map(({color}) => color.components)
    .map(({red, green, blue}) => `#${red}${green}${blue}`.replaceAll('0x', ''));

  expect(hexColors).toEqual([LIGHT_COLORS.header, DARK_COLORS.header]);
});
