import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { getOrder } from '../../../test/support/orders';
import { setUpServer } from '../../../test/support/setUpServer';
import {
  finishTrip,
  sendCustomerMessage,
  sendPartnerMessage,
  startTrip,
} from '../../../test/support/trips';

const server = await setUpServer();

async function getTexts(caller, path) {
  const response = await caller.get(path).expect(200);
  return response.body.items.map((message) => message.text);
}

describe('GET /threads/:threadId', () => {
  it("uses the partner's first name as the alias", async () => {
    const { customer, orderId, threadId } = await startTrip(server);

    const response = await customer.get(`/threads/${threadId}`);

    expect(response.body).toEqual({
      id: threadId,
      alias: 'Budi',
      orderId,
      childNickname: null,
      isOpen: true,
    });
  });

  it('is closed after the trip', async () => {
    const { customer, partner, orderId, threadId } = await startTrip(server);
    await finishTrip(partner, orderId);

    expect((await customer.get(`/threads/${threadId}`)).body.isOpen).toBe(false);
  });
});

describe('GET /threads/:threadId/messages', () => {
  it('pages from the newest message to the oldest', async () => {
    const { customer, threadId } = await startTrip(server);
    for (let index = 1; index <= 52; index++)
      await sendCustomerMessage(customer, threadId, String(index));
    const path = `/threads/${threadId}/messages`;

    const { nextCursor } = (await customer.get(path)).body;

    expect(await getTexts(customer, `${path}?cursor=${nextCursor}`)).toEqual(['2', '1']);
  });

  it('gives the other side the alias in place of a phone number', async () => {
    const { customer, partner, threadId } = await startTrip(server);

    await sendCustomerMessage(customer, threadId, 'No. 12, Rp 13.000, WA 0812 3456 7890');

    expect(await getTexts(partner, `/partner/threads/${threadId}/messages`)).toEqual([
      'No. 12, Rp 13.000, WA [Pelanggan]',
    ]);
  });

  it('gives the sender the text as written', async () => {
    const { customer, threadId } = await startTrip(server);

    await sendCustomerMessage(customer, threadId, 'WA 081234567890');

    expect(await getTexts(customer, `/threads/${threadId}/messages`)).toEqual(['WA 081234567890']);
  });
});

describe('POST /threads/:threadId/messages', () => {
  it('stores one message when it is sent three times at once', async () => {
    const { customer, threadId } = await startTrip(server);
    const path = `/threads/${threadId}/messages`;
    const input = { id: randomUUID(), text: 'Halo' };

    await Promise.all([1, 2, 3].map(() => customer.post(path, input).expect(201)));

    expect(await getTexts(customer, path)).toEqual(['Halo']);
  });

  it('acknowledges a resend after the trip', async () => {
    const { customer, partner, orderId, threadId } = await startTrip(server);
    const message = await sendCustomerMessage(customer, threadId, 'Halo');
    await finishTrip(partner, orderId);

    const response = await customer.post(`/threads/${threadId}/messages`, message);

    expect(response.body).toEqual(message);
  });

  it("refuses the id of the other side's message, whose text is unmasked", async () => {
    const { customer, partner, threadId } = await startTrip(server);
    const { id } = await sendCustomerMessage(customer, threadId, '081234567890');

    const response = await partner.post(`/partner/threads/${threadId}/messages`, { id, text: 'a' });

    expect(response.status).toBe(409);
  });

  it('refuses a new message after the trip', async () => {
    const { customer, partner, orderId, threadId } = await startTrip(server);
    await finishTrip(partner, orderId);
    const input = { id: randomUUID(), text: 'Halo' };

    const response = await customer.post(`/threads/${threadId}/messages`, input);

    expect(response.body.error.code).toBe('thread_closed');
  });

  it.each([
    ['blank text', '  '],
    ['a NUL character', 'a\0b'],
    ['1,001 emoji', '🛵'.repeat(1001)],
    ['a number', 5],
  ])('rejects %s', async (_description, text) => {
    const { customer, threadId } = await startTrip(server);
    const input = { id: randomUUID(), text };

    expect((await customer.post(`/threads/${threadId}/messages`, input)).status).toBe(400);
  });
});

describe('unreadMessageCount', () => {
  it("counts only the partner's messages", async () => {
    const { customer, partner, orderId, threadId } = await startTrip(server);

    await sendCustomerMessage(customer, threadId, 'Halo');
    await sendPartnerMessage(partner, threadId, 'Siap');

    expect((await getOrder(customer, orderId)).unreadMessageCount).toBe(1);
  });

  it('is 0 after POST /threads/:threadId/read', async () => {
    const { customer, partner, orderId, threadId } = await startTrip(server);
    await sendPartnerMessage(partner, threadId, 'Siap');

    await customer.post(`/threads/${threadId}/read`).expect(204);

    expect((await getOrder(customer, orderId)).unreadMessageCount).toBe(0);
  });
});

describe("another trip's thread", () => {
  it.each([
    ['customer', 'get', '/threads/:id'],
    ['customer', 'post', '/threads/:id/read'],
    ['customer', 'get', '/threads/:id/messages'],
    ['customer', 'post', '/threads/:id/messages'],
    ['partner', 'get', '/partner/threads/:id/messages'],
    ['partner', 'post', '/partner/threads/:id/messages'],
  ])('answers 404 to a %s on %s %s', async (role, method, path) => {
    const { threadId } = await startTrip(server);
    const { [role]: caller } = await startTrip(server);
    const input = { id: randomUUID(), text: 'Halo' };

    expect((await caller[method](path.replace(':id', threadId), input)).status).toBe(404);
  });
});
