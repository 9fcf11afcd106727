import { randomUUID } from 'node:crypto';

import type { SosAlert, SosInput } from '@jekpas/contracts';

import type { Customer } from './callers';
import { createOrder } from './orders';

export function buildSosInput(orderId: string): SosInput {
  return { id: randomUUID(), orderId, lat: -7.275, lng: 112.755 };
}

/** Books a ride and raises an alert during it. */
export async function createSosAlert(customer: Customer): Promise<SosAlert> {
  const order = await createOrder(customer);
  const response = await customer.post('/sos', buildSosInput(order.id)).expect(201);
  return response.body;
}
