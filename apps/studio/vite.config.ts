import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const apiUrl = process.env.API_URL ?? 'http://127.0.0.1:3000';

/** Writes the `.gz` files that the server sends in place of scripts and style sheets. */
const compressAssets: Plugin = {
  name: 'compress-assets',
  async writeBundle({ dir = '' }, bundle) {
    for (const fileName of Object.keys(bundle).filter((name) => /\.(css|js)$/.test(name))) {
      const filePath = path.join(dir, fileName);
      await writeFile(`${filePath}.gz`, gzipSync(await readFile(filePath)));
    }
  },
};

export default defineConfig({
  root: import.meta.dirname,
  plugins: [react(), compressAssets],
  server: {
    host: '127.0.0.1',
    port: 5173,
    strictPort: true,
    proxy: { '/v1': { target: apiUrl, ws: true }, '/demos': apiUrl },
  },
});
