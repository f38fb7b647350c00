import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { tv } from 'tailwind-variants';
import { Text } from './text';

const card = tv({
  base: 'overflow-hidden rounded-[20px] bg-card',
  variants: { rows: { true: 'py-1', false: 'gap-3 p-4' } },
});

interface CardProps extends ViewProps {
  /** Holds `Row`s, which bring their own padding. */
  rows?: boolean;
}

export function Card({ rows = false, className, ...props }: CardProps): ReactElement {
  return <View className={card({ rows, className })} {...props} />;
}

interface SectionProps {
  title: string;
  /** A compact button at the end of the heading. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View role="region" aria-label={title} className="gap-2.5">
      <View className="min-h-7 flex-row items-center gap-2">
        <Text variant="section" heading={2} className="flex-1">
          {title}
        </Text>
        {action && <View className="-my-2 -me-2">{action}</View>}
      </View>
      {children}
    </View>
  );
}
