import type { Server } from 'node:http';
import { clearInterval, setInterval } from 'node:timers';
import { Injectable, type BeforeApplicationShutdown } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';

/**
 * A closing server lets requests in flight finish, but then keeps their connections open, and a phone that polls would
 * hold one for ever. This closes each as soon as it falls idle.
 */
@Injectable()
export class ConnectionDrain implements BeforeApplicationShutdown {
  constructor(private readonly host: HttpAdapterHost) {}

  beforeApplicationShutdown(): void {
    const server = this.host.httpAdapter.getHttpServer() as Server;
    server.prependListener('request', (_, response) => response.setHeader('Connection', 'close'));
    const timer = setInterval(() => server.closeIdleConnections(), 100).unref();
    server.once('close', () => clearInterval(timer));
  }
}
