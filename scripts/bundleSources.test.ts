import {findForbiddenSources} from './bundleSources';

const PROJECT_ROOT = '/home/dev/packrun';

describe('findForbiddenSources', () => {
  it.each([
    'dev/fakes/fakeCamera.ts',
    'src/testing/renderScreen.tsx',
    'server/src/config.ts',
    'node_modules/react-native-web/dist/index.js',
    'node_modules/@point-of-sale/receipt-printer-encoder/dist/receipt-printer-encoder.esm.js',
    'node_modules/@canvas/image-data/browser.js',
  ])('reports %s', sourcePath => {
    expect(findForbiddenSources(PROJECT_ROOT, [`${PROJECT_ROOT}/${sourcePath}`])).toEqual([
      sourcePath,
    ]);
  });

  it.each([
    'src/App.tsx',
    'server/src/domain/money.ts',
    'node_modules/@point-of-sale/receipt-printer-encoder/dist/receipt-printer-encoder.mjs',
  ])('accepts %s', sourcePath => {
    expect(findForbiddenSources(PROJECT_ROOT, [`${PROJECT_ROOT}/${sourcePath}`])).toEqual([]);
  });
});
