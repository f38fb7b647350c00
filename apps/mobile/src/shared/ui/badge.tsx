import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './text';

const MOST_SHOWN = 99;

export function Badge({ count }: { count: number }): ReactElement | null {
  if (count === 0) return null;
  return (
    <View className="min-w-[18px] items-center rounded-full bg-alert px-1">
      <Text
        color="on-alert"
        maxFontSizeMultiplier={1.3}
        className="font-bold text-[11px] leading-[18px]"
      >
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </Text>
    </View>
  );
}
