import {execFileSync, execSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {findForbiddenSources} from './bundleSources';

const OUTPUT_DIRECTORY = 'build/bundles';
const BYTES_PER_MB = 1024 * 1024;

// The paths from which the Gradle plugin and the Xcode build phase run the compiler.
const HERMESC_FILES_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_FILES_BY_HOST[process.platform]}`;

function buildBundle(platform: string, bundlePath: string): void {
  // As in the native builds, Hermes does the minifying.
  const options = `--platform ${platform} --entry-file index.js --dev false --minify false`;
  const outputs = `--bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map`;
  execSync(`react-native bundle ${options} ${outputs}`, {stdio: ['ignore', 'ignore', 'inherit']});
}

function assertReleaseSources(bundlePath: string): void {
  const {sources} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const forbiddenSources = findForbiddenSources(process.cwd(), sources);
  if (forbiddenSources.length > 0) {
    throw new Error(`${bundlePath} must not contain:\n${forbiddenSources.join('\n')}`);
  }
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of ['android', 'ios']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  buildBundle(platform, bundlePath);
  assertReleaseSources(bundlePath);
  execFileSync(HERMESC_PATH, ['-w', '-O', '-emit-binary', '-out', bytecodePath, bundlePath]);
  console.log(`${bytecodePath}: ${(statSync(bytecodePath).size / BYTES_PER_MB).toFixed(1)} MB`);
}
