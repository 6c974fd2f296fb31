import { transformAsync } from '@babel/core';
import type { Rolldown } from 'vite';

const SCRIPT_PATTERN = /\.(js|tsx?)$/;
const OTHER_LIBRARY_PATTERN =
  /node_modules\/(?!react-native-(reanimated|worklets|sortables|gesture-handler)\/)/;
const WORKLET_CODE_PATTERN =
  /['"](worklet|react-native-(reanimated|worklets|gesture-handler))['"]|use(Animated\w+|DerivedValue)\(/;

/** Runs the Babel plugin that Metro runs. Reanimated's hooks need the closure that it attaches to each worklet. */
export function createWorkletsPlugin(): Rolldown.Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: { include: SCRIPT_PATTERN, exclude: OTHER_LIBRARY_PATTERN },
        code: WORKLET_CODE_PATTERN,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts')
              ? ['typescript']
              : ['typescript', 'jsx'],
          },
          plugins: [
            [
              'react-native-worklets/plugin',
              { omitNativeOnlyData: true, disableSourceMaps: true },
            ],
          ],
        });
        return result?.code ? { code: result.code, map: result.map } : null;
      },
    },
  };
}
