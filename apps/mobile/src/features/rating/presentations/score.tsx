import type { Idea } from '@ideas/contract';
import { formatAverage } from '@ideas/rules';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { counted } from '@/shared/lib/wording';
import { Icon, Text } from '@/shared/ui';
import { STARS } from '../models/stars';
import { StarRow } from './stars';

function Bars({ distribution }: { distribution: number[] }): ReactElement {
  const most = Math.max(1, ...distribution);
  return (
    <View className="shrink grow basis-32 gap-0.5">
      {[...STARS].reverse().map((stars) => {
        const count = distribution[stars - 1] ?? 0;
        return (
          <View
            key={stars}
            accessible
            role="img"
            aria-label={`${counted(stars, 'star')}: ${counted(count, 'rating')}`}
            className="flex-row items-center gap-1"
          >
            <Text variant="detail" color="soft" className="tabular-nums">
              {stars}
            </Text>
            <Icon name="star" size={10} color="soft" />
            <View className="ms-1 h-2 flex-1 overflow-hidden rounded-full bg-well">
              <View
                className="h-full rounded-full bg-star"
                style={{ width: `${(100 * count) / most}%` }}
              />
            </View>
            <Text variant="detail" color="soft" className="min-w-6 text-right tabular-nums">
              {count}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

interface ScoreProps extends Pick<Idea, 'ratingAvg' | 'ratingCount'> {
  distribution?: number[];
  /** What to do while nobody has rated. */
  advice: string;
}

export function Score({ ratingAvg, ratingCount, distribution, advice }: ScoreProps): ReactElement {
  if (ratingAvg === null) {
    return (
      <View className="gap-0.5 px-4 py-3">
        <Text variant="strong">No ratings yet</Text>
        <Text variant="detail" color="soft">
          {advice}
        </Text>
      </View>
    );
  }
  return (
    <View className="flex-row flex-wrap items-center gap-x-5 gap-y-3 px-4 py-3">
      <View className="gap-1">
        <Text className="font-bold text-[44px] leading-[50px] tracking-tight">
          {formatAverage(ratingAvg)}
        </Text>
        <StarRow value={ratingAvg} label="out of 5 stars" />
        <Text variant="detail" color="soft">
          {counted(ratingCount, 'rating')}
        </Text>
      </View>
      {distribution && <Bars distribution={distribution} />}
    </View>
  );
}
