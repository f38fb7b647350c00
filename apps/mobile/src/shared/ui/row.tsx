import type { ReactElement, ReactNode } from 'react';
import { Pressable, Switch, View } from 'react-native';
import { tv } from 'tailwind-variants';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useColor } from './theme';

const body = tv({
  base: 'min-h-14 flex-1 flex-row items-center gap-3 px-4 py-2',
  variants: { pressable: { true: 'active:opacity-50' }, disabled: { true: 'opacity-50' } },
});

export interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** An avatar or a thumbnail, in place of `icon`. */
  leading?: ReactNode;
  /** Quiet text at the end, such as a count. */
  value?: string;
  /** Controls of their own, beside the part that `onPress` covers. */
  trailing?: ReactNode;
  onPress?: () => void;
  chevron?: boolean;
  /** With `checked`, makes the row one choice of many, or of one. */
  choice?: 'checkbox' | 'radio';
  checked?: boolean;
  danger?: boolean;
  disabled?: boolean;
}

export function Row(props: RowProps): ReactElement {
  const { title, subtitle, icon, leading, value, trailing, onPress, choice, disabled } = props;
  const { checked = false, chevron = Boolean(onPress) && !choice && !trailing } = props;
  const color = props.danger ? 'alert' : 'ink';
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} color={color} />)}
      <View className="flex-1">
        <Text color={color} numberOfLines={2} className="text-left font-medium">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" color="soft" className="text-left">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text color="soft" numberOfLines={1} className="max-w-[45%]">
          {value}
        </Text>
      ) : null}
      {choice && (
        <Icon
          name={checked ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={checked ? 'amber' : 'edge'}
        />
      )}
      {chevron && <Icon name="chevron-forward" size={18} color="edge" />}
    </>
  );
  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Pressable
          role={choice ?? 'button'}
          aria-checked={choice && checked}
          disabled={disabled}
          onPress={() => onPress()}
          className={body({ pressable: true, disabled })}
        >
          {content}
        </Pressable>
      ) : (
        <View className={body()}>{content}</View>
      )}
      {trailing && <View className="flex-row items-center gap-1 pe-3">{trailing}</View>}
    </View>
  );
}

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, disabled, ...row }: SwitchRowProps): ReactElement {
  const trackColor = { true: useColor('star'), false: useColor('edge') };
  // react-native-web colours the thumb of a switch that is on by a prop of its own.
  const thumb = { thumbColor: '#ffffff', activeThumbColor: '#ffffff' };
  return (
    <Row
      {...row}
      trailing={
        <Switch
          aria-label={row.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          hitSlop={12}
          trackColor={trackColor}
          {...thumb}
        />
      }
    />
  );
}
