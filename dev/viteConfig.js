import { fileURLToPath } from 'node:url';

import { transformAsync } from '@babel/core';

const EXTENSIONS = ['.web.mjs', '.web.js', '.mjs', '.js', '.json'];
const SHIPPED_RAW = /node_modules\/react-native-(modalbox|reanimated|worklets|reorderable-list)\//;

const pathOf = relative => fileURLToPath(new URL(relative, import.meta.url));

const jsxAndWorklets = () => ({
  name: 'jsx-and-worklets',
  enforce: 'pre',
  transform: async (source, id) => {
    const [filename] = id.split('?');
    const isOurs = !filename.includes('node_modules') && !filename.startsWith(pathOf('../domain'));
    if (id.startsWith('\0') || !filename.endsWith('.js') || !(isOurs || SHIPPED_RAW.test(filename)))
      return null;
    const { code, map } = await transformAsync(source, {
      filename,
      configFile: false,
      babelrc: false,
      sourceMaps: true,
      plugins: [
        ['@babel/plugin-transform-react-jsx', { runtime: 'automatic' }],
        'react-native-worklets/plugin',
      ],
    });
    return { code, map };
  },
});

/** Vite's settings for the browser host, which reaches the server at `serverUrl` under /api. */
export const hostConfig = ({ serverUrl, port = 0, mode = 'development' } = {}) => {
  const serving = {
    host: '127.0.0.1',
    port,
    strictPort: true,
    proxy: serverUrl && {
      '/api/': { target: serverUrl, ws: true, rewrite: path => path.slice('/api'.length) },
    },
  };
  return {
    configFile: false,
    mode,
    logLevel: 'warn',
    root: pathOf('host'),
    plugins: [jsxAndWorklets()],
    define: {
      global: 'globalThis',
      __DEV__: mode === 'development',
      'process.env.NODE_ENV': JSON.stringify(mode),
    },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        moduleTypes: { '.js': 'jsx' },
        plugins: [jsxAndWorklets()],
      },
    },
    build: {
      outDir: pathOf(`../build/web-${mode}`),
      emptyOutDir: true,
      minify: false,
      chunkSizeWarningLimit: 20000,
      reportCompressedSize: false,
    },
    server: serving,
    preview: serving,
  };
};
