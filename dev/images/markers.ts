import { COLORS } from '../../client/src/constants/theme';

export const PICKUP_MARKER_SVG = `
  <svg xmlns="http://www.w3.org/2000/svg" width="32" height="32">
    <circle cx="16" cy="16.6" r="13.6" fill="${COLORS.ink}" opacity="0.1" />
    <circle cx="16" cy="16" r="13" fill="${COLORS.white}" />
    <circle cx="16" cy="16" r="7" fill="none" stroke="${COLORS.pickup}" stroke-width="6" />
  </svg>`;

export const DROPOFF_MARKER_SVG = `
  <svg xmlns="http://www.w3.org/2000/svg" width="32" height="40">
    <path
      d="M16 37 C11 30.5 4 22.5 4 15 A12 12 0 0 1 28 15 C28 22.5 21 30.5 16 37 Z"
      fill="${COLORS.dropoff}" stroke="${COLORS.white}" stroke-width="3" stroke-linejoin="round"
      paint-order="stroke"
    />
    <circle cx="16" cy="15" r="4.3" fill="${COLORS.white}" />
  </svg>`;

/** The generator adds the moped glyph of the app's icon font. */
export const PARTNER_MARKER_SVG = `
  <svg xmlns="http://www.w3.org/2000/svg" width="64" height="64">
    <circle cx="32" cy="32" r="32" fill="${COLORS.brand}" opacity="0.28" />
    <circle cx="32" cy="32" r="22" fill="${COLORS.white}" />
    <circle cx="32" cy="32" r="19" fill="${COLORS.brand}" />
  </svg>`;
