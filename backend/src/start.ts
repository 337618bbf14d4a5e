import type { IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { constants } from 'node:zlib';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { LIMITS } from '@paintjar/core';
import compression from 'compression';
import helmet from 'helmet';
import { Logger } from 'nestjs-pino';
import { AppModule, type AppOptions } from './app.module';
import { settingsConfig, type Settings } from './common/settings';
import type { Services } from './services';

export interface StartOptions extends AppOptions {
  /** The web origins that may call the API, or true for any. Phones need none. */
  corsOrigin?: boolean | string[];
}

export interface RunningServer {
  port: number;
  stop(): Promise<void>;
}

/** Holds a compressed sync page, so that zlib needs one thread pool task for it instead of one per 16 kB. */
const COMPRESSION_CHUNK_BYTES = 128 * 1024;

const COMPRESSION_OPTIONS = {
  // A smaller body, such as the pull of one change, takes longer to compress than to send.
  threshold: '4kb',
  level: 1,
  chunkSize: COMPRESSION_CHUNK_BYTES,
  brotli: { chunkSize: COMPRESSION_CHUNK_BYTES, params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
};

/** Longer than a phone's pause between pulls, and than the minute for which proxies reuse a connection. */
const KEEP_ALIVE_MS = 65_000;

function isImageUpload({ method, url }: IncomingMessage): boolean {
  return method === 'POST' && url === '/paintings';
}

function serveDocs(app: NestExpressApplication): void {
  const outline = new DocumentBuilder().setTitle('Paintjar API').addBearerAuth().build();
  SwaggerModule.setup('docs', app, () => SwaggerModule.createDocument(app, outline));
}

export async function start(services: Services, options: StartOptions = {}): Promise<RunningServer> {
  const app = await NestFactory.create<NestExpressApplication>(AppModule.register(services, options), {
    abortOnError: false,
    bodyParser: false,
    bufferLogs: true,
  });
  const { HOST, PORT, TRUST_PROXY } = app.get<Settings>(settingsConfig.KEY);

  app.useLogger(app.get(Logger));
  app.set('trust proxy', TRUST_PROXY);
  app.set('etag', false);
  app.use(helmet());
  if (options.corsOrigin) app.enableCors({ origin: options.corsOrigin, exposedHeaders: ['Retry-After'], maxAge: 7200 });
  app.use(compression(COMPRESSION_OPTIONS));
  app.useBodyParser('raw', { type: isImageUpload, limit: LIMITS.imageBytes });
  app.useBodyParser('json', { limit: LIMITS.pushBytes });
  app.enableShutdownHooks(['SIGINT', 'SIGTERM']);
  serveDocs(app);

  const server = await app.listen(PORT, HOST);
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  const { port } = server.address() as AddressInfo;
  app.get(Logger).log(`Listening on ${HOST}:${port}`, 'Paintjar');
  return { port, stop: () => app.close() };
}
