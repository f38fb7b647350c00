import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useSummary } from '@/features/auth';
import { counted } from '@/shared/lib/wording';
import { Card, IconTile, Row } from '@/shared/ui';

export function ToRateCard(): ReactElement | null {
  const count = useSummary()?.toRate ?? 0;
  if (count === 0) return null;
  return (
    <Card rows className="py-2">
      <Row
        leading={<IconTile icon="star" size={44} />}
        title="Waiting for your rating"
        subtitle={`${counted(count, 'idea')} from friends`}
        onPress={() => router.push('/rate')}
      />
    </Card>
  );
}
