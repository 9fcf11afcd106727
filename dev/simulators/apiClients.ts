import { randomUUID } from 'node:crypto';

import type { Coordinates, Message, Page } from '@jekpas/contracts';
import axios, { type AxiosInstance } from 'axios';

import type { NearbyOrder } from '../../backend/src/models/partnerOrders';
import type { PartnerOrder } from '../../backend/src/services/partnerOrderViews';
import type { SchoolThread } from '../../backend/src/services/schoolThreads';
import type { Waypoint } from './waypoints';

const REQUEST_TIMEOUT_MS = 10_000;
const SEARCH_RADIUS_METERS = 50_000;

export interface PartnerClient {
  listNearbyOrders(position: Coordinates): Promise<NearbyOrder[]>;
  listActiveOrders(): Promise<PartnerOrder[]>;
  acceptOrder(orderId: string): Promise<void>;
  sendLocation(orderId: string, waypoint: Waypoint): Promise<void>;
  pickUpOrder(orderId: string): Promise<void>;
  uploadProofPhoto(orderId: string, jpeg: Buffer): Promise<void>;
  completeOrder(orderId: string): Promise<void>;
  listMessages(threadId: string): Promise<Message[]>;
  sendMessage(threadId: string, text: string): Promise<void>;
}

export interface SchoolClient {
  listThreads(): Promise<SchoolThread[]>;
  sendMessage(threadId: string, text: string): Promise<void>;
}

export function createPartnerClient(apiUrl: string, token: string): PartnerClient {
  const http = createHttpClient(`${apiUrl}/partner`, token);
  return {
    listNearbyOrders: (position) =>
      fetchItems(http, '/orders/nearby', { ...position, radiusMeters: SEARCH_RADIUS_METERS }),
    listActiveOrders: () => fetchItems(http, '/orders/active'),
    acceptOrder: (orderId) => http.post(`/orders/${orderId}/accept`),
    sendLocation: (orderId, waypoint) => http.post(`/orders/${orderId}/location`, waypoint),
    pickUpOrder: (orderId) => http.post(`/orders/${orderId}/pick-up`),
    uploadProofPhoto: (orderId, jpeg) =>
      http.post(`/orders/${orderId}/proof-photo`, jpeg, {
        headers: { 'Content-Type': 'image/jpeg' },
      }),
    completeOrder: (orderId) => http.post(`/orders/${orderId}/complete`),
    listMessages: (threadId) => fetchItems(http, `/threads/${threadId}/messages`),
    sendMessage: (threadId, text) => postMessage(http, threadId, text),
  };
}

export function createSchoolClient(apiUrl: string, token: string): SchoolClient {
  const http = createHttpClient(`${apiUrl}/school`, token);
  return {
    listThreads: () => fetchItems(http, '/threads'),
    sendMessage: (threadId, text) => postMessage(http, threadId, text),
  };
}

function createHttpClient(baseURL: string, token: string): AxiosInstance {
  const headers = { Authorization: `Bearer ${token}` };
  // The API is on this machine, so HTTP_PROXY must not apply.
  return axios.create({ baseURL, headers, timeout: REQUEST_TIMEOUT_MS, proxy: false });
}

async function fetchItems<Item>(
  http: AxiosInstance,
  path: string,
  params?: object,
): Promise<Item[]> {
  const response = await http.get<Page<Item>>(path, { params });
  return response.data.items;
}

async function postMessage(http: AxiosInstance, threadId: string, text: string): Promise<void> {
  await http.post(`/threads/${threadId}/messages`, { id: randomUUID(), text });
}
