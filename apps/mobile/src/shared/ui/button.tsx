import { Button as HeroButton } from 'heroui-native/button';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { tv } from 'tailwind-variants';
import { Badge } from './badge';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { type Color, useColor } from './theme';

const KINDS = {
  primary: { variant: 'primary', color: 'on-marigold' },
  secondary: { variant: 'tertiary', color: 'ink' },
  plain: { variant: 'ghost', color: 'amber' },
  danger: { variant: 'danger', color: 'on-alert' },
  'plain-danger': { variant: 'ghost', color: 'alert' },
} as const;

const button = tv({
  base: 'h-auto rounded-[14px] py-2 active:opacity-70',
  variants: { compact: { true: 'min-h-11 px-3.5', false: 'min-h-[52px] px-5' } },
});

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
  /** When the label alone does not say what it acts on. */
  'aria-label'?: string;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  compact = false,
  busy = false,
  disabled = false,
  className,
  'aria-label': spokenLabel = label,
}: ButtonProps): ReactElement {
  const { variant, color } = KINDS[kind];
  const spinnerColor = useColor(color);
  return (
    <HeroButton
      variant={variant}
      feedbackVariant="scale"
      aria-label={spokenLabel}
      aria-busy={busy}
      isDisabled={disabled || busy}
      onPress={() => onPress()}
      className={button({ compact, className })}
    >
      {busy && <ActivityIndicator aria-hidden color={spinnerColor} />}
      {icon && !busy && <Icon name={icon} size={compact ? 18 : 20} color={color} />}
      <Text variant={compact ? 'label' : 'strong'} color={color} className="shrink text-center">
        {label}
      </Text>
    </HeroButton>
  );
}

const iconButton = tv({
  base: 'size-11 items-center justify-center rounded-full active:opacity-50',
  variants: { disabled: { true: 'opacity-40' } },
});

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: Color;
  badge?: number;
  disabled?: boolean;
  className?: string;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, label, onPress, color, badge = 0, disabled, className } = props;
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={iconButton({ disabled, className })}
    >
      <Icon name={icon} size={24} color={color} />
      <View className="absolute end-0 top-0.5">
        <Badge count={badge} />
      </View>
    </Pressable>
  );
}
