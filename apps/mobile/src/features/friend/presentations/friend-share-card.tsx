import type { FriendShare } from '@ideas/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ago } from '@/shared/lib/wording';
import { Button, Card, IconTile, Row } from '@/shared/ui';

const DIRECTIONS = {
  sent: { icon: 'arrow-up', words: 'Sent', ending: 'Remove' },
  received: { icon: 'arrow-down', words: 'Received', ending: 'Leave' },
} as const;

interface FriendShareCardProps {
  share: FriendShare;
  onEnd: () => void;
}

export function FriendShareCard({ share, onEnd }: FriendShareCardProps): ReactElement {
  const { icon, words, ending } = DIRECTIONS[share.direction];
  return (
    <Card rows>
      <Row
        leading={<IconTile icon={icon} />}
        title={share.idea.title}
        subtitle={`${words} · ${share.status === 'paused' ? 'Paused' : ago(share.createdAt)}`}
        onPress={() => router.push(`/idea/${share.idea.id}`)}
        trailing={
          <Button
            compact
            kind="plain-danger"
            label={ending}
            aria-label={`${ending} ${share.idea.title}`}
            onPress={onEnd}
          />
        }
      />
    </Card>
  );
}
