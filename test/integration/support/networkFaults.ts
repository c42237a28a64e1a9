import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { RequestInterceptor } from './testDevice';

export function createNetworkError(request: InternalAxiosRequestConfig) {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
}

export function createStatusError(request: InternalAxiosRequestConfig, status: number, code?: string) {
  const response = { status, statusText: '', data: code ? { code, message: code } : '', headers: {}, config: request };
  return new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, request, undefined, response);
}

/** Applies `interceptor` to the first request for `path`, and sends every other request unchanged. */
export function interceptOnce(path: string, interceptor: RequestInterceptor): RequestInterceptor {
  let hasIntercepted = false;
  return (request, send) => {
    if (hasIntercepted || request.url !== path) return send();
    hasIntercepted = true;
    return interceptor(request, send);
  };
}

/** Runs `action` after the server has answered and before the device sees the response. */
export function runBeforeResponse(action: () => Promise<unknown>): RequestInterceptor {
  return async (_request, send) => {
    const response = await send();
    await action();
    return response;
  };
}

/** The server handles the request, but the device sees a broken connection. */
export const loseResponse: RequestInterceptor = async (request, send) => {
  await send();
  throw createNetworkError(request);
};
