// Runs the steps of an iOS and an Android release build that need neither platform's SDK.
import assert from 'node:assert';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'build/native';
const BYTECODE_LIMIT_MB = 4;
const FORBIDDEN_SOURCE_PATTERN = /^(dev|test)\/|\.test\.tsx?$|node_modules\/react-native-web\//;
const HERMESC_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' };

const reactNativeManifestPath = createRequire(import.meta.url).resolve('react-native/package.json');

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Runs a React Native CLI command with each of `options` as a flag. Returns its stdout. */
function runReactNative(command, options = {}) {
  const cliPath = path.join(path.dirname(reactNativeManifestPath), 'cli.js');
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  return execFileSync(process.execPath, [cliPath, command, ...flags], { encoding: 'utf8' });
}

function listNativeDependencies() {
  return Object.keys(readJson('package.json').dependencies).filter((name) =>
    PLATFORMS.some((platform) => existsSync(`node_modules/${name}/${platform}`)),
  );
}

function checkAutolinking(platform, dependencyNames) {
  const { dependencies } = JSON.parse(runReactNative('config', { platform }));
  for (const name of dependencyNames) {
    assert(dependencies[name]?.platforms[platform], `${name} does not autolink on ${platform}.`);
  }
  console.log(`${platform}: ${dependencyNames.length} native dependencies autolink`);
}

function checkCodegen(platform, dependencyNames) {
  const outputPath = `${OUTPUT_DIRECTORY}/${platform}-codegen`;
  runReactNative('codegen', { platform, outputPath });
  const fileNames = readdirSync(outputPath, { recursive: true }).map((file) => path.basename(file));
  for (const name of dependencyNames) {
    const { codegenConfig } = readJson(`node_modules/${name}/package.json`);
    assert(codegenConfig, `${name} has no codegenConfig.`);
    assert(
      fileNames.includes(`${codegenConfig.name}.h`),
      `Codegen generated no ${platform} header for ${name}.`,
    );
  }
  console.log(`${platform}: ${dependencyNames.length} native dependencies pass codegen`);
}

function buildBundle(platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  runReactNative('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
    'assets-dest': `${OUTPUT_DIRECTORY}/${platform}-assets`,
  });
  return bundlePath;
}

function checkBundleSources(platform, bundlePath) {
  const sources = readJson(`${bundlePath}.map`)
    .sections.flatMap((section) => section.map.sources)
    .map((source) => path.relative('.', source).replaceAll(path.sep, '/'));
  assert(sources.includes('index.js'), `${bundlePath}.map does not list index.js.`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  assert(
    forbiddenSources.length === 0,
    `${bundlePath} contains development code:\n${forbiddenSources.join('\n')}`,
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or react-native-web`);
}

/** Uses React Native's own hermes-compiler, whose bytecode version matches the app's runtime. */
function compileBytecode(bundlePath) {
  const compilerDirectory = path.dirname(
    createRequire(reactNativeManifestPath).resolve('hermes-compiler/package.json'),
  );
  const hermescPath = `${compilerDirectory}/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;
  const bytecodePath = `${bundlePath}.hbc`;
  const flags = ['-w', '-O', '-emit-binary', '-output-source-map'];
  execFileSync(hermescPath, [...flags, '-out', bytecodePath, bundlePath], { stdio: 'inherit' });
  return bytecodePath;
}

function checkBytecodeSize(platform, bytecodePath) {
  const sizeMb = statSync(bytecodePath).size / 1_000_000;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB of Hermes bytecode`);
  assert(sizeMb < BYTECODE_LIMIT_MB, `${bytecodePath} must be under ${BYTECODE_LIMIT_MB} MB.`);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

const dependencyNames = listNativeDependencies();
for (const platform of PLATFORMS) {
  checkAutolinking(platform, dependencyNames);
  checkCodegen(platform, dependencyNames);
  const bundlePath = buildBundle(platform);
  checkBundleSources(platform, bundlePath);
  checkBytecodeSize(platform, compileBytecode(bundlePath));
}
