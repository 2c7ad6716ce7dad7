import {transformAsync} from '@babel/core';
import type {Plugin} from 'vite';

/**
 * Runs the worklets Babel plugin, from which Reanimated learns the dependencies of a hook. Babel is
 * slow, so it receives only the app files that can contain a worklet, and the one library
 * component that passes no dependency lists.
 */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: /^(?!.*node_modules).*\.tsx?$|ReanimatedSwipeable\.js$/,
        code: /react-native-(reanimated|worklets)/,
      },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          configFile: false,
          parserOpts: {plugins: filename.endsWith('.tsx') ? ['typescript', 'jsx'] : ['typescript']},
          plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
          sourceMaps: true,
        });
        return {code: result?.code ?? source, map: result?.map};
      },
    },
  };
}
