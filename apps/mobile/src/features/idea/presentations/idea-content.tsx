import { isShared } from '@ideas/rules';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMe } from '@/features/auth';
import { IdeaMedia } from '@/features/media';
import { ago } from '@/shared/lib/wording';
import { Avatar, Card, Text } from '@/shared/ui';
import type { ShownIdea } from '../models/shown-idea';
import { StandingTags } from './idea-tags';

/** The idea itself: its title, author, media and text. */
export function IdeaContent({ idea }: { idea: ShownIdea }): ReactElement {
  const me = useMe();
  const author = (!isShared(idea) && me.displayName) || idea.author.displayName;
  const text = idea.body || idea.caption;
  return (
    <Card className="gap-4">
      <Text selectable variant="headline" heading={2}>
        {idea.title}
      </Text>
      <View className="flex-row items-center gap-3">
        <Avatar name={author} size={36} />
        <View className="flex-1">
          <Text variant="label" numberOfLines={1} className="text-left">
            {author}
          </Text>
          <View className="flex-row flex-wrap gap-x-3">
            <Text variant="detail" color="soft">
              {ago(idea.createdAt)}
            </Text>
            <StandingTags idea={idea} />
          </View>
        </View>
      </View>
      <IdeaMedia idea={idea} />
      {text ? <Text selectable>{text}</Text> : null}
    </Card>
  );
}
