import type { SosInput } from '@jekpas/contracts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { queryOptions, useQuery } from '@tanstack/react-query';

import { STORAGE_KEYS } from '../constants/storageKeys';
import { sendJson } from './client';
import { queryClient } from './queryClient';

export interface SosDelivery {
  alert: SosInput;
  /** `sent` means that the server has confirmed the alert. */
  status: 'sending' | 'queued' | 'sent';
}

async function readStoredDeliveries(): Promise<SosDelivery[]> {
  const alerts: SosInput[] = JSON.parse(
    (await AsyncStorage.getItem(STORAGE_KEYS.sosQueue)) ?? '[]',
  );
  return alerts.map((alert) => ({ alert, status: 'queued' }));
}

const DELIVERIES_QUERY = queryOptions({
  queryKey: ['sosDeliveries'],
  queryFn: readStoredDeliveries,
  staleTime: Infinity,
  gcTime: Infinity,
  networkMode: 'always',
});

function updateDeliveries(update: (deliveries: SosDelivery[]) => SosDelivery[]): void {
  const deliveries = update(queryClient.getQueryData(DELIVERIES_QUERY.queryKey) ?? []);
  queryClient.setQueryData(DELIVERIES_QUERY.queryKey, deliveries);

  const unsentAlerts = deliveries
    .filter(({ status }) => status !== 'sent')
    .map(({ alert }) => alert);
  void AsyncStorage.setItem(STORAGE_KEYS.sosQueue, JSON.stringify(unsentAlerts));
}

/** Safe to repeat: the server stores one alert for each `alert.id`. */
export async function deliverSosAlert(alert: SosInput): Promise<void> {
  const status = await sendJson('POST', '/sos', alert).then(
    () => 'sent' as const,
    () => 'queued' as const,
  );
  updateDeliveries((deliveries) =>
    deliveries.map((delivery) =>
      delivery.alert.id === alert.id && delivery.status !== 'sent' ? { alert, status } : delivery,
    ),
  );
}

/** Stores the alert, so that it survives a restart, and sends it. */
export function raiseSosAlert(alert: SosInput, isOnline: boolean): void {
  updateDeliveries((deliveries) => [
    ...deliveries,
    { alert, status: isOnline ? 'sending' : 'queued' },
  ]);
  void deliverSosAlert(alert);
}

/** The alerts raised since launch and the unsent ones from before it, oldest first. */
export function useSosDeliveries(): SosDelivery[] {
  return useQuery(DELIVERIES_QUERY).data ?? [];
}
