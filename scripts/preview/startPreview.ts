import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

import { exportPreview, PREVIEW_DIRECTORY } from './exportPreview';

const HOST = '127.0.0.1';

export interface Preview {
  url: string;
  stop(): void;
}

async function servePreview(): Promise<Preview> {
  const server = createServer(sirv(PREVIEW_DIRECTORY, { single: true })).listen(0, HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    url: `http://${HOST}:${port}`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}

/**
 * Exports the browser preview and serves it on a free port.
 * PREVIEW_URL names a running server to use instead. PREVIEW_SKIP_EXPORT=1 serves the previous export.
 */
export async function startPreview(): Promise<Preview> {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, stop() {} };
  if (process.env.PREVIEW_SKIP_EXPORT !== '1') exportPreview();
  return servePreview();
}
