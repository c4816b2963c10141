// Builds each platform's release bundle as Gradle and Xcode do, and checks its size and contents.
const {execFile} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {promisify} = require('node:util');

const {findBundleErrors} = require('./findBundleErrors');

const PLATFORMS = ['android', 'ios'];
const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build', 'bundles');
const HERMESC_PATHS = {
  darwin: 'hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'hermes-compiler/hermesc/linux64-bin/hermesc',
  win32: 'hermes-compiler/hermesc/win64-bin/hermesc.exe',
};

async function runCommand(executablePath, commandArguments) {
  const {stderr} = await promisify(execFile)(executablePath, commandArguments, {
    cwd: PROJECT_DIRECTORY,
  });
  process.stderr.write(stderr);
}

/** Resolves the bytecode's size and the project-relative path of each bundled module. */
async function buildBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  const assetDirectory = path.join(OUTPUT_DIRECTORY, `${platform}-assets`);

  await runCommand(process.execPath, [
    require.resolve('react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${assetDirectory}`,
  ]);
  await runCommand(require.resolve(HERMESC_PATHS[process.platform]), [
    '-emit-binary',
    '-O',
    '-output-source-map',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const {sources} = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  return {
    byteCount: fs.statSync(bytecodePath).size,
    modulePaths: sources.map(source =>
      path.relative(PROJECT_DIRECTORY, source),
    ),
  };
}

function reportError(platform, message) {
  console.error(`${platform}: ${message}`);
  process.exitCode = 1;
}

async function checkBundle(platform) {
  const bundle = await buildBundle(platform);
  const megabytes = (bundle.byteCount / 1e6).toFixed(2);
  console.log(
    `${platform}: ${megabytes} MB of bytecode from ${bundle.modulePaths.length} modules`,
  );
  for (const message of findBundleErrors(bundle)) {
    reportError(platform, message);
  }
}

fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of PLATFORMS) {
  checkBundle(platform).catch(error => reportError(platform, error.message));
}
