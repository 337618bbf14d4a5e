import { Catch, HttpException, Logger, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { Response } from 'express';
import { isDatabaseOutage } from '../prisma/outage';
import { ApiError } from './api-error';
import { describeFailure } from './logging';

/** Nest's router throws HttpExceptions. Express's body parsers throw errors that they mark with `expose`. */
function statusOf(error: unknown): number {
  if (error instanceof HttpException) return error.getStatus();
  return error instanceof Error && 'expose' in error && 'status' in error ? Number(error.status) : 500;
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const status = statusOf(error);
  if (status === 404) return new ApiError('notFound');
  if (status === 413) return new ApiError('tooLarge');
  if (status < 500) return new ApiError('invalidRequest');
  return new ApiError(isDatabaseOutage(error) ? 'unavailable' : 'serverError');
}

@Catch()
export class ApiErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiErrorFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const { status, code, message, retryAfterSeconds } = toApiError(error);
    if (status >= 500 && !(error instanceof ApiError)) {
      this.logger.error({ msg: 'A request failed', failure: describeFailure(error) });
    }

    const response = host.switchToHttp().getResponse<Response>();
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
    if (status === 401) response.set('WWW-Authenticate', 'Bearer');
    response.status(status).type('json').set('Cache-Control', 'no-store').json({ code, message });
  }
}
