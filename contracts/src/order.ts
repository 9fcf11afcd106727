import { z } from 'zod';

import type { Timestamp } from './http';
import { MAX_TEXT_LENGTH } from './limits';
import { phoneSchema } from './phone';
import type { Coordinates, Place } from './place';
import { payMethodSchema, type PayMethod, type PricedTrip, type Service } from './quote';
import { createRequiredTextSchema, createTextSchema } from './text';

export type OrderStatus =
  | 'awaiting_payment'
  | 'searching'
  | 'accepted'
  | 'picked_up'
  | 'completed'
  | 'cancelled'
  | 'no_partner';

export const ACTIVE_STATUSES: readonly OrderStatus[] = [
  'awaiting_payment',
  'searching',
  'accepted',
  'picked_up',
];
export const CANCELLABLE_STATUSES: readonly OrderStatus[] = ['searching', 'accepted'];

export type PayStatus = 'pending' | 'paid' | 'failed' | 'refunded' | 'cash_due';

export const itemTypeSchema = z.enum(['package', 'document', 'groceries']);
export type ItemType = z.infer<typeof itemTypeSchema>;

export const deliveryItemSchema = z.object({
  type: itemTypeSchema,
  note: createTextSchema(MAX_TEXT_LENGTH.itemNote).default(''),
  recipientName: createRequiredTextSchema(MAX_TEXT_LENGTH.personName),
  recipientPhone: phoneSchema,
});
export type DeliveryItem = z.infer<typeof deliveryItemSchema>;

export const orderInputSchema = z.object({
  quoteId: z.uuid(),
  payMethod: payMethodSchema,
  item: deliveryItemSchema.optional(),
  childId: z.uuid().optional(),
});
export type OrderInput = z.infer<typeof orderInputSchema>;

export const orderParamsSchema = z.object({ orderId: z.uuid() });

/** `school` stands for both `school_depart` and `school_return`. */
export const serviceGroupSchema = z.enum(['ride', 'delivery', 'school']);
export type ServiceGroup = z.infer<typeof serviceGroupSchema>;

export function getServiceGroup(service: Service): ServiceGroup {
  return service === 'ride' || service === 'delivery' ? service : 'school';
}

export const orderListQuerySchema = z.object({
  service: serviceGroupSchema.optional(),
  status: z.literal('active').optional(),
  cursor: z.uuid().optional(),
});
export type OrderListQuery = z.infer<typeof orderListQuerySchema>;

export const ratingInputSchema = z.object({
  stars: z.int().min(1).max(5),
  comment: createTextSchema(MAX_TEXT_LENGTH.ratingComment).default(''),
});
export type Rating = z.infer<typeof ratingInputSchema>;

export interface Partner {
  id: string;
  name: string;
  plate: string;
  /** Mean stars to one decimal; null before the first rating. */
  rating: number | null;
}

export interface StatusEvent {
  status: OrderStatus;
  at: Timestamp;
  lat: number | null;
  lng: number | null;
}

export interface PartnerLocation extends Coordinates {
  orderId: string;
  heading: number;
  at: Timestamp;
  /** By road: to the pickup while `accepted`, to the dropoff while `picked_up`. Null if unroutable. */
  etaSeconds: number | null;
}

export interface Order extends PricedTrip {
  id: string;
  userId: string;
  status: OrderStatus;
  /** When `awaiting_payment` or `searching` times out; null in other statuses. */
  deadlineAt: Timestamp | null;
  /** Oldest first. */
  statusEvents: StatusEvent[];
  payMethod: PayMethod;
  payStatus: PayStatus;
  childId: string | null;
  childNickname: string | null;
  item: DeliveryItem | null;
  partner: Partner | null;
  /** The last known position; null unless the order is `accepted` or `picked_up`. */
  partnerLocation: PartnerLocation | null;
  /** The chat with the partner; null until a partner accepts. */
  threadId: string | null;
  unreadMessageCount: number;
  /** A path on the API server that needs the bearer token. */
  proofPhotoUrl: string | null;
  shareToken: string | null;
  rating: Rating | null;
  completedAt: Timestamp | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

/** Response of `POST /orders/:orderId/qris`. */
export interface QrisPayment {
  qrContent: string;
  amount: number;
  expiresAt: Timestamp;
}

/** Response of `POST /orders/:orderId/share`. */
export interface ShareLink {
  shareToken: string;
  url: string;
}

/** The places, service and distance are those of the most recent matching order. */
export interface FrequentTrip {
  lastOrderId: string;
  service: Service;
  childId: string | null;
  pickup: Place;
  dropoff: Place;
  routeMeters: number;
  tripCount: number;
}
