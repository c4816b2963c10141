// Builds each platform's release bundle as Gradle and Xcode do, and checks its size and contents.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const {findBundleErrors} = require('./findBundleErrors');

const PLATFORMS = ['android', 'ios'];
const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build', 'bundles');
const HERMESC_PATHS = {
  darwin: 'hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'hermes-compiler/hermesc/linux64-bin/hermesc',
  win32: 'hermes-compiler/hermesc/win64-bin/hermesc.exe',
};

function runCommand(executablePath, commandArguments) {
  execFileSync(executablePath, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Returns the bytecode's size and the project-relative path of each bundled module. */
function buildBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  const assetDirectory = path.join(OUTPUT_DIRECTORY, `${platform}-assets`);

  runCommand(process.execPath, [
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
  runCommand(require.resolve(HERMESC_PATHS[process.platform]), [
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

fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of PLATFORMS) {
  const bundle = buildBundle(platform);
  const megabytes = (bundle.byteCount / 1e6).toFixed(2);
  console.log(
    `${platform}: ${megabytes} MB of bytecode from ${bundle.modulePaths.length} modules`,
  );
  for (const message of findBundleErrors(bundle)) {
    console.error(`${platform}: ${message}`);
    process.exitCode = 1;
  }
}
