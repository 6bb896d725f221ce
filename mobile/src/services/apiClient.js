import axios, { AxiosError, CanceledError } from 'axios';
import { useAccountStore } from './accountStore';
import { ApiError } from './ApiError';
import { setServerResponsive } from './connectivity';
import { updateClockOffset } from './serverClock';

const REQUEST_TIMEOUT_MS = 15_000;
const SLOW_RESPONSE_MS = 5_000;

/**
 * Sends the signed-in account's token, unless the request's config has `skipAuth: true`. With
 * `isLongRunning: true`, a late response does not mark the server as slow.
 */
export const apiClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

let handleAuthFailure = null;

/** `handler` receives the error code when the server rejects the signed-in account's token. */
export function setAuthFailureHandler(handler) {
  handleAuthFailure = handler;
}

function startRequest(config) {
  if (!config.skipAuth) {
    config.accountToken = useAccountStore.getState().token;
    config.headers.Authorization = `Bearer ${config.accountToken}`;
  }
  config.requestTime = Date.now();
  const timer = config.isLongRunning ? null : setTimeout(() => setServerResponsive(false), SLOW_RESPONSE_MS);
  config.clearSlowResponseTimer = () => clearTimeout(timer);
  return config;
}

function finishRequest(config) {
  config.clearSlowResponseTimer();
  // A late response must neither reach the next account's cache nor sign that account out.
  if (!config.skipAuth && config.accountToken !== useAccountStore.getState().token) {
    throw new CanceledError(`The account that requested ${config.url} has signed out`);
  }
}

function createApiError({ code, message, response }) {
  if (!response) {
    return new ApiError({ code: code === AxiosError.ETIMEDOUT ? 'TIMEOUT' : 'NETWORK_ERROR', message });
  }
  // A response without the error envelope comes from a proxy: the server has not judged the request.
  return new ApiError({
    code: response.data?.code ?? 'SERVICE_UNAVAILABLE',
    message: response.data?.message ?? message,
    status: response.status,
    details: response.data?.details,
  });
}

function handleResponse(response) {
  finishRequest(response.config);
  setServerResponsive(true);
  // iOS holds back a response for as long as the app is suspended, and its Date header is then that old.
  if (Date.now() - response.config.requestTime < SLOW_RESPONSE_MS) {
    updateClockOffset(response.headers.date);
  }
  return response;
}

function handleError(axiosError) {
  finishRequest(axiosError.config);
  if (axios.isCancel(axiosError)) {
    throw axiosError;
  }
  const error = createApiError(axiosError);
  setServerResponsive(!error.isTransient || error.status === 429);
  if (!axiosError.config.skipAuth && (error.status === 401 || error.code === 'ACCOUNT_SUSPENDED')) {
    handleAuthFailure?.(error.code);
  }
  throw error;
}

// Synchronous, so that a request carries the token of the account that made the call.
apiClient.interceptors.request.use(startRequest, null, { synchronous: true });
apiClient.interceptors.response.use(handleResponse, handleError);
