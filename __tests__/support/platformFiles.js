// Readers for the files in android/ and ios/.
import fs from 'node:fs';
import path from 'node:path';

import {parse as parsePbxproj} from '@bacons/xcode/json';
import {XMLParser} from 'fast-xml-parser';
import plist from 'plist';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

export const ANDROID_SOURCE_DIRECTORY = 'android/app/src/main';
export const IOS_SOURCE_DIRECTORY = 'ios/Porchlight';

export function hasFile(filePath) {
  return fs.existsSync(path.join(PROJECT_DIRECTORY, filePath));
}

export function readText(filePath) {
  return fs.readFileSync(path.join(PROJECT_DIRECTORY, filePath), 'utf8');
}

/** Returns the sorted project-relative paths under `directory` that match `pattern`. */
export function listFiles(directory, pattern) {
  return fs
    .readdirSync(path.join(PROJECT_DIRECTORY, directory), {recursive: true})
    .map(filePath => path.posix.join(directory, ...filePath.split(path.sep)))
    .filter(filePath => pattern.test(filePath))
    .sort();
}

export function readPlist(fileName) {
  return plist.parse(readText(`${IOS_SOURCE_DIRECTORY}/${fileName}`));
}

/** Throws on malformed XML. Attributes become properties, such as `android:name`. */
export function readXml(filePath) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    isArray: tagName => tagName === 'uses-permission',
  });
  return parser.parse(readText(filePath), true);
}

export function readXcodeProject() {
  const {objects} = parsePbxproj(
    readText('ios/Porchlight.xcodeproj/project.pbxproj'),
  );
  const findObject = isa =>
    Object.values(objects).find(object => object.isa === isa);
  const listPhaseFiles = isa =>
    findObject(isa)
      .files.map(id => objects[id].fileRef)
      .flatMap(id => objects[id].children ?? id)
      .map(id => `ios/${objects[id].path}`)
      .sort();
  const {buildConfigurations} =
    objects[findObject('PBXNativeTarget').buildConfigurationList];

  return {
    sourcePaths: listPhaseFiles('PBXSourcesBuildPhase'),
    resourcePaths: listPhaseFiles('PBXResourcesBuildPhase'),
    buildSettings: Object.fromEntries(
      buildConfigurations.map(id => [
        objects[id].name,
        objects[id].buildSettings,
      ]),
    ),
  };
}
