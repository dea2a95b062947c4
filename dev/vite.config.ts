import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

// The libraries ship their own browser versions under these names.
const extensions = ['.web', ''].flatMap(platform =>
  ['.tsx', '.ts', '.mjs', '.js'].map(extension => platform + extension),
);

export default defineConfig(({mode}) => ({
  plugins: [react()],
  // React Native provides these two globals, and libraries read them.
  define: {__DEV__: mode !== 'production', global: 'globalThis'},
  // Every importer gets this workspace's `react-native`, the web renderer.
  resolve: {dedupe: ['react-native'], extensions},
  optimizeDeps: {rolldownOptions: {resolve: {extensions}}},
  server: {host: '127.0.0.1'},
  build: {outDir: 'build'},
}));
