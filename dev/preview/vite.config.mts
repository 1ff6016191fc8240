import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

/** Libraries publish their browser builds as `.web.*` files. The app itself has none. */
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.jsx',
  '.json',
];

const APP_SOURCE_PATTERN = /\/src\/.*\.tsx?$/;
const WORKLET_LIBRARY_PATTERN =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler)|@gorhom\/bottom-sheet|@shopify\/react-native-skia)\/.*\.js$/;
const WORKLET_USAGE_PATTERN = /worklet|useAnimated|useDerivedValue|useFrameCallback|Gesture\./;

/** Reanimated reads each worklet's captured values from metadata that its Babel plugin adds. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(code, id) {
    const [filename = id] = id.split('?');
    const isCandidate = APP_SOURCE_PATTERN.test(filename) || WORKLET_LIBRARY_PATTERN.test(filename);
    if (!isCandidate || !WORKLET_USAGE_PATTERN.test(code)) {
      return null;
    }
    const result = await transformAsync(code, {
      filename,
      babelrc: false,
      configFile: false,
      sourceMaps: true,
      parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'] },
      plugins: ['react-native-worklets/plugin'],
    });
    return { code: result?.code ?? code, map: result?.map };
  },
};

export default defineConfig({
  root: import.meta.dirname,
  plugins: [workletsPlugin],
  define: { global: 'globalThis', __DEV__: 'true' },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      moduleTypes: { '.js': 'jsx' },
      plugins: [workletsPlugin],
    },
  },
});
