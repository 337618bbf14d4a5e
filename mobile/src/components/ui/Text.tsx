import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement, Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { TextTone } from '../../theme';

const variants = {
  hero: 'text-[48px] font-extrabold leading-[56px] tracking-[-1.5px]',
  amount: 'text-[32px] font-extrabold leading-[38px] tracking-[-0.8px]',
  title: 'text-[22px] font-bold leading-[28px] tracking-[-0.3px]',
  heading: 'text-[18px] font-bold leading-[24px]',
  strong: 'text-[15px] font-semibold leading-[21px]',
  body: 'text-[15px] leading-[21px]',
  caption: 'text-[13px] leading-[18px]',
  label: 'text-[12px] font-semibold uppercase leading-[16px] tracking-[0.6px]',
};

const colours: Record<TextTone, string> = {
  ink: 'text-ink',
  soft: 'text-soft',
  primary: 'text-primary',
  success: 'text-success',
  danger: 'text-danger',
  gold: 'text-gold',
  save: 'text-save',
  spend: 'text-spend',
  share: 'text-share',
  white: 'text-white',
  'on-gold': 'text-on-gold',
};

export type TextVariant = keyof typeof variants;

// Type that is large already grows less, as the systems' own headings do.
const growthLimits: Partial<Record<TextVariant, number>> = { hero: 1.2, amount: 1.4, title: 1.6 };

const textClass = tva({ variants: { variant: variants, tone: colours } });

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  ref?: Ref<NativeText>;
}

export function Text({ variant = 'body', tone = 'ink', className, ...props }: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={growthLimits[variant] ?? 2}
      className={textClass({ variant, tone, class: className })}
      {...props}
    />
  );
}
