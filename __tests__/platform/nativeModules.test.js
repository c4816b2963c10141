// No compiler checks these names: React Native resolves them at run time.
import {
  listExternMethods,
  listJavaScriptCalls,
  listKotlinMethods,
  listSwiftSelectors,
} from '../support/nativeSignatures';
import {
  ANDROID_SOURCE_DIRECTORY,
  IOS_SOURCE_DIRECTORY,
  listFiles,
  readText,
  readXcodeProject,
} from '../support/platformFiles';

const KOTLIN_DIRECTORY = `${ANDROID_SOURCE_DIRECTORY}/java/com/porchlight/app`;
const IOS_MODULE_NAMES = [
  'PorchlightBilling',
  'PorchlightDevice',
  'PorchlightNetwork',
];
const ANDROID_MODULE_NAMES = ['PorchlightAppUpdate', ...IOS_MODULE_NAMES];
const IOS_ONLY_METHOD_NAMES = ['syncPurchases'];

const allCalls = listFiles('src/native', /\.js$/)
  .map(readText)
  .flatMap(listJavaScriptCalls);

function listCalls(moduleName) {
  return allCalls.filter(call => call.moduleName === moduleName);
}

function getClassName(moduleName) {
  return `${moduleName.replace('Porchlight', '')}Module`;
}

test('JavaScript calls exactly the known modules', () => {
  expect(new Set(allCalls.map(call => call.moduleName))).toEqual(
    new Set(ANDROID_MODULE_NAMES),
  );
});

test('MainApplication adds PorchlightPackage', () => {
  expect(readText(`${KOTLIN_DIRECTORY}/MainApplication.kt`)).toContain(
    'add(PorchlightPackage())',
  );
});

describe.each(ANDROID_MODULE_NAMES)('%s on Android', moduleName => {
  const className = getClassName(moduleName);
  const kotlinSource = readText(`${KOTLIN_DIRECTORY}/${className}.kt`);
  const calls = listCalls(moduleName).filter(
    call => !IOS_ONLY_METHOD_NAMES.includes(call.methodName),
  );

  test('is registered in PorchlightPackage', () => {
    expect(readText(`${KOTLIN_DIRECTORY}/PorchlightPackage.kt`)).toContain(
      `"${moduleName}" to ::${className}`,
    );
  });

  test('reports that name', () => {
    expect(kotlinSource).toMatch(
      new RegExp(`getName\\(\\).* = "${moduleName}"`),
    );
  });

  test.each(calls)(
    'exports $methodName with $argumentCount arguments',
    ({methodName, argumentCount}) => {
      expect(listKotlinMethods(kotlinSource)).toContainEqual({
        methodName,
        argumentCount,
      });
    },
  );
});

describe.each(IOS_MODULE_NAMES)('%s on iOS', moduleName => {
  const basePath = `${IOS_SOURCE_DIRECTORY}/${getClassName(moduleName)}`;
  const swiftSource = readText(`${basePath}.swift`);
  const externSource = readText(`${basePath}.m`);
  const externMethods = listExternMethods(externSource);

  test('is compiled by the Xcode target', () => {
    expect(readXcodeProject().sourcePaths).toEqual(
      expect.arrayContaining([`${basePath}.swift`, `${basePath}.m`]),
    );
  });

  test('is exported under the name of its Swift class', () => {
    expect(externSource).toContain(`RCT_EXTERN_MODULE(${moduleName},`);
    expect(swiftSource).toContain(`@objc(${moduleName})`);
  });

  test('imports React, because the target has no bridging header', () => {
    expect(swiftSource).toMatch(/^import React$/m);
  });

  test('implements each exported selector in Swift', () => {
    expect(new Set(listSwiftSelectors(swiftSource))).toEqual(
      new Set(externMethods.map(method => method.selector)),
    );
  });

  test.each(listCalls(moduleName))(
    'exports $methodName with $argumentCount arguments',
    ({methodName, argumentCount}) => {
      expect(externMethods).toContainEqual(
        expect.objectContaining({methodName, argumentCount}),
      );
    },
  );
});
