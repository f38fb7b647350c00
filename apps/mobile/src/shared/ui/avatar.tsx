import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';

function initialsOf(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map((word) => Array.from(word)[0]?.toUpperCase()).join('');
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactElement {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-wash"
      style={{ width: size, height: size }}
    >
      <Text
        variant="strong"
        color="amber"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}

/** What leads a row that stands for a thing, as an avatar does for a person. */
export function IconTile({ icon, size = 40 }: { icon: IconName; size?: number }): ReactElement {
  return (
    <View
      className="items-center justify-center bg-wash"
      style={{ width: size, height: size, borderRadius: size * 0.3 }}
    >
      <Icon name={icon} size={size * 0.5} color="amber" />
    </View>
  );
}
