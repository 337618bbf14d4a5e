import { Injectable, ValidationPipe, type ArgumentMetadata, type ValidationError } from '@nestjs/common';
import { ApiError, isApiErrorCode } from './api-error';

function toApiError(faults: ValidationError[]): ApiError {
  const messages = faults.flatMap(({ constraints = {} }) => Object.values(constraints));
  return new ApiError(messages.find(isApiErrorCode) ?? 'invalidRequest');
}

/** Checks every DTO. A validator whose message is an error code answers with that code. */
@Injectable()
export class DtoPipe extends ValidationPipe {
  constructor() {
    super({
      transform: true,
      whitelist: true,
      forbidNonWhitelisted: true,
      stopAtFirstError: true,
      exceptionFactory: toApiError,
    });
  }

  override async transform(value: unknown, metadata: ArgumentMetadata): Promise<unknown> {
    try {
      return await super.transform(value, metadata);
    } catch (error) {
      // The validators themselves throw on some input, such as JSON nested deeper than the stack.
      throw error instanceof ApiError ? error : new ApiError('invalidRequest');
    }
  }
}
