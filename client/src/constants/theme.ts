export const COLORS = {
  brand: '#FFC933',
  'brand-shade': '#F2B310',
  'brand-tint': '#FFF3CC',
  'brand-light': '#FFF9E5',
  ink: '#0F172A',
  muted: '#566479',
  placeholder: '#6B778C',
  subtle: '#8492A6',
  outline: '#CBD5E1',
  border: '#E2E8F0',
  control: '#F1F5F9',
  background: '#F8FAFC',
  white: '#FFFFFF',
  transparent: 'transparent',
  pickup: '#2563EB',
  'pickup-tint': '#DFEAFF',
  dropoff: '#EA580C',
  'dropoff-tint': '#FFE9D9',
  success: '#166534',
  'success-tint': '#DCFCE7',
  warning: '#78350F',
  danger: '#DC2626',
  'danger-dark': '#991B1B',
  'danger-tint': '#FEE2E2',
} as const;
export type ColorName = keyof typeof COLORS;

/** Foreground and background pairs with a contrast ratio of at least 4.5. */
export const TONES = {
  neutral: { color: 'muted', backgroundColor: 'control' },
  info: { color: 'ink', backgroundColor: 'pickup-tint' },
  success: { color: 'success', backgroundColor: 'success-tint' },
  warning: { color: 'warning', backgroundColor: 'brand-tint' },
  danger: { color: 'danger-dark', backgroundColor: 'danger-tint' },
} as const satisfies Record<string, { color: ColorName; backgroundColor: ColorName }>;
export type Tone = keyof typeof TONES;

// Android cannot select a weight within a loaded family, so each weight is its own family.
export const FONT_FAMILIES = {
  medium: 'PlusJakartaSans_500Medium',
  bold: 'PlusJakartaSans_700Bold',
  extrabold: 'PlusJakartaSans_800ExtraBold',
} as const;

export const RADII = { control: '16px', card: '24px', sheet: '32px' } as const;

export const SHADOWS = {
  card: { boxShadow: '0 8px 20px rgba(15, 23, 42, 0.10)' },
  floating: { boxShadow: '0 4px 14px rgba(15, 23, 42, 0.16)' },
  panel: { boxShadow: '0 -6px 24px rgba(15, 23, 42, 0.12)' },
} as const;

export const MAX_FONT_SCALE = 1.5;
