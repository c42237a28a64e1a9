import axios, { isAxiosError, isCancel, type AxiosError, type AxiosInstance } from 'axios';

const DEFAULT_TIMEOUT_MS = 15_000;

export type ApiErrorKind = 'offline' | 'timeout' | 'response';

interface ApiErrorDetails {
  status?: number;
  code?: string;
  message?: string;
}

/** A failed request. `status` and `code` are set when the server answered. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly kind: ApiErrorKind;
  readonly status: number | null;
  readonly code: string | null;

  constructor(kind: ApiErrorKind, { status, code, message }: ApiErrorDetails = {}) {
    super(message ?? `The request failed: ${status ?? kind}.`);
    this.kind = kind;
    this.status = status ?? null;
    this.code = code ?? null;
  }
}

export interface ApiClientOptions {
  baseUrl: string;
  token?: string;
  /** The session has ended. Pending changes must stay on the device. */
  onUnauthorized?(): void;
  /** The account has been deleted, and the device must erase its data. */
  onAccountDeleted?(): void;
}

function toApiError({ response, code, message }: AxiosError<ApiErrorDetails | null>): ApiError {
  // A connection that breaks in the middle of the body leaves a response with a successful status.
  if (!response || response.status < 300)
    return new ApiError(code === 'ETIMEDOUT' ? 'timeout' : 'offline', { message });
  return new ApiError('response', {
    status: response.status,
    code: response.data?.code,
    message: response.data?.message,
  });
}

/** Requests reject with `ApiError`, or with axios's `CanceledError` when their `signal` aborts. */
export function createApiClient({ baseUrl, token, onUnauthorized, onAccountDeleted }: ApiClientOptions): AxiosInstance {
  const api = axios.create({
    baseURL: baseUrl,
    // The token must never be sent to a host that a record names.
    allowAbsoluteUrls: false,
    timeout: DEFAULT_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    transitional: { clarifyTimeoutError: true },
  });

  api.interceptors.response.use(undefined, (error: unknown) => {
    if (isCancel(error) || !isAxiosError<ApiErrorDetails | null>(error)) throw error;
    const apiError = toApiError(error);
    if (apiError.status === 401) onUnauthorized?.();
    // The code is checked too, so that a proxy's 410 cannot erase the device.
    if (apiError.status === 410 && apiError.code === 'account_deleted') onAccountDeleted?.();
    throw apiError;
  });
  return api;
}

/** For a successful status with a body that is not the API's, such as a gateway's HTML page. */
export function createInvalidResponseError(path: string): ApiError {
  return new ApiError('response', {
    status: 502,
    code: 'invalid_response',
    message: `${path} returned an invalid body.`,
  });
}

const CONTENT_REFUSAL_STATUSES = [400, 413, 415, 422];

/** True when the server refused the request's content, so that sending it again cannot succeed. */
export function isContentRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && CONTENT_REFUSAL_STATUSES.includes(error.status ?? 0);
}

export function isSessionError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 401 || error.code === 'account_deleted');
}
