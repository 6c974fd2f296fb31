// Runs the steps of a release build that need neither the Android SDK nor Xcode.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'] as const;
const DEVELOPMENT_DIRECTORIES = ['dev/', 'test/'];
const AUTOLINKING_EXEMPTIONS = [
  'react-native',
  // react-native-sortables evaluates this optional dependency only when its native module exists.
  'react-native-haptic-feedback',
];
const PACKAGE_NAME_PATTERN = /^node_modules\/((?:@[^/]+\/)?[^/]+)\//;
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
  win32: 'node_modules/hermes-compiler/hermesc/win64-bin/hermesc.exe',
};

type Platform = (typeof PLATFORMS)[number];

interface AutolinkingConfig {
  dependencies: Record<
    string,
    { platforms: Record<Platform, object | null> } | undefined
  >;
}

/** Returns the command's standard output. When the command fails, the thrown error holds it. */
function runReactNative(commandArguments: string[]): string {
  return execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...commandArguments],
    { encoding: 'utf8' },
  );
}

function writeBundle(platform: Platform, bundlePath: string): void {
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Metro's cache keeps an earlier value of GEOCODER_URL.
    '--reset-cache',
    // The Gradle and Xcode builds also leave minification to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
}

/** Returns paths relative to the project root, with forward slashes. */
function readSourcePaths(sourceMapPath: string): string[] {
  const sourceMap: { sources: string[] } = JSON.parse(
    fs.readFileSync(sourceMapPath, 'utf8'),
  );
  return sourceMap.sources.map(source =>
    path.relative('.', source).replaceAll(path.sep, '/'),
  );
}

function assertNoDevelopmentFiles(
  platform: Platform,
  sourcePaths: string[],
): void {
  const developmentPaths = sourcePaths.filter(sourcePath =>
    DEVELOPMENT_DIRECTORIES.some(directory => sourcePath.startsWith(directory)),
  );
  if (developmentPaths.length > 0) {
    const pathList = developmentPaths.join(', ');
    throw new Error(
      `The ${platform} bundle contains development files: ${pathList}`,
    );
  }
}

function hasNativeCode(packageName: string): boolean {
  return fs
    .readdirSync(path.join('node_modules', packageName))
    .some(fileName => fileName.endsWith('.podspec'));
}

/** A package whose native code is not linked bundles without an error, then throws on a phone. */
function assertNativePackagesLinked(
  platform: Platform,
  sourcePaths: string[],
): void {
  const config: AutolinkingConfig = JSON.parse(runReactNative(['config']));
  const packageNames = new Set(
    sourcePaths.flatMap(
      sourcePath => sourcePath.match(PACKAGE_NAME_PATTERN)?.[1] ?? [],
    ),
  );
  const unlinkedNames = [...packageNames]
    .filter(name => !AUTOLINKING_EXEMPTIONS.includes(name))
    .filter(hasNativeCode)
    .filter(name => !config.dependencies[name]?.platforms[platform]);
  if (unlinkedNames.length > 0) {
    const nameList = unlinkedNames.join(', ');
    throw new Error(
      `The ${platform} bundle imports native packages that are not autolinked: ${nameList}`,
    );
  }
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (hermescPath === undefined) {
    throw new Error(`hermesc has no binary for platform ${process.platform}`);
  }
  execFileSync(
    path.resolve(hermescPath),
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
}

function buildPlatform(platform: Platform): void {
  const outputDirectory = path.join('build', platform);
  const bundlePath = path.join(outputDirectory, 'main.jsbundle');
  const bytecodePath = path.join(outputDirectory, 'main.hbc');
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.mkdirSync(outputDirectory, { recursive: true });

  console.log(`Bundling for ${platform}`);
  writeBundle(platform, bundlePath);

  const sourcePaths = readSourcePaths(`${bundlePath}.map`);
  assertNoDevelopmentFiles(platform, sourcePaths);
  assertNativePackagesLinked(platform, sourcePaths);

  runReactNative([
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${path.resolve(outputDirectory, 'codegen')}`,
  ]);
  compileBytecode(bundlePath, bytecodePath);

  const sizeMb = (fs.statSync(bytecodePath).size / 1_000_000).toFixed(1);
  console.log(`${bytecodePath}: ${sizeMb} MB, ${sourcePaths.length} sources`);
}

PLATFORMS.forEach(buildPlatform);
