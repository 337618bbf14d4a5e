import { RequestMethod } from '@nestjs/common';
import type { Request, Response } from 'express';
import type { Params } from 'nestjs-pino';
import type { LevelWithSilent } from 'pino';
import type { Options } from 'pino-http';

interface Failure {
  type: string;
  code?: string;
  sqlState?: string;
  frames?: string[];
}

interface CodedError extends Error {
  code?: string;
  meta?: { driverAdapterError?: Error };
}

/** An error without its message, which may quote an address or a note when it comes from PostgreSQL or SMTP. */
export function describeFailure(error: unknown): Failure {
  if (!(error instanceof Error)) return { type: typeof error };
  const { name, message, stack = '', code, meta }: CodedError = error;
  const lines = stack.split('\n').slice(message.split('\n').length);
  const frames = lines.map((line) => line.trim()).filter((line) => line.startsWith('at '));
  const cause = (meta?.driverAdapterError ?? error).cause as { originalCode?: string } | undefined;
  return { type: name, code, sqlState: cause?.originalCode, frames };
}

/** Names the route's pattern, since the path and query that were sent can hold anything. */
function requestLine(request: Request, response: Response, responseTime: number): object {
  const route = (request.route as { path: string } | undefined)?.path;
  return { method: request.method, route, status: response.statusCode, responseTime };
}

interface Timed {
  responseTime: number;
}

export function loggerParams(level: LevelWithSilent): Params {
  const pinoHttp: Options<Request, Response> = {
    level,
    wrapSerializers: false,
    serializers: { req: () => undefined, res: () => undefined, err: describeFailure },
    customSuccessObject: (request, response, { responseTime }: Timed) => requestLine(request, response, responseTime),
    customErrorObject: (request, response, _, { responseTime }: Timed) => requestLine(request, response, responseTime),
  };
  return { pinoHttp: pinoHttp as Options, forRoutes: [{ path: '{*path}', method: RequestMethod.ALL }] };
}
