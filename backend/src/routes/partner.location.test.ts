import { afterEach, describe, expect, it, vi } from 'vitest';

import { getOrder } from '../../../test/support/orders';
import { HOME } from '../../../test/support/places';
import { setUpServer } from '../../../test/support/setUpServer';
import { finishTrip, pickUpOrder, sendPosition, startTrip } from '../../../test/support/trips';

const server = await setUpServer();

// The stand-in engine routes from START straight east to HOME in 717 s.
const START = { lat: HOME.lat, lng: 112.73 };
const TWO_THIRDS_POINT = { lat: HOME.lat, lng: 112.75 };
const OFF_ROUTE_POINT = { lat: -7.29, lng: 112.74 };

afterEach(() => vi.restoreAllMocks());

describe('POST /partner/orders/:orderId/location', () => {
  it("stores the last position in the customer's order", async () => {
    const { customer, partner, orderId } = await startTrip(server);
    await sendPosition(partner, orderId, START);

    await sendPosition(partner, orderId, { ...TWO_THIRDS_POINT, heading: 90 });

    const { partnerLocation } = await getOrder(customer, orderId);
    expect(partnerLocation).toMatchObject({ lat: -7.28, lng: 112.75, heading: 90 });
  });

  it('refuses a position after completion', async () => {
    const { partner, orderId } = await startTrip(server);
    await finishTrip(partner, orderId);

    const response = await partner.post(`/partner/orders/${orderId}/location`, {
      ...START,
      heading: 0,
    });

    expect(response.status).toBe(409);
  });

  it.each([{ lat: 91 }, { lng: '112.7' }, { heading: -1 }, { heading: null }])(
    'rejects %j',
    async (override) => {
      const { partner, orderId } = await startTrip(server);
      const input = { ...START, heading: 0, ...override };

      const response = await partner.post(`/partner/orders/${orderId}/location`, input);

      expect(response.status).toBe(400);
    },
  );
});

describe('etaSeconds', () => {
  it('is the duration of the road route to the pickup', async () => {
    const { partner, orderId } = await startTrip(server);

    expect((await sendPosition(partner, orderId, START)).etaSeconds).toBe(717);
  });

  it('falls along the route without a route request', async () => {
    const { partner, orderId } = await startTrip(server);
    await sendPosition(partner, orderId, START);
    server.clock.advanceBy(60_000);
    const findRoute = vi.spyOn(server.routingEngine, 'findRoute');

    const { etaSeconds } = await sendPosition(partner, orderId, TWO_THIRDS_POINT);

    expect(etaSeconds).toBe(239);
    expect(findRoute).not.toHaveBeenCalled();
  });

  it('is 0 for a partner who starts at the pickup', async () => {
    const { partner, orderId } = await startTrip(server);

    expect((await sendPosition(partner, orderId, HOME)).etaSeconds).toBe(0);
  });

  it.each([
    ['the old route', 14_999, 478],
    ['a new route', 15_000, 100],
  ])('follows %s when the partner leaves it after %d ms', async (_route, delayMs, expectedEta) => {
    const { partner, orderId } = await startTrip(server);
    await sendPosition(partner, orderId, START);
    server.clock.advanceBy(delayMs);
    server.routingEngine.setResult(600);

    expect((await sendPosition(partner, orderId, OFF_ROUTE_POINT)).etaSeconds).toBe(expectedEta);
  });

  it('becomes the duration of the booked route at the pickup', async () => {
    const { customer, partner, orderId } = await startTrip(server);
    await sendPosition(partner, orderId, HOME);

    await pickUpOrder(partner, orderId);

    expect((await getOrder(customer, orderId)).partnerLocation.etaSeconds).toBe(717);
  });

  it('follows the booked route after the pickup', async () => {
    const { partner, orderId } = await startTrip(server);
    await sendPosition(partner, orderId, START);
    await pickUpOrder(partner, orderId);
    const midpoint = { lat: -7.28, lng: 112.74 };

    expect((await sendPosition(partner, orderId, midpoint)).etaSeconds).toBe(359);
  });

  it('is null when the routing engine fails', async () => {
    const { partner, orderId } = await startTrip(server);
    server.routingEngine.setResult(new Error('Engine failure'));

    expect((await sendPosition(partner, orderId, START)).etaSeconds).toBeNull();
  });

  it('is skipped while one route request runs and two wait', async () => {
    const trips = await Promise.all(Array.from({ length: 4 }, () => startTrip(server)));
    let rejectRoute;
    const pendingRoute = new Promise((_resolve, reject) => (rejectRoute = reject));
    const findRoute = vi.spyOn(server.routingEngine, 'findRoute').mockReturnValue(pendingRoute);

    const reports = trips.map(({ partner, orderId }) => sendPosition(partner, orderId, START));

    expect((await Promise.race(reports)).etaSeconds).toBeNull();
    expect(findRoute).toHaveBeenCalledOnce();
    rejectRoute(new Error('Engine failure'));
    await Promise.all(reports);
  });
});
