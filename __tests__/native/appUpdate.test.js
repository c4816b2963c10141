import {NativeModules, Platform} from 'react-native';

// The libraries read their native modules when they are first imported.
NativeModules.RNDeviceInfo = {
  appVersion: '1.9.0',
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNLocalize = {getCountry: () => 'TW'};
const {createAppUpdate} = require('../../src/native/appUpdate');

const LISTING = {version: '1.10.0', minimumOsVersion: '15.1', trackId: 42};

function createLookupNet(body) {
  return {requestHttp: jest.fn().mockResolvedValue({statusCode: 200, body})};
}

function getReleaseFromResults(results) {
  const net = createLookupNet(JSON.stringify({results}));
  return createAppUpdate({net}).getLatestRelease();
}

function getReleaseFromVersionCode(versionCode) {
  NativeModules.PorchlightAppUpdate = {
    getAvailableVersionCode: async () => versionCode,
  };
  return createAppUpdate({}).getLatestRelease();
}

test('getInstalledVersion returns the version of the build', () => {
  expect(createAppUpdate({}).getInstalledVersion()).toBe('1.9.0');
});

describe('getLatestRelease on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue('16.7.2');
  });

  test('asks the App Store of the phone’s region', async () => {
    const net = createLookupNet('{"results":[]}');

    await createAppUpdate({net}).getLatestRelease();

    expect(net.requestHttp.mock.lastCall[0].url).toBe(
      'https://itunes.apple.com/lookup?bundleId=com.porchlight.app&country=TW',
    );
  });

  test('resolves the listed version and its page', async () => {
    expect(await getReleaseFromResults([LISTING])).toEqual({
      version: '1.10.0',
      url: 'https://apps.apple.com/app/id42',
    });
  });

  test('resolves null when the app is not listed', async () => {
    expect(await getReleaseFromResults([])).toBeNull();
  });

  test('resolves null when the release needs a newer iOS', async () => {
    const listing = {...LISTING, minimumOsVersion: '17.0'};

    expect(await getReleaseFromResults([listing])).toBeNull();
  });

  test('rejects the page of a captive portal', async () => {
    const net = createLookupNet('<html>Sign in</html>');

    await expect(
      createAppUpdate({net}).getLatestRelease(),
    ).rejects.toMatchObject({code: 'invalidResponse'});
  });
});

describe('getLatestRelease on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('resolves the version that the version code encodes', async () => {
    expect(await getReleaseFromVersionCode(11000)).toEqual({
      version: '1.10.0',
      url: 'https://play.google.com/store/apps/details?id=com.porchlight.app',
    });
  });

  test('resolves null when Play has no update', async () => {
    expect(await getReleaseFromVersionCode(null)).toBeNull();
  });
});
