import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

const DRAWING_PATH = fileURLToPath(new URL('proofPhoto.svg', import.meta.url));

/** Returns a JPEG drawing of a parcel at a front door. */
export function renderProofPhoto(): Promise<Buffer> {
  return sharp(DRAWING_PATH).jpeg({ quality: 92 }).toBuffer();
}
