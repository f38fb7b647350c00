import { FREE_GROUP_LIMIT } from '@ideas/rules';
import type { ReactElement } from 'react';
import { Card, type IconName, IconTile, Row } from '@/shared/ui';

const BENEFITS: { icon: IconName; title: string; subtitle: string }[] = [
  {
    icon: 'paper-plane-outline',
    title: 'Share your ideas',
    subtitle: 'With any number of friends',
  },
  { icon: 'star-outline', title: 'See every rating', subtitle: 'Who gave which stars' },
  {
    icon: 'chatbubbles-outline',
    title: 'Talk them through',
    subtitle: 'Read and answer comments',
  },
  {
    icon: 'albums-outline',
    title: 'Unlimited groups',
    subtitle: `The free plan has ${FREE_GROUP_LIMIT}`,
  },
];

export function Benefits(): ReactElement {
  return (
    <Card rows>
      {BENEFITS.map(({ icon, ...words }) => (
        <Row key={icon} leading={<IconTile icon={icon} />} {...words} />
      ))}
    </Card>
  );
}
