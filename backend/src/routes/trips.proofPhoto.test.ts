import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { createCustomer } from '../../../test/support/callers';
import { setUpServer } from '../../../test/support/setUpServer';
import {
  completeOrder,
  pickUpOrder,
  postProofPhoto,
  startTrip,
  uploadProofPhoto,
} from '../../../test/support/trips';

const server = await setUpServer();

function createImage(width = 400, height = 300) {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } });
}

const JPEG = await createImage().jpeg().toBuffer();
const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';

async function startPickedUpTrip(service = 'delivery') {
  const trip = await startTrip(server, { service });
  await pickUpOrder(trip.partner, trip.orderId);
  return trip;
}

async function uploadAndReadMetadata(...files) {
  const { customer, partner, orderId } = await startPickedUpTrip();
  for (const file of files) await postProofPhoto(partner, orderId, file).expect(201);
  const response = await customer
    .get(`/orders/${orderId}/proof-photo`)
    .expect('Content-Type', 'image/jpeg');
  return sharp(response.body).metadata();
}

describe('POST /partner/orders/:orderId/proof-photo', () => {
  it('is required to complete a delivery', async () => {
    const { partner, orderId } = await startPickedUpTrip();

    const response = await partner.post(`/partner/orders/${orderId}/complete`);

    expect(response.status).toBe(409);
    expect(response.body.error.code).toBe('proof_photo_required');
  });

  it.each(['jpeg', 'png', 'webp'])('stores a %s file as a JPEG', async (format) => {
    const file = await createImage().toFormat(format).toBuffer();

    expect(await uploadAndReadMetadata(file)).toMatchObject({ format: 'jpeg', width: 400 });
  });

  it('removes the EXIF data', async () => {
    const file = await createImage()
      .withExif({ IFD3: { GPSLatitudeRef: 'S' } })
      .jpeg()
      .toBuffer();

    expect((await uploadAndReadMetadata(file)).exif).toBeUndefined();
  });

  it('applies the EXIF orientation', async () => {
    const file = await createImage().withMetadata({ orientation: 6 }).jpeg().toBuffer();

    expect(await uploadAndReadMetadata(file)).toMatchObject({ width: 300, height: 400 });
  });

  it('shrinks the longer side to 1,600 pixels', async () => {
    const file = await createImage(4000, 3000).jpeg().toBuffer();

    expect(await uploadAndReadMetadata(file)).toMatchObject({ width: 1600, height: 1200 });
  });

  it('replaces an earlier photo', async () => {
    const secondFile = await createImage(200, 100).jpeg().toBuffer();

    expect((await uploadAndReadMetadata(JPEG, secondFile)).width).toBe(200);
  });

  it.each([
    ['text', Buffer.from('not an image')],
    ['an empty body', Buffer.alloc(0)],
    ['a truncated JPEG', JPEG.subarray(0, JPEG.length / 2)],
    ['an SVG', Buffer.from(SVG)],
  ])('refuses %s', async (_description, file) => {
    const { partner, orderId } = await startPickedUpTrip();

    const response = await postProofPhoto(partner, orderId, file);

    expect(response.status).toBe(422);
    expect(response.body.error.code).toBe('invalid_image');
  });

  it('refuses a JSON body', async () => {
    const { partner, orderId } = await startPickedUpTrip();

    const response = await partner.post(`/partner/orders/${orderId}/proof-photo`, { photo: 'a' });

    expect(response.body.error.code).toBe('invalid_image');
  });

  it('refuses a file over 10 MB', async () => {
    const { partner, orderId } = await startPickedUpTrip();

    const response = await postProofPhoto(partner, orderId, Buffer.alloc(10_485_761));

    expect(response.status).toBe(413);
    expect(response.body.error.message).toBe('Request body exceeds 10485760 bytes');
  });

  it('refuses a photo for a ride', async () => {
    const { partner, orderId } = await startPickedUpTrip('ride');

    expect((await postProofPhoto(partner, orderId, JPEG)).status).toBe(409);
  });

  it('refuses to replace the photo after completion', async () => {
    const { partner, orderId } = await startPickedUpTrip();
    await uploadProofPhoto(partner, orderId);
    await completeOrder(partner, orderId);

    expect((await postProofPhoto(partner, orderId, JPEG)).status).toBe(409);
  });
});

describe('GET /orders/:orderId/proof-photo', () => {
  it('answers 404 to another customer', async () => {
    const { partner, orderId } = await startPickedUpTrip();
    await uploadProofPhoto(partner, orderId);
    const otherCustomer = await createCustomer(server);

    expect((await otherCustomer.get(`/orders/${orderId}/proof-photo`)).status).toBe(404);
  });

  it('answers 404 before the upload', async () => {
    const { customer, orderId } = await startPickedUpTrip();

    expect((await customer.get(`/orders/${orderId}/proof-photo`)).status).toBe(404);
  });
});
