import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findFreePort } from '@coached/server/test/findFreePort';
import { connectToTestServer } from '@coached/server/test/remote/connectToTestServer';
import { startServerProcess } from '@coached/server/test/remote/startServerProcess';
import { build, createLogger, preview } from 'vite';

const DISCONNECT_ERROR_CODES = ['ECONNRESET', 'EPIPE'];

function getBuildConfig(configFile: string, outDir: string) {
  const configPath = path.resolve(import.meta.dirname, '../..', configFile);
  return {
    configFile: configPath,
    root: path.dirname(configPath),
    logLevel: 'error',
    build: { outDir },
  };
}

/** Omits the error that the proxy reports when a page closes while its WebSocket is open. */
function createPreviewLogger() {
  const logger = createLogger('warn');
  return {
    ...logger,
    error(message, options) {
      if (!DISCONNECT_ERROR_CODES.includes(options?.error?.code)) {
        logger.error(message, options);
      }
    },
  };
}

export async function buildStudio(outputDirectory: string) {
  await build(getBuildConfig('apps/studio/vite.config.ts', outputDirectory));
  process.env.STUDIO_DIRECTORY = outputDirectory;
}

export async function startPhonePreview(outputDirectory: string) {
  process.env.API_URL = connectToTestServer().url;
  const config = getBuildConfig('apps/mobile/dev/preview/vite.config.mts', outputDirectory);
  await build(config);
  const previewServer = await preview({
    ...config,
    customLogger: createPreviewLogger(),
    preview: { port: await findFreePort() },
  });
  process.env.PHONE_PREVIEW_URL = previewServer.resolvedUrls.local[0];
  return previewServer;
}

/** Starts a real server that serves the studio's production build, and the phone preview. */
export default async function startServices() {
  const buildDirectory = await mkdtemp(path.join(tmpdir(), 'coached-e2e-'));
  await buildStudio(path.join(buildDirectory, 'studio'));
  const stopServerProcess = await startServerProcess();
  const previewServer = await startPhonePreview(path.join(buildDirectory, 'preview'));

  return async function stopServices() {
    await previewServer.close();
    await stopServerProcess();
    await rm(buildDirectory, { recursive: true });
  };
}
