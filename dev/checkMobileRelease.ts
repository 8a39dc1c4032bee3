import assert from 'node:assert';
import { execFile } from 'node:child_process';
import { mkdtempDisposable, readFile, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { z } from 'zod';

const MAX_BYTECODE_MB = 4.5;

const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, '..');
const MOBILE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'apps/mobile');
const REACT_NATIVE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'node_modules/react-native');
const HERMESC_PATH = path.join(
  REPOSITORY_DIRECTORY,
  `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`,
);

/** The libraries that react-native.config.js may leave unlinked. */
const CONDITIONAL_LIBRARY_PATTERN = /^(@react-native-firebase\/|react-native-notify-kit$)/;

const sourceMapSchema = z.object({
  sections: z.array(z.object({ map: z.object({ sources: z.array(z.string()) }) })),
});

const autolinkingSchema = z.object({
  project: z.object({ ios: z.object({}), android: z.object({}) }),
  dependencies: z.record(
    z.string(),
    z.object({ platforms: z.record(z.string(), z.object({}).nullable()) }),
  ),
});

async function runProgram(programPath: string, programArguments: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(programPath, programArguments, {
    cwd: MOBILE_DIRECTORY,
    maxBuffer: Infinity,
  });
  return stdout;
}

function runReactNativeScript(scriptPath: string, scriptArguments: string[]): Promise<string> {
  return runProgram(process.execPath, [
    path.join(REACT_NATIVE_DIRECTORY, scriptPath),
    ...scriptArguments,
  ]);
}

function isDevelopmentSource(sourcePath: string): boolean {
  const segments = path.relative(REPOSITORY_DIRECTORY, sourcePath).split(path.sep);
  return segments.includes('node_modules')
    ? segments.includes('react-native-web')
    : segments.includes('dev') || segments.includes('test') || sourcePath.includes('.test.');
}

async function checkReleaseBundle(platform: string, outputDirectory: string): Promise<void> {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  await runReactNativeScript('cli.js', [
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  const { sections } = sourceMapSchema.parse(
    JSON.parse(await readFile(`${bundlePath}.map`, 'utf8')),
  );
  const sourcePaths = sections.flatMap(({ map }) => map.sources);
  assert(
    sourcePaths.includes(path.join(MOBILE_DIRECTORY, 'index.js')),
    `the ${platform} source map lacks index.js`,
  );
  const developmentPaths = sourcePaths.filter(isDevelopmentSource);
  assert(
    developmentPaths.length === 0,
    `the ${platform} release bundle contains ${developmentPaths.join(', ')}`,
  );

  await runProgram(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);
  const sizeMb = (await stat(`${bundlePath}.hbc`)).size / 1e6;
  console.log(
    `${platform}: ${sourcePaths.length} modules, ${sizeMb.toFixed(2)} MB of Hermes bytecode`,
  );
  assert(sizeMb <= MAX_BYTECODE_MB, `the ${platform} bytecode exceeds ${MAX_BYTECODE_MB} MB`);
}

async function checkAutolinking(platform: string): Promise<void> {
  const { dependencies } = autolinkingSchema.parse(
    JSON.parse(await runReactNativeScript('cli.js', ['config'])),
  );
  const libraries = Object.entries(dependencies);
  const unlinkedNames = libraries
    .filter(([, { platforms }]) => !platforms[platform])
    .map(([name]) => name);
  const missingNames = unlinkedNames.filter((name) => !CONDITIONAL_LIBRARY_PATTERN.test(name));
  assert(missingNames.length === 0, `${platform} autolinking omits ${missingNames.join(', ')}`);
  console.log(`${platform}: ${libraries.length - unlinkedNames.length} native libraries linked`);
}

await using outputDirectory = await mkdtempDisposable(path.join(tmpdir(), 'coached-release-'));
for (const platform of ['ios', 'android']) {
  await checkReleaseBundle(platform, outputDirectory.path);
  await checkAutolinking(platform);
  await runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    `--path=${MOBILE_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory.path}`,
  ]);
  console.log(`${platform}: codegen succeeded`);
}
