import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName, IconTile } from '@/shared/ui';

const CARDS: { icon: IconName; stars: number; place: string }[] = [
  { icon: 'document-text-outline', stars: 4, place: '-rotate-3 me-8' },
  { icon: 'image-outline', stars: 3, place: 'rotate-2 ms-8' },
  { icon: 'mic-outline', stars: 5, place: '-rotate-1 me-4' },
];

/** The three kinds of idea, each with its stars. */
export function WelcomePicture(): ReactElement {
  return (
    <View aria-hidden className="w-full max-w-72 gap-3 self-center">
      {CARDS.map(({ icon, stars, place }) => (
        <View
          key={icon}
          className={`flex-row items-center gap-3 rounded-[20px] bg-card p-3.5 ${place}`}
        >
          <IconTile icon={icon} size={48} />
          <View className="flex-1 gap-2">
            <View className="h-2.5 w-4/5 rounded-full bg-hairline" />
            <View className="flex-row gap-0.5">
              {range(5).map((star) => (
                <Icon
                  key={star}
                  name="star"
                  size={17}
                  color={star < stars ? 'marigold' : 'hairline'}
                />
              ))}
            </View>
          </View>
        </View>
      ))}
    </View>
  );
}
