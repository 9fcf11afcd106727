import { SECOND_MS, SERVER_TIME_HEADER, type Page } from '@jekpas/contracts';
import { onlineManager } from '@tanstack/react-query';
import axios, { type AxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { convertToRequestError } from './errors';
import { recordServerTime } from './serverClock';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

export const apiClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });

let sessionToken: string | null = null;
const sessionRejectionListeners = new Set<() => void>();

export function setApiUrl(apiUrl: string): void {
  apiClient.defaults.baseURL = apiUrl;
}

export function buildApiUrl(path: string): string {
  return apiClient.getUri({ url: path });
}

export function setSessionToken(token: string | null): void {
  sessionToken = token;
}

export function getSessionToken(): string | null {
  return sessionToken;
}

export function getAuthorizationHeaders(): Record<string, string> {
  return sessionToken ? { Authorization: `Bearer ${sessionToken}` } : {};
}

/** Reports a 401 for the current token. Returns a function that removes `listener`. */
export function onSessionRejected(listener: () => void): () => void {
  sessionRejectionListeners.add(listener);
  return () => sessionRejectionListeners.delete(listener);
}

function handleResponse(response: AxiosResponse): AxiosResponse {
  onlineManager.setOnline(true);

  const serverTime: unknown = response.headers[SERVER_TIME_HEADER];
  if (serverTime) recordServerTime(Number(serverTime));

  const isCurrentSession = response.config.headers.Authorization === `Bearer ${sessionToken}`;
  if (response.status === 401 && isCurrentSession) {
    sessionRejectionListeners.forEach((listener) => listener());
  }
  return response;
}

function handleFailure(error: AxiosError): never {
  if (error.code === 'ERR_CANCELED') throw error;

  if (error.response) handleResponse(error.response);
  else onlineManager.setOnline(false);
  throw convertToRequestError(error);
}

apiClient.interceptors.request.use(
  (config) => {
    config.headers.set(getAuthorizationHeaders());
    return config;
  },
  null,
  // A request must carry the token that was current when it was made, as sign-out's does.
  { synchronous: true },
);
apiClient.interceptors.response.use(handleResponse, handleFailure);

export async function getJson<Body>(path: string, config?: AxiosRequestConfig): Promise<Body> {
  const response = await apiClient.get<Body>(path, config);
  return response.data;
}

export async function getItems<Item>(path: string, config?: AxiosRequestConfig): Promise<Item[]> {
  const page = await getJson<Page<Item>>(path, config);
  return page.items;
}

export async function sendJson<Body = undefined>(
  method: 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  path: string,
  data?: unknown,
): Promise<Body> {
  const response = await apiClient.request<Body>({ method, url: path, data });
  return response.data;
}
