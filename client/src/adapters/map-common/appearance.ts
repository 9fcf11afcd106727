import dropoffImage from '../../../assets/markers/dropoff.png';
import partnerImage from '../../../assets/markers/partner.png';
import pickupImage from '../../../assets/markers/pickup.png';
import { COLORS } from '../../constants/theme';

/** `offsetY` is the distance from the marked position down to the centre of the image. */
export const MARKERS = {
  pickup: { image: pickupImage, width: 32, height: 32, offsetY: 0, zIndex: 1 },
  dropoff: { image: dropoffImage, width: 32, height: 40, offsetY: -17, zIndex: 2 },
  partner: { image: partnerImage, width: 64, height: 64, offsetY: 0, zIndex: 3 },
} as const;

/** The strokes of each kind of line, from bottom to top. */
export const LINE_STROKES = {
  route: [
    { color: COLORS.white, width: 9, isDotted: false },
    { color: COLORS.ink, width: 5, isDotted: false },
  ],
  link: [{ color: COLORS.ink, width: 4, isDotted: true }],
} as const;

export const LAND_COLOR = '#EAEEF0';
export const DOT_SPACING = 8;
export const CAMERA_DURATION_MS = 400;
export const GLIDE_DURATION_MS = 1000;
