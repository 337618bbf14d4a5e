import { createParamDecorator, Injectable, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { AuthGuard, type IAuthGuard } from '@nestjs/passport';
import { ApiError } from '../common/api-error';
import type { ActiveSession } from './sessions.service';

/** Opens a route to callers who are not signed in. */
export const Public = Reflector.createDecorator<void, boolean>({ transform: () => true });

export const CurrentSession = createParamDecorator(
  (_: unknown, context: ExecutionContext) => context.switchToHttp().getRequest<{ user: ActiveSession }>().user,
);

@Injectable()
export class SessionGuard extends AuthGuard('jwt') {
  constructor(private readonly reflector: Reflector) {
    super();
  }

  override canActivate(context: ExecutionContext): ReturnType<IAuthGuard['canActivate']> {
    return this.reflector.get(Public, context.getHandler()) || super.canActivate(context);
  }

  /** A database failure passes through as it is: as a 401 it would sign every phone out. */
  override handleRequest<Session>(error: Error | null, session: Session | false): Session {
    if (error) throw error;
    if (!session) throw new ApiError('sessionEnded');
    return session;
  }
}
