import type { OwnIdea } from '@ideas/contract';
import { may } from '@ideas/rules';
import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStanding } from '@/features/idea/presentations/use-standing';
import { useOnline } from '@/shared/infra/connectivity';
import { isRefusal, messageOf } from '@/shared/infra/errors';
import { Banner, Card, Section, Skeleton, Text } from '@/shared/ui';
import { ratingDetailsQuery } from '../repositories/rating-queries';
import { Raters } from './raters';
import { Score } from './score';

/** What the owner learns from the ratings. The average and count are on the device, offline too. */
export function FeedbackPanel({ idea }: { idea: OwnIdea }): ReactElement {
  const online = useOnline();
  const isAllowed = may('seeRatingDetails', useStanding(idea));
  const hasAudience = idea.shareCount + idea.ratingCount > 0;
  const query = useInfiniteQuery({
    ...ratingDetailsQuery(idea.id),
    enabled: isAllowed && hasAudience,
  });
  // The server may know of a lapse before this device does.
  const needsPro = !isAllowed || isRefusal(query.error, 'PRO_REQUIRED');
  const wantsDetails = hasAudience && !needsPro;
  const details = wantsDetails ? query.data?.pages[0] : undefined;
  const { ratingAvg, ratingCount } = details ?? idea;

  const progress = details && (
    <Text variant="label" color="soft" className="p-2">
      {`${ratingCount} of ${ratingCount + details.waitingFor.length} rated`}
    </Text>
  );
  return (
    <Section title="Ratings" action={progress}>
      <Card rows>
        <Score
          ratingAvg={ratingAvg}
          ratingCount={ratingCount}
          distribution={details?.distribution}
          advice={
            wantsDetails
              ? 'They appear here as your friends rate.'
              : 'Friends can rate an idea that you share with them.'
          }
        />
        {details && <Raters details={details} query={query} />}
      </Card>
      {needsPro && hasAudience && (
        <Banner
          tone="accent"
          icon="lock-closed-outline"
          title="See who gave what with Pro"
          message="Your ratings are kept, and friends can rate again once you upgrade."
          action={{ label: 'Upgrade', onPress: () => router.push('/upgrade') }}
        />
      )}
      {wantsDetails && !online && (
        <Banner
          icon="cloud-offline-outline"
          title="You're offline"
          message="The latest ratings load when your connection is back."
        />
      )}
      {wantsDetails && online && query.error && (
        <Banner
          tone="danger"
          title="The latest ratings didn't load"
          message={messageOf(query.error)}
          action={{ label: 'Try again', onPress: query.refetch }}
        />
      )}
      {wantsDetails && online && query.isPending && <Skeleton rows={1} />}
    </Section>
  );
}
