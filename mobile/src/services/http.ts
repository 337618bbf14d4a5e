import { create, isAxiosError, isCancel, type AxiosError } from 'axios';
import { z } from 'zod';
import { ApiError } from '../sync/errors';
import { services } from './appServices';

export { ApiError };

const TIMEOUT_MS = 15_000;
const errorBody = z.object({ code: z.string() });

interface Credentials {
  token: string;
  /** Called with the error's code when the server answers 401 to this token. */
  onRejected: (code: string) => void;
}

let credentials: Credentials | null = null;

export function setCredentials(next: Credentials | null): void {
  credentials = next;
}

/** For what fetches from our server without this client, such as an image view. */
export function authHeaders(): { Authorization?: string } {
  return credentials ? { Authorization: `Bearer ${credentials.token}` } : {};
}

/** A call that asked for an image gets its error's body as bytes too. A proxy's error page has no code. */
function codeIn(body: unknown): string {
  try {
    return errorBody.parse(body instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(body)) : body).code;
  } catch {
    return 'serverFailed';
  }
}

function toApiError(error: AxiosError): ApiError {
  const { response, code } = error;
  if (response) return new ApiError(codeIn(response.data), response.status);
  if (isCancel(error)) return new ApiError('cancelled');
  return new ApiError(code === 'ETIMEDOUT' ? 'timedOut' : 'offline');
}

/** The app's one client. Its calls reject with an `ApiError`. */
export const http = create({
  timeout: TIMEOUT_MS,
  allowAbsoluteUrls: false,
  transitional: { clarifyTimeoutError: true },
});

// Synchronous, so that a call carries the token of the account that made it.
http.interceptors.request.use(
  (config) => {
    config.baseURL = services().apiUrl;
    config.headers.set(authHeaders(), false);
    return config;
  },
  null,
  { synchronous: true },
);

http.interceptors.response.use(null, (error: unknown) => {
  if (!isAxiosError(error)) throw error;
  const failure = toApiError(error);
  const isPresentSession = error.config?.headers.Authorization === authHeaders().Authorization;
  if (failure.status === 401 && isPresentSession) credentials?.onRejected(failure.code);
  throw failure;
});
