import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../../../..');

interface AutolinkedPackage {
  platforms: {android: {sourceDir: string} | null; ios: {podspecPath: string} | null};
}

export function resolveProjectPath(filePath: string): string {
  return path.resolve(PROJECT_DIRECTORY, filePath);
}

export function readProjectFile(filePath: string): string {
  return readFileSync(resolveProjectPath(filePath), 'utf8');
}

/** Runs the command through which Gradle and CocoaPods find native packages. */
export function loadAutolinkedPackages(): Record<string, AutolinkedPackage> {
  const output = execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'config'], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
  });
  return JSON.parse(output).dependencies;
}
