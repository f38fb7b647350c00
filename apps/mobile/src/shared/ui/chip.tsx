import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { tv } from 'tailwind-variants';
import { Icon, type IconName } from './icon';
import { Text } from './text';

const pill = tv({
  base: 'min-h-9 flex-row items-center gap-1.5 rounded-full px-3.5 py-1',
  variants: { selected: { true: 'bg-ink', false: 'bg-well' }, disabled: { true: 'opacity-50' } },
});

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  /** A `button` chip acts or opens a sheet. The others are checked while `selected`. */
  role?: 'button' | 'checkbox' | 'radio';
  disabled?: boolean;
}

export function Chip(props: ChipProps): ReactElement {
  const { label, onPress, selected = false, icon, role = 'button', disabled } = props;
  const color = selected ? 'card' : 'ink';
  return (
    <Pressable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={() => onPress()}
      className="min-h-11 max-w-full justify-center active:opacity-60"
    >
      <View className={pill({ selected, disabled })}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

interface TagProps {
  label: string;
  icon?: IconName;
  color?: 'soft' | 'amber' | 'alert' | 'good';
}

/** A small fact that cannot be tapped, such as "Private". */
export function Tag({ label, icon, color = 'soft' }: TagProps): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="detail" color={color} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
}
