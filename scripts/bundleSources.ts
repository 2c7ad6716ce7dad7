import path from 'node:path';

const FORBIDDEN_SOURCE_PATTERNS = [
  /^(dev|e2e|src\/testing)\//,
  /^server\/(?!src\/domain\/)/,
  /node_modules\/(react-native-web|react-dom)\//,
  // These two browser builds throw on import without the DOM's ImageData.
  /node_modules\/@point-of-sale\/receipt-printer-encoder\/dist\/.*\.(esm|umd)\.js$/,
  /node_modules\/@canvas\/image-data\/browser\.js$/,
];

/** Returns the source files that a release bundle must not hold, relative to `projectRoot`. */
export function findForbiddenSources(projectRoot: string, sourcePaths: string[]): string[] {
  return sourcePaths
    .map(sourcePath => path.relative(projectRoot, sourcePath).replaceAll(path.sep, '/'))
    .filter(sourcePath => FORBIDDEN_SOURCE_PATTERNS.some(pattern => pattern.test(sourcePath)));
}
