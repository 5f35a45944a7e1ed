// Builds the release bundles into build/, checks that they hold nothing from development, and compiles them with hermesc.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|e2e)\/|node_modules\/react-native-web\//;

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function runMetro(platform, bundlePath) {
  const options = {
    '--platform': platform,
    '--dev': 'false',
    '--minify': 'false', // hermesc optimises the bundle itself.
    '--entry-file': 'index.js',
    '--bundle-output': bundlePath,
    '--sourcemap-output': `${bundlePath}.map`,
    '--assets-dest': path.dirname(bundlePath),
  };
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      ...Object.entries(options).flat(),
    ],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

function findForbiddenSources(bundlePath) {
  return readJson(`${bundlePath}.map`)
    .sources.map(source => path.relative('.', source).replaceAll(path.sep, '/'))
    .filter(source => FORBIDDEN_SOURCE_PATTERN.test(source));
}

function findTestCredentials(bundlePath) {
  const { marketplaceApiKey, accounts } = readJson('dev/accounts.json');
  const credentials = [
    marketplaceApiKey,
    ...Object.values(accounts).flatMap(Object.values),
  ];
  const code = readFileSync(bundlePath, 'utf8');
  return credentials.filter(credential => code.includes(credential));
}

function compileBytecode(bundlePath, bytecodePath) {
  const hermescPath = path.join(
    'node_modules/hermes-compiler/hermesc',
    HERMESC_PATHS[process.platform],
  );
  execFileSync(
    hermescPath,
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
}

function buildPlatform(platform) {
  const outputDirectory = path.join('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  runMetro(platform, bundlePath);
  const violations = [
    ...findForbiddenSources(bundlePath),
    ...findTestCredentials(bundlePath),
  ];
  if (violations.length > 0) {
    console.error(
      `${bundlePath} contains development code or credentials:\n  ${violations.join('\n  ')}`,
    );
    process.exit(1);
  }
  compileBytecode(bundlePath, bytecodePath);
  console.log(
    `${bytecodePath}: ${(statSync(bytecodePath).size / 2 ** 20).toFixed(2)} MiB`,
  );
}

// These bundles are only checked, never installed, so a reserved name will do.
process.env.PICKBAY_API_URL ??= 'https://api.pickbay.example';
process.chdir(fileURLToPath(new URL('..', import.meta.url)));
buildPlatform('ios');
buildPlatform('android');
