import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

import { expo, ROOT } from './expo';

/** Builds the dev entry for the web and serves it on loopback. SITE_URL names one that is running already. */
export async function serveSite(): Promise<{ url: string; close: () => void }> {
  const running: unknown = process.env.SITE_URL;
  if (typeof running === 'string') return { url: running, close: () => undefined };

  await expo(['export', '--platform', 'web', '--output-dir', '../out/web', 'dev']);
  const server = createServer(sirv(path.join(ROOT, 'out/web'), { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, close: () => server.close() };
}
