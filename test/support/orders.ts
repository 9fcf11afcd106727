import type {
  DeliveryItem,
  Order,
  OrderInput,
  OrderStatus,
  PayStatus,
  QrisPayment,
  QuoteInput,
} from '@jekpas/contracts';

import type { FakeAcquirer } from '../stand-ins/acquirer/fakeAcquirer';
import type { Customer } from './callers';
import { createQuote } from './quotes';

export const DELIVERY_ITEM: DeliveryItem = {
  type: 'package',
  note: 'Fragile',
  recipientName: 'Sari',
  recipientPhone: '+6281355501234',
};

export type OrderOptions = Partial<QuoteInput & Omit<OrderInput, 'quoteId'>>;

/** Requests a quote and books it. The default is a cash ride. */
export async function createOrder(
  customer: Customer,
  { payMethod = 'cash', item, childId, ...quoteInput }: OrderOptions = {},
): Promise<Order> {
  const quote = await createQuote(customer, quoteInput);
  const defaultItem = quote.service === 'delivery' ? DELIVERY_ITEM : undefined;
  const response = await customer
    .post('/orders', { quoteId: quote.id, payMethod, item: item ?? defaultItem, childId })
    .expect(201);
  return response.body;
}

export async function getOrder(customer: Customer, orderId: string): Promise<Order> {
  const response = await customer.get(`/orders/${orderId}`).expect(200);
  return response.body;
}

/** Returns the customer's newest active order. */
export async function getActiveOrder(customer: Customer): Promise<Order> {
  const response = await customer.get('/orders?status=active').expect(200);
  return response.body.items[0];
}

export async function getOrderStatuses(
  customer: Customer,
  orderId: string,
): Promise<[OrderStatus, PayStatus]> {
  const { status, payStatus } = await getOrder(customer, orderId);
  return [status, payStatus];
}

export async function getStatusHistory(
  customer: Customer,
  orderId: string,
): Promise<OrderStatus[]> {
  const { statusEvents } = await getOrder(customer, orderId);
  return statusEvents.map(({ status }) => status);
}

export async function cancelOrder(customer: Customer, orderId: string): Promise<void> {
  await customer.post(`/orders/${orderId}/cancel`).expect(200);
}

export type QrisOrder = Order & Pick<QrisPayment, 'qrContent'>;

/** Books by QRIS and requests the QR. The order is `awaiting_payment`. */
export async function createUnpaidOrder(
  customer: Customer,
  options: OrderOptions = {},
): Promise<QrisOrder> {
  const order = await createOrder(customer, { ...options, payMethod: 'qris' });
  const response = await customer.post(`/orders/${order.id}/qris`).expect(200);
  return { ...order, qrContent: response.body.qrContent };
}

/** Books by QRIS and pays. The order is `searching`. */
export async function createPaidOrder(
  { acquirer }: { acquirer: FakeAcquirer },
  customer: Customer,
  options: OrderOptions = {},
): Promise<QrisOrder> {
  const { id, qrContent } = await createUnpaidOrder(customer, options);
  await acquirer.confirmPayment(qrContent);
  return { ...(await getOrder(customer, id)), qrContent };
}
