import { describe, expect, it } from 'vitest';

import { createCustomer, createPartner } from '../../../test/support/callers';
import { createOrder, DELIVERY_ITEM } from '../../../test/support/orders';
import { HOME } from '../../../test/support/places';
import { setUpServer } from '../../../test/support/setUpServer';
import { acceptOrder, finishTrip, startTrip } from '../../../test/support/trips';

const server = await setUpServer();

async function getNearbyOrder(partner, orderId) {
  const response = await partner.get(`/partner/orders/nearby?lat=${HOME.lat}&lng=${HOME.lng}`);
  return response.body.items.find((order) => order.id === orderId);
}

async function getPartnerOrder({ partner, orderId }) {
  const response = await partner.get(`/partner/orders/${orderId}`).expect(200);
  return response.body;
}

describe("the customer's number", () => {
  it.each([
    ['nearby', getNearbyOrder],
    ['accepted', acceptOrder],
  ])('is absent from the %s order although it is in every field', async (_view, readOrder) => {
    const customer = await createCustomer(server);
    const { phone } = customer;
    await customer.patch('/me', { name: phone }).expect(200);
    const { id } = await createOrder(customer, {
      service: 'delivery',
      pickup: { ...HOME, label: phone, nearbyName: phone, landmarkNote: phone },
      item: { type: 'package', note: phone, recipientName: phone, recipientPhone: phone },
    });

    const order = await readOrder(await createPartner(server), id);

    expect(order.id).toBe(id);
    expect(JSON.stringify(order)).not.toContain(phone.slice(3));
  });
});

describe("the recipient's number", () => {
  it('is absent from the nearby order', async () => {
    const { id } = await createOrder(await createCustomer(server), { service: 'delivery' });

    const order = await getNearbyOrder(await createPartner(server), id);

    expect(order.itemType).toBe('package');
    expect(JSON.stringify(order)).not.toContain(DELIVERY_ITEM.recipientPhone);
  });

  it('is visible to the assigned partner during the delivery', async () => {
    const trip = await startTrip(server, { service: 'delivery' });

    expect((await getPartnerOrder(trip)).item.recipientPhone).toBe('+6281355501234');
  });

  it('is null after completion', async () => {
    const trip = await startTrip(server, { service: 'delivery' });

    await finishTrip(trip.partner, trip.orderId);

    expect((await getPartnerOrder(trip)).item.recipientPhone).toBeNull();
  });

  it('is null after cancellation', async () => {
    const trip = await startTrip(server, { service: 'delivery' });

    await trip.customer.post(`/orders/${trip.orderId}/cancel`);

    expect((await getPartnerOrder(trip)).item.recipientPhone).toBeNull();
  });
});

describe('the landmark note', () => {
  it.each([
    ['nearby', '', getNearbyOrder],
    ['accepted', 'Pagar biru no. 12', acceptOrder],
  ])('of the %s order is %j', async (_view, expectedNote, readOrder) => {
    const pickup = { ...HOME, landmarkNote: 'Pagar biru no. 12' };
    const { id } = await createOrder(await createCustomer(server), { pickup });

    const order = await readOrder(await createPartner(server), id);

    expect(order.pickup.landmarkNote).toBe(expectedNote);
  });
});

describe("the customer's alias", () => {
  it.each([
    ['Sari Wulandari', 'Sari'],
    ['081234567890', 'Pelanggan'],
  ])('for the name %j is %j', async (name, expectedAlias) => {
    const trip = await startTrip(server);
    await trip.customer.patch('/me', { name }).expect(200);

    expect((await getPartnerOrder(trip)).customerAlias).toBe(expectedAlias);
  });
});
