import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { COLORS, MAX_FONT_SCALE, type ColorName } from '../constants/theme';

/** The two largest variants are legible already, and amounts in them must stay on one line. */
const MAX_HEADLINE_SCALE = 1.1;

const VARIANT_CLASSES = {
  display: 'font-extrabold text-[32px] leading-[40px] tracking-[-0.5px]',
  headline: 'font-extrabold text-[28px] leading-[36px] tracking-[-0.4px]',
  title: 'font-extrabold text-[20px] leading-[26px]',
  heading: 'font-extrabold text-[17px] leading-[23px]',
  label: 'font-bold text-[15px] leading-[21px]',
  body: 'font-medium text-[15px] leading-[21px]',
  captionBold: 'font-bold text-[13px] leading-[18px]',
  caption: 'font-medium text-[13px] leading-[18px]',
  footnoteBold: 'font-bold text-[12px] leading-[16px]',
  footnote: 'font-medium text-[12px] leading-[16px]',
} as const;

export interface TextProps extends Omit<NativeTextProps, 'style'> {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorName;
  /** Gives all digits one width, for money and timers. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'ink',
  isTabular = false,
  className = '',
  ...textProps
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={
        variant === 'display' || variant === 'headline' ? MAX_HEADLINE_SCALE : MAX_FONT_SCALE
      }
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={{ color: COLORS[color], fontVariant: isTabular ? ['tabular-nums'] : undefined }}
      {...textProps}
    />
  );
}
