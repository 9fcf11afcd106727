import { ACTIVE_STATUSES, type DeliveryItem, type Place } from '@jekpas/contracts';

import type { AssignedOrder, NearbyOrder } from '../models/partnerOrders';
import { maskPhoneNumbers } from '../utils/phoneMasking';
import { getCustomerAlias, UNNAMED_CUSTOMER_ALIAS } from './aliases';

interface PartnerDeliveryItem extends Omit<DeliveryItem, 'recipientPhone'> {
  /** Null once the order has ended, and if it is the customer's own number. */
  recipientPhone: string | null;
}

/** An order as its assigned partner receives it. */
export interface PartnerOrder extends Omit<
  AssignedOrder,
  'customerName' | 'customerPhone' | 'item'
> {
  customerAlias: string;
  item: PartnerDeliveryItem | null;
}

/** Every nearby partner receives this, so the landmark notes are left out. */
export function maskNearbyOrder(order: NearbyOrder): NearbyOrder {
  return {
    ...order,
    pickup: maskPlace({ ...order.pickup, landmarkNote: '' }, UNNAMED_CUSTOMER_ALIAS),
    dropoff: maskPlace({ ...order.dropoff, landmarkNote: '' }, UNNAMED_CUSTOMER_ALIAS),
  };
}

export function convertToPartnerOrder(assignedOrder: AssignedOrder): PartnerOrder {
  const { customerName, customerPhone, item, ...order } = assignedOrder;
  const customerAlias = getCustomerAlias(customerName);
  const isRecipientPhoneVisible =
    ACTIVE_STATUSES.includes(order.status) && item?.recipientPhone !== customerPhone;

  return {
    ...order,
    customerAlias,
    pickup: maskPlace(order.pickup, customerAlias),
    dropoff: maskPlace(order.dropoff, customerAlias),
    childNickname: order.childNickname && maskPhoneNumbers(order.childNickname, customerAlias),
    item: item && {
      type: item.type,
      note: maskPhoneNumbers(item.note, customerAlias),
      recipientName: maskPhoneNumbers(item.recipientName, customerAlias),
      recipientPhone: isRecipientPhoneVisible ? item.recipientPhone : null,
    },
  };
}

function maskPlace({ lat, lng, label, nearbyName, landmarkNote }: Place, alias: string): Place {
  return {
    lat,
    lng,
    label: maskPhoneNumbers(label, alias),
    nearbyName: nearbyName && maskPhoneNumbers(nearbyName, alias),
    landmarkNote: maskPhoneNumbers(landmarkNote, alias),
  };
}
