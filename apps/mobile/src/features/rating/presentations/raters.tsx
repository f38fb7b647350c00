import type { Person, Rating } from '@ideas/contract';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ago, isolated } from '@/shared/lib/wording';
import { Avatar, EmptyState, List, PagedList, Row, Sheet, useSheet } from '@/shared/ui';
import { spokenStars } from '../models/stars';
import type { DetailsPage } from '../repositories/rating-queries';
import { StarRow } from './stars';

const RATERS_SHOWN = 5;
const NAMES_SHOWN = 3;

function RaterRow({ rating }: { rating: Rating }): ReactElement {
  const facts = [
    ago(rating.updatedAt),
    rating.beforeLastEdit && 'Before your last edit',
    !rating.stillShared && 'No longer shared',
  ];
  return (
    <Row
      leading={<Avatar name={rating.rater.displayName} size={36} />}
      title={rating.rater.displayName}
      subtitle={facts.filter(Boolean).join(' · ')}
      trailing={<StarRow value={rating.stars} label={spokenStars(rating.stars)} />}
    />
  );
}

function NotRatedYet({ people }: { people: Person[] }): ReactElement {
  const sheet = useSheet();
  const names = people.slice(0, NAMES_SHOWN).map(({ displayName }) => isolated(displayName));
  const others = people.length - names.length;
  return (
    <>
      <Row
        leading={<View className="size-9 rounded-full border border-edge border-dashed" />}
        title="Not rated yet"
        subtitle={names.join(', ') + (others > 0 ? ` and ${others} more` : '')}
        onPress={others > 0 ? sheet.show : undefined}
      />
      <Sheet tall {...sheet.control} title="Not rated yet">
        <List
          layout="rows"
          items={people}
          renderItem={({ displayName, handle }) => (
            <Row
              leading={<Avatar name={displayName} size={36} />}
              title={displayName}
              subtitle={`@${handle}`}
            />
          )}
        />
      </Sheet>
    </>
  );
}

interface RatersProps {
  details: DetailsPage;
  query: UseInfiniteQueryResult<InfiniteData<DetailsPage>>;
}

/** The latest raters and those still to rate, each with a sheet for the rest. */
export function Raters({ details, query }: RatersProps): ReactElement {
  const sheet = useSheet();
  return (
    <View className="border-hairline border-t pt-1">
      {details.items.slice(0, RATERS_SHOWN).map((rating) => (
        <RaterRow key={rating.id} rating={rating} />
      ))}
      {details.ratingCount > RATERS_SHOWN && (
        <Row title={`See all ${details.ratingCount} ratings`} onPress={sheet.show} />
      )}
      {details.waitingFor.length > 0 && <NotRatedYet people={details.waitingFor} />}
      <Sheet tall {...sheet.control} title="All ratings">
        <PagedList
          layout="rows"
          query={query}
          renderItem={(rating) => <RaterRow rating={rating} />}
          empty={
            <EmptyState icon="star-outline" title="No ratings" message="All were withdrawn." />
          }
        />
      </Sheet>
    </View>
  );
}
