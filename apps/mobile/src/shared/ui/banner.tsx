import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tv } from 'tailwind-variants';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

const banner = tv({
  base: 'min-h-[52px] flex-row flex-wrap items-center justify-end rounded-[14px] py-1 ps-4 pe-1',
  variants: { tone: { neutral: 'bg-well', accent: 'bg-wash', danger: 'bg-alert-wash' } },
});

const ICON_COLORS = { neutral: 'soft', accent: 'amber', danger: 'alert' } as const;

export interface Action {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: keyof typeof ICON_COLORS;
  action?: Action;
}

export function Banner(props: BannerProps): ReactElement {
  const { title, message, icon = 'information-circle-outline', tone = 'neutral', action } = props;
  return (
    <View className={banner({ tone })}>
      <View className="shrink grow basis-40 flex-row gap-3 py-2 pe-2">
        <Icon name={icon} size={20} color={ICON_COLORS[tone]} />
        <View className="flex-1 gap-0.5">
          <Text variant="label">{title}</Text>
          {message ? (
            <Text variant="detail" color="soft">
              {message}
            </Text>
          ) : null}
        </View>
      </View>
      {action && <Button compact kind="plain" {...action} />}
    </View>
  );
}
