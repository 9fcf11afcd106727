import type { OrderStatus, PartnerLocation } from './order';

/** Response of `GET /trip/:shareToken/status`. It has no address, customer or child. */
export interface SharedTrip {
  status: Extract<OrderStatus, 'awaiting_payment' | 'searching' | 'accepted' | 'picked_up'>;
  partner: { firstName: string; plate: string } | null;
  location: Omit<PartnerLocation, 'orderId' | 'heading'> | null;
}
