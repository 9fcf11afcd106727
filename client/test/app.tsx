import type { ErrorCode, ErrorDetails, Order } from '@jekpas/contracts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { CommonActions } from '@react-navigation/native';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import MockAdapter from 'axios-mock-adapter';
import { AppState, DeviceEventEmitter, type AppStateStatus } from 'react-native';

import { apiClient, setApiUrl } from '../src/api/client';
import { queryClient } from '../src/api/queryClient';
import { recordServerTime } from '../src/api/serverClock';
import { App } from '../src/App';
import { navigationRef, type RootStackParamList } from '../src/navigation/routes';
import { createFakeAdapters } from './fakeAdapters';
import { FakeWebSocket } from './FakeWebSocket';
import { MARKET, USER } from './fixtures';

const RENDER_ROUND_COUNT = 8;

/** A later handler for the same method and path replaces the default one. */
export const api = new MockAdapter(apiClient);
export const adapters = createFakeAdapters();

beforeEach(async () => {
  Object.assign(adapters, createFakeAdapters());
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
  FakeWebSocket.instances = [];
  setApiUrl('http://jekpas.test');
  recordServerTime(Date.now());
  clearProcessState();
  await AsyncStorage.clear();

  api.reset();
  for (const path of [
    '/orders',
    '/frequent-trips',
    '/addresses',
    '/children',
    '/emergency-contacts',
  ]) {
    api.onGet(path).reply(200, { items: [] });
  }
  api.onGet('/health').reply(200);
  api.onGet('/me').reply(200, USER);
  api.onGet('/service-areas').reply(200, { items: [{ name: 'Wonoasri', center: MARKET }] });
  api
    .onGet('/places/nearby')
    .reply(200, { items: [], streetName: 'Jalan Melati', isInServiceArea: true });
});

afterEach(async () => {
  // Lets the cache's throttled write finish before the next test clears the storage.
  await jest.advanceTimersByTimeAsync(2000);
});

function clearProcessState(): void {
  queryClient.clear();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
}

/** Advances the timers, then lets the requests and renders that follow from them finish. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let round = 0; round < RENDER_ROUND_COUNT; round++)
    await act(() => jest.advanceTimersByTimeAsync(1));
}

export async function runAction(action: () => unknown): Promise<void> {
  act(() => void action());
  await advanceTime();
}

export async function launchApp(): Promise<void> {
  render(<App adapters={adapters} />);
  await advanceTime();
}

/** Ends the process, so that only stored data is left, and launches again. */
export async function restartApp(): Promise<void> {
  await advanceTime(2000);
  screen.unmount();
  clearProcessState();
  await launchApp();
}

export async function openScreen<Name extends keyof RootStackParamList>(
  name: Name,
  params?: RootStackParamList[Name],
): Promise<void> {
  await launchApp();
  await runAction(() => navigationRef.dispatch(CommonActions.navigate(name, params)));
}

/** Presses the last match, which is the one in the sheet if a sheet is open. */
export function pressButton(name: string | RegExp): Promise<void> {
  const button = screen.getAllByRole('button', { name }).at(-1);
  return runAction(() => button && fireEvent.press(button));
}

export function selectOption(name: string | RegExp): Promise<void> {
  return runAction(() => fireEvent.press(screen.getByRole('radio', { name })));
}

export function typeText(label: string | RegExp, text: string): Promise<void> {
  return runAction(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function pressAndroidBack(): Promise<void> {
  return runAction(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

export function setAppState(appState: AppStateStatus): Promise<void> {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  return runAction(() => calls.forEach(([, listener]) => listener(appState)));
}

/** Makes the connection probe fail or succeed, and reports a network change. */
export function setIsOnline(isOnline: boolean): Promise<void> {
  if (isOnline) api.onGet('/health').reply(200);
  else api.onGet('/health').networkError();
  return runAction(() => jest.mocked(adapters.network.onChange).mock.lastCall?.[0]());
}

export function serveOrder(order: Order): void {
  api.onGet(`/orders/${order.id}`).reply(200, order);
  api.onGet('/orders').reply(200, { items: [order] });
}

export function buildErrorBody(code: ErrorCode, details?: ErrorDetails): object {
  return { error: { code, message: 'Technical message', details } };
}

export function listRequestBodies(path: string): unknown[] {
  return api.history
    .filter(({ url, data }) => url === path && data)
    .map(({ data }) => JSON.parse(data));
}
