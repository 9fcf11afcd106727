import sharp from 'sharp';

import type { Dependencies } from '../dependencies';
import { getAssignedOrder, type AssignedOrder } from '../models/partnerOrders';
import { findProofPhoto, upsertProofPhoto } from '../models/proofPhotos';
import { runTransaction } from '../models/transaction';
import { ApiError } from '../utils/apiError';
import { createOrderStatusError } from './orderTransitions';
import { lockAssignedOrder } from './partnerOrders';
import { convertToPartnerOrder, type PartnerOrder } from './partnerOrderViews';

const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_INPUT_PIXELS = 65_000_000;
const MAX_STORED_SIDE_PIXELS = 1600;

/** Replaces an earlier photo of the same order. */
export async function saveProofPhoto(
  { database }: Dependencies,
  partnerId: string,
  orderId: string,
  file: Buffer,
): Promise<PartnerOrder> {
  assertPhotoAllowed(await getAssignedOrder(database, partnerId, orderId));
  const jpeg = await convertToJpeg(file);

  return runTransaction(database, async (transaction) => {
    // The order can have ended during the conversion.
    const order = await lockAssignedOrder(transaction, partnerId, orderId);
    assertPhotoAllowed(order);
    await upsertProofPhoto(transaction, orderId, jpeg);
    return convertToPartnerOrder({ ...order, hasProofPhoto: true });
  });
}

export async function getProofPhoto(
  { database }: Dependencies,
  userId: string,
  orderId: string,
): Promise<Buffer> {
  const jpeg = await findProofPhoto(database, userId, orderId);
  if (!jpeg)
    throw new ApiError(404, 'not_found', `No proof photo was found for orderId ${orderId}`);
  return jpeg;
}

function assertPhotoAllowed({ service, status }: AssignedOrder): void {
  if (service === 'delivery' && status === 'picked_up') return;
  throw createOrderStatusError(
    `service is ${service} and status is ${status}, expected delivery and picked_up`,
  );
}

/** sharp writes no metadata, so the EXIF position and camera details are dropped. */
async function convertToJpeg(file: Buffer): Promise<Buffer> {
  try {
    const image = sharp(file, {
      autoOrient: true,
      failOn: 'error',
      limitInputPixels: MAX_INPUT_PIXELS,
    });
    const { format } = await image.metadata();
    if (!PHOTO_FORMATS.includes(format)) throw new Error(`format is ${format}`);
    return await image
      .resize(MAX_STORED_SIDE_PIXELS, MAX_STORED_SIDE_PIXELS, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
  } catch (error) {
    const message = `Request body must be a JPEG, PNG or WebP image of at most ${MAX_INPUT_PIXELS} pixels`;
    throw new ApiError(422, 'invalid_image', `${message} (${String(error)})`);
  }
}
