import type { SharedIdea } from '@ideas/contract';
import { formatAverage, may } from '@ideas/rules';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { SuggestionBox } from '@/features/comment';
import { useStanding } from '@/features/idea/presentations/use-standing';
import { useOnline } from '@/shared/infra/connectivity';
import { counted, isolated } from '@/shared/lib/wording';
import { Banner, Button, Card, Icon, Section, Text } from '@/shared/ui';
import { StarPicker, StarRow } from './stars';
import { useRating } from './use-rating';

function Average({ idea: { ratingAvg, ratingCount } }: { idea: SharedIdea }): ReactElement | null {
  if (ratingAvg === null) return null;
  const average = formatAverage(ratingAvg);
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 border-hairline border-t pt-3">
      <StarRow value={ratingAvg} label="Average" />
      <Text variant="label">{`${average} from ${counted(ratingCount, 'rating')}`}</Text>
    </View>
  );
}

/** What a recipient rates with. Give it a `key` of the idea's id. */
export function RatingSection({ idea }: { idea: SharedIdea }): ReactElement {
  const { stars, isSaving, rate } = useRating(idea);
  const [hasRatedHere, setRatedHere] = useState(false);
  const online = useOnline();
  const isPaused = !may('rate', useStanding(idea));
  const isOff = isPaused || !online;
  const author = isolated(idea.author.displayName);
  const choose = (chosen: number): void => {
    setRatedHere(true);
    rate(chosen);
  };
  const withdraw = stars !== null && !isOff && (
    <Button
      compact
      kind="plain"
      label="Withdraw"
      aria-label="Withdraw my rating"
      onPress={() => rate(null)}
    />
  );
  return (
    <Section title="Your rating" action={withdraw}>
      <Card>
        <StarPicker value={stars} disabled={isOff} onChange={choose} />
        {isPaused && (
          <Banner
            tone="accent"
            icon="pause-circle-outline"
            title="Rating is paused"
            message={`It resumes when ${author} has Pro again. Ratings given so far still count.`}
          />
        )}
        {!isPaused && !online && (
          <Banner
            icon="cloud-offline-outline"
            title="You're offline"
            message="Rating needs a connection."
          />
        )}
        {idea.editedSinceRating && stars !== null && !isSaving && (
          <Banner
            tone="accent"
            icon="create-outline"
            title="Edited since you rated"
            action={
              isOff
                ? undefined
                : { label: `Keep ${counted(stars, 'star')}`, onPress: () => choose(stars) }
            }
          />
        )}
        <View className="flex-row gap-2">
          <Icon name="eye-outline" size={17} color="soft" />
          <Text variant="detail" color="soft" className="flex-1 text-left">
            {`Only ${author} sees your stars. Other friends see the average.`}
          </Text>
        </View>
        <Average idea={idea} />
      </Card>
      <SuggestionBox idea={idea} isInvited={hasRatedHere && stars !== null} />
    </Section>
  );
}
