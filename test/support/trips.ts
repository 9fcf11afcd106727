import { randomUUID } from 'node:crypto';

import type { Coordinates, Message, PartnerLocation } from '@jekpas/contracts';
import type supertest from 'supertest';

import type { PartnerOrder } from '../../backend/src/services/partnerOrderViews';
import { renderProofPhoto } from '../../dev/simulators/proofPhoto';
import {
  createCustomer,
  createPartner,
  type Caller,
  type Customer,
  type HttpClient,
  type RunningServer,
} from './callers';
import { createOrder, type OrderOptions } from './orders';

export interface Trip {
  customer: Customer;
  partner: Caller;
  orderId: string;
  threadId: string;
}

/** Creates a customer, a partner and a cash order that the partner has accepted. */
export async function startTrip(server: RunningServer, options?: OrderOptions): Promise<Trip> {
  const customer = await createCustomer(server);
  const partner = await createPartner(server);
  const { id: orderId } = await createOrder(customer, options);
  const { threadId } = await acceptOrder(partner, orderId);
  return { customer, partner, orderId, threadId };
}

export async function acceptOrder(partner: HttpClient, orderId: string): Promise<PartnerOrder> {
  const response = await partner.post(`/partner/orders/${orderId}/accept`).expect(200);
  return response.body;
}

export async function sendPosition(
  partner: HttpClient,
  orderId: string,
  { lat, lng, heading = 0 }: Coordinates & { heading?: number },
): Promise<PartnerLocation> {
  const response = await partner
    .post(`/partner/orders/${orderId}/location`, { lat, lng, heading })
    .expect(200);
  return response.body;
}

export async function pickUpOrder(partner: HttpClient, orderId: string): Promise<PartnerOrder> {
  const response = await partner.post(`/partner/orders/${orderId}/pick-up`).expect(200);
  return response.body;
}

export function postProofPhoto(partner: HttpClient, orderId: string, file: Buffer): supertest.Test {
  return partner.post(`/partner/orders/${orderId}/proof-photo`).type('jpeg').send(file);
}

/** Uploads the simulator's drawing of a parcel at a door. */
export async function uploadProofPhoto(partner: HttpClient, orderId: string): Promise<void> {
  await postProofPhoto(partner, orderId, await renderProofPhoto()).expect(201);
}

export async function completeOrder(partner: HttpClient, orderId: string): Promise<PartnerOrder> {
  const response = await partner.post(`/partner/orders/${orderId}/complete`).expect(200);
  return response.body;
}

/** Takes an accepted order to `completed`, with a proof photo if it is a delivery. */
export async function finishTrip(partner: HttpClient, orderId: string): Promise<PartnerOrder> {
  const { service } = await pickUpOrder(partner, orderId);
  if (service === 'delivery') await uploadProofPhoto(partner, orderId);
  return completeOrder(partner, orderId);
}

export function sendCustomerMessage(
  customer: HttpClient,
  threadId: string,
  text: string,
): Promise<Message> {
  return postMessage(customer, `/threads/${threadId}/messages`, text);
}

export function sendPartnerMessage(
  partner: HttpClient,
  threadId: string,
  text: string,
): Promise<Message> {
  return postMessage(partner, `/partner/threads/${threadId}/messages`, text);
}

export function sendSchoolMessage(
  school: HttpClient,
  threadId: string,
  text: string,
): Promise<Message> {
  return postMessage(school, `/school/threads/${threadId}/messages`, text);
}

async function postMessage(sender: HttpClient, path: string, text: string): Promise<Message> {
  const response = await sender.post(path, { id: randomUUID(), text }).expect(201);
  return response.body;
}
