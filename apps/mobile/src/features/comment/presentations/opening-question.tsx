import type { SharedIdea } from '@ideas/contract';
import type { ReactElement } from 'react';
import { isolated } from '@/shared/lib/wording';
import { Card, Text } from '@/shared/ui';
import { useThreadQuery } from './use-thread';

/** The question that came with a share is the thread's first comment, by the idea's author. */
export function OpeningQuestion({ idea }: { idea: SharedIdea }): ReactElement | null {
  const first = useThreadQuery(idea).data?.pages[0]?.items[0];
  if (first?.authorId !== idea.ownerId || first.parentId !== null) return null;
  return (
    <Card className="gap-1 bg-wash">
      <Text variant="label" color="amber" className="text-left">
        {`From ${isolated(idea.author.displayName)}`}
      </Text>
      <Text selectable>{first.text}</Text>
    </Card>
  );
}
