import { isShared } from '@ideas/rules';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { TYPE_NAMES } from '@/features/capture/models/idea-form';
import { formatDuration, IdeaThumbnail } from '@/features/media';
import { ago, isolated } from '@/shared/lib/wording';
import { Icon, Text } from '@/shared/ui';
import type { ShownIdea } from '../models/shown-idea';
import { FeedbackTags, StandingTags } from './idea-tags';

/** More than two lines can hold. A screen reader would otherwise read out the whole note. */
const PREVIEW = /^.{0,140}/su;

function previewOf({ title, body, caption }: ShownIdea): string | undefined {
  const preview = PREVIEW.exec(body ?? caption ?? '')?.[0].replace(/\s+/g, ' ');
  return preview === title ? undefined : preview;
}

function bylineOf(idea: ShownIdea): string {
  const length = idea.mediaDurationSec ? ` ${formatDuration(idea.mediaDurationSec)}` : '';
  const author = isShared(idea) ? `${isolated(idea.author.displayName)} · ` : '';
  return `${author}${TYPE_NAMES[idea.type]}${length} · ${ago(idea.createdAt)}`;
}

interface IdeaCardProps {
  idea: ShownIdea;
  /** Its place in TOP ideas, from 1. */
  rank?: number;
}

export const IdeaCard = memo(function IdeaCard({ idea, rank }: IdeaCardProps): ReactElement {
  const preview = previewOf(idea);
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/idea/${idea.id}`)}
      className="flex-row gap-3 rounded-[20px] bg-card p-3.5 active:opacity-70"
    >
      <View className="items-center gap-1.5">
        <IdeaThumbnail idea={idea} size={56} />
        {rank !== undefined && (
          <Text variant="section" color="amber">
            #{rank}
          </Text>
        )}
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-start gap-2">
          <Text variant="strong" numberOfLines={2} className="flex-1 text-left">
            {idea.title}
          </Text>
          {!isShared(idea) && idea.hearted && (
            <View accessible role="img" aria-label="Hearted" className="pt-0.5">
              <Icon name="heart" size={18} color="alert" />
            </View>
          )}
          {isShared(idea) && !idea.share.opened && (
            <View className="rounded-full bg-marigold px-2 py-0.5">
              <Text variant="detail" color="on-marigold" className="font-semibold">
                New
              </Text>
            </View>
          )}
        </View>
        <Text variant="detail" color="soft" numberOfLines={2}>
          {bylineOf(idea)}
        </Text>
        {preview ? (
          <Text numberOfLines={2} className="mt-0.5 text-left text-[14px] leading-[19px]">
            {preview}
          </Text>
        ) : null}
        <View className="mt-1 flex-row flex-wrap gap-x-3 gap-y-1">
          <FeedbackTags idea={idea} />
          <StandingTags idea={idea} />
        </View>
      </View>
    </Pressable>
  );
});
