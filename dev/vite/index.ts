import react from '@vitejs/plugin-react';
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { join, resolve } from 'node:path';
import {
  build,
  createServer,
  mergeConfig,
  preview,
  type HttpServer,
  type InlineConfig,
} from 'vite';
import { phoneNetwork, serverOptions, type Addresses } from './network';
import { reactNativeWeb } from './reactNativeWeb';

export interface RunningApp {
  url: string;
  close(): Promise<void>;
}

const repository = join(import.meta.dirname, '../..');

const page: InlineConfig = {
  configFile: false,
  root: join(repository, 'dev/browser'),
  logLevel: 'warn',
  clearScreen: false,
};

function urlOf(server: HttpServer | null): string {
  return `http://localhost:${(server?.address() as AddressInfo).port}`;
}

/** Serves the app from its source, with hot reloading. */
export async function serveApp(addresses: Addresses): Promise<RunningApp> {
  // Two servers on one cache would replace each other's pre-bundled libraries.
  const cacheDir = join(repository, 'node_modules/.vite', `app-${addresses.port || randomUUID()}`);

  const server = await createServer(
    mergeConfig(reactNativeWeb({ development: true }), {
      ...page,
      cacheDir,
      plugins: [react(), phoneNetwork()],
      server: { ...serverOptions(addresses), warmup: { clientFiles: ['./phone/startPhone.tsx'] } },
    } satisfies InlineConfig),
  );
  await server.listen();

  return {
    url: urlOf(server.httpServer),
    async close() {
      await server.close();
      if (addresses.port === 0) await rm(cacheDir, { recursive: true, force: true });
    },
  };
}

export async function buildApp(outDir: string): Promise<void> {
  await build(
    mergeConfig(reactNativeWeb({ development: false }), {
      ...page,
      plugins: [react()],
      build: {
        outDir: resolve(outDir),
        emptyOutDir: true,
        reportCompressedSize: false,
        chunkSizeWarningLimit: 4000,
      },
    } satisfies InlineConfig),
  );
}

/** Serves what `buildApp` wrote. Any number of previews can share one build. */
export async function previewApp(options: Addresses & { outDir: string }): Promise<RunningApp> {
  const server = await preview({
    ...page,
    plugins: [phoneNetwork()],
    build: { outDir: resolve(options.outDir) },
    preview: serverOptions(options),
  });

  return { url: urlOf(server.httpServer), close: () => server.close() };
}
