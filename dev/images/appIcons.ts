import { COLORS } from '../../client/src/constants/theme';

const PIN_PATH = 'M0 50 C-14 33 -35 8 -35 -15 A35 35 0 0 1 35 -15 C35 8 14 33 0 50 Z';
const CHECK_MARK_PATH = 'M-16 -14 L-5 -3 L17 -26';

/** Returns a square SVG of `sizePixels` whose coordinates run from -50 to 50. */
function createSvg(sizePixels: number, ...shapes: string[]): string {
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}" viewBox="-50 -50 100 100">
      ${shapes.join('')}
    </svg>`;
}

function drawBackground(cornerRadius: number): string {
  return `<rect x="-50" y="-50" width="100" height="100" rx="${cornerRadius}" fill="${COLORS.ink}" />`;
}

/** The check mark is cut out, because Android uses only the alpha channel of some icons. */
function drawPin(color: string, heightFraction: number): string {
  return `
    <g transform="scale(${heightFraction}) translate(0 2)">
      <mask id="check-mark">
        <path d="${PIN_PATH}" fill="white" />
        <path d="${CHECK_MARK_PATH}" fill="none" stroke="black" stroke-width="9" stroke-linecap="round" stroke-linejoin="round" />
      </mask>
      <path d="${PIN_PATH}" fill="${color}" mask="url(#check-mark)" />
    </g>`;
}

export const APP_ICON_SVGS = {
  // iOS rounds the corners itself.
  icon: createSvg(1024, drawBackground(0), drawPin(COLORS.brand, 0.62)),
  // Android launchers may crop everything outside the central 61%.
  'adaptive-icon': createSvg(1024, drawPin(COLORS.brand, 0.42)),
  'splash-icon': createSvg(1024, drawBackground(32), drawPin(COLORS.brand, 0.54)),
  'notification-icon': createSvg(96, drawPin(COLORS.white, 0.9)),
};
