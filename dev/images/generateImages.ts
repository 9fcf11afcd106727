import { createRequire } from 'node:module';
import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

import { COLORS } from '../../client/src/constants/theme';
import { APP_ICON_SVGS } from './appIcons';
import { DROPOFF_MARKER_SVG, PARTNER_MARKER_SVG, PICKUP_MARKER_SVG } from './markers';

const ASSET_DIRECTORY = path.join(import.meta.dirname, '../../client/assets');
const ICON_FONT_FILE = createRequire(import.meta.url).resolve(
  '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf',
);
const MOPED_GLYPH = '\u{F1086}';
const BASE_DPI = 72;
const SCALES = [1, 2, 3];

function renderSvg(svg: string, scale = 1): Sharp {
  return sharp(Buffer.from(svg), { density: BASE_DPI * scale });
}

function renderPartnerMarker(scale: number): Sharp {
  const text = {
    text: `<span foreground="${COLORS.ink}">${MOPED_GLYPH}</span>`,
    font: 'Material Design Icons 25',
    fontfile: ICON_FONT_FILE,
    dpi: BASE_DPI * scale,
    rgba: true,
  };
  return renderSvg(PARTNER_MARKER_SVG, scale).composite([{ input: { text } }]);
}

async function writeImage(name: string, image: Sharp): Promise<void> {
  await image.png({ compressionLevel: 9 }).toFile(path.join(ASSET_DIRECTORY, `${name}.png`));
}

for (const [name, svg] of Object.entries(APP_ICON_SVGS)) {
  await writeImage(name, renderSvg(svg));
}
for (const scale of SCALES) {
  const suffix = scale === 1 ? '' : `@${scale}x`;
  await writeImage(`markers/pickup${suffix}`, renderSvg(PICKUP_MARKER_SVG, scale));
  await writeImage(`markers/dropoff${suffix}`, renderSvg(DROPOFF_MARKER_SVG, scale));
  await writeImage(`markers/partner${suffix}`, renderPartnerMarker(scale));
}
await renderPartnerMarker(3).toFile(
  path.join(import.meta.dirname, '../../backend/public/assets/partner.png'),
);
