import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import express from 'express';

const EXPORT_DIRECTORY = join(__dirname, '../../dev/mobile/dist');

/** Serves the app's production web export on a free loopback port. */
export async function startAppServer(): Promise<{ url: string; stop: () => void }> {
  const server = express().use(express.static(EXPORT_DIRECTORY)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, stop: () => server.close() };
}
