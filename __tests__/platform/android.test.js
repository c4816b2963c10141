import {dependencies} from '../../package.json';
import {DARK_COLORS, LIGHT_COLORS} from '../../src/theme/tokens';
import {
  ANDROID_SOURCE_DIRECTORY,
  hasFile,
  listFiles,
  readText,
  readXml,
} from '../support/platformFiles';

const {manifest} = readXml(`${ANDROID_SOURCE_DIRECTORY}/AndroidManifest.xml`);

function listPermissions(manifestElement, mergeRule) {
  return (manifestElement['uses-permission'] ?? [])
    .filter(element => element['tools:node'] === mergeRule)
    .map(element => element['android:name'].replace('android.permission.', ''));
}

function listMergedPermissions() {
  const libraryManifests = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main`)
    .filter(hasFile)
    .flatMap(directory => listFiles(directory, /AndroidManifest\w*\.xml$/))
    .map(filePath => readXml(filePath).manifest);
  const declaredPermissions = new Set(
    [manifest, ...libraryManifests].flatMap(element =>
      listPermissions(element),
    ),
  );
  const removedPermissions = listPermissions(manifest, 'remove');
  return [...declaredPermissions]
    .filter(name => !removedPermissions.includes(name))
    .sort();
}

test('the app and its libraries declare only the expected permissions', () => {
  expect(listMergedPermissions()).toEqual([
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'CHANGE_WIFI_MULTICAST_STATE',
    'INTERNET',
    'com.android.vending.BILLING',
  ]);
});

test.each([
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'READ_CONTACTS',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'RECORD_AUDIO',
  'com.google.android.gms.permission.AD_ID',
])('a Maven dependency cannot add %s', permission => {
  expect(listPermissions(manifest, 'remove')).toContain(permission);
});

test('backup is off', () => {
  expect(manifest.application).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test('device transfer excludes every storage domain', () => {
  const rules = readXml(
    `${ANDROID_SOURCE_DIRECTORY}/res/xml/data_extraction_rules.xml`,
  )['data-extraction-rules'];

  expect(rules['device-transfer'].exclude.map(({domain}) => domain)).toEqual([
    'root',
    'file',
    'database',
    'sharedpref',
    'external',
  ]);
});

test("ML Kit's upload service is removed", () => {
  expect(manifest.application.service).toMatchObject({
    'android:name': expect.stringMatching(/\.TransportBackendDiscovery$/),
    'tools:node': 'remove',
  });
});

test('the launch mode keeps a payment sheet open above the activity', () => {
  expect(manifest.application.activity['android:launchMode']).toBe('singleTop');
});

test('every referenced resource file exists', () => {
  const xmlPaths = listFiles(ANDROID_SOURCE_DIRECTORY, /\.xml$/);
  // AppCompat provides the resources that start with abc_.
  const references = xmlPaths.flatMap(filePath => [
    ...readText(filePath).matchAll(/@(drawable|mipmap|xml)\/(?!abc_)(\w+)/g),
  ]);

  expect(references).not.toHaveLength(0);
  for (const [, type, name] of references) {
    expect(xmlPaths).toContainEqual(
      expect.stringMatching(`/${type}[^/]*/${name}\\.xml$`),
    );
  }
});

test.each([
  ['values', LIGHT_COLORS],
  ['values-night', DARK_COLORS],
])('the colours in %s match the theme', (directory, {accent, header}) => {
  const {resources} = readXml(
    `${ANDROID_SOURCE_DIRECTORY}/res/${directory}/colors.xml`,
  );

  expect(resources.color).toEqual([
    {name: 'accent', '#text': accent},
    {name: 'header', '#text': header},
  ]);
});
