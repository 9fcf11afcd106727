import type { Config } from 'tailwindcss';

import { COLORS, FONT_FAMILIES, RADII } from './src/constants/theme';

export default {
  // Absolute, because the dev projects load this file from their own directories.
  content: [`${__dirname}/src/**/*.{ts,tsx}`, `!${__dirname}/src/**/*.test.*`],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset ships no module types
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // `font-bold` selects a family here, so it must not also set a weight.
  corePlugins: { fontWeight: false },
  theme: { colors: COLORS, fontFamily: FONT_FAMILIES, extend: { borderRadius: RADII } },
} satisfies Config;
