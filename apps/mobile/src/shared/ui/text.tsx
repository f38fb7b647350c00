import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { tv, type VariantProps } from 'tailwind-variants';

const text = tv({
  // In a browser, a long word would otherwise push its neighbours out of the row.
  base: 'min-w-0',
  variants: {
    variant: {
      title: 'font-bold text-[30px] leading-[36px] tracking-tight',
      headline: 'font-bold text-[24px] leading-[30px] tracking-tight',
      section: 'font-semibold text-[19px] leading-[24px]',
      strong: 'font-semibold text-[16px] leading-[22px]',
      body: 'text-[16px] leading-[23px]',
      label: 'font-semibold text-[14px] leading-[19px]',
      detail: 'text-[13px] leading-[18px]',
    },
    color: {
      ink: 'text-ink',
      soft: 'text-soft',
      amber: 'text-amber',
      alert: 'text-alert',
      good: 'text-good',
      card: 'text-card',
      'on-marigold': 'text-on-marigold',
      'on-alert': 'text-on-alert',
    },
  },
  defaultVariants: { variant: 'body', color: 'ink' },
});

export interface TextProps extends NativeTextProps, VariantProps<typeof text> {
  /** Makes it a heading of this level for screen readers. */
  heading?: 1 | 2 | 3;
}

export function Text({ variant, color, heading, className, ...props }: TextProps): ReactElement {
  const semantics = heading && ({ role: 'heading', 'aria-level': heading } as const);
  return <NativeText className={text({ variant, color, className })} {...semantics} {...props} />;
}
