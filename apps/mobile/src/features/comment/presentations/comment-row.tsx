import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { ago } from '@/shared/lib/wording';
import { Avatar, Icon, IconButton, Text } from '@/shared/ui';
import type { ShownComment } from '../models/thread';

interface CommentRowProps {
  comment: ShownComment;
  ownerId: string;
  avatarSize: number;
  onMenu: () => void;
  /** Absent where the viewer cannot comment. */
  onReply?: () => void;
}

export function CommentRow(props: CommentRowProps): ReactElement {
  const { comment, ownerId, avatarSize, onMenu, onReply } = props;
  const { author, text, isSending } = comment;
  if (!author) {
    return (
      <View className="flex-row items-center gap-2.5 pb-3">
        <View
          className="items-center justify-center rounded-full bg-well"
          style={{ width: avatarSize, height: avatarSize }}
        >
          <Icon name="remove" size={16} color="soft" />
        </View>
        <Text color="soft" className="flex-1 italic">
          comment removed
        </Text>
      </View>
    );
  }
  const when = isSending ? 'Sending…' : ago(comment.createdAt);
  const canReply = onReply && !isSending;
  return (
    <View role="article" className="flex-row gap-2.5">
      <Avatar name={author.displayName} size={avatarSize} />
      <View className="flex-1">
        <View className="flex-row items-start">
          <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
            <Text variant="label" numberOfLines={1} className="max-w-full">
              {author.displayName}
            </Text>
            <Text variant="detail" color="soft">
              {author.id === ownerId ? `Author · ${when}` : when}
            </Text>
          </View>
          <IconButton
            icon="ellipsis-horizontal"
            color="soft"
            label={`Options for the comment by ${author.displayName}`}
            disabled={isSending}
            onPress={onMenu}
            className="-my-3 -me-2.5 z-10"
          />
        </View>
        <Text
          selectable
          color={isSending ? 'soft' : 'ink'}
          className={canReply ? 'pt-0.5' : 'pt-0.5 pb-3'}
        >
          {text}
        </Text>
        {canReply && (
          <Pressable
            role="button"
            aria-label={`Reply to ${author.displayName}`}
            onPress={() => onReply()}
            className="-mt-1.5 min-h-11 min-w-11 justify-center self-start active:opacity-50"
          >
            <Text variant="label" color="amber">
              Reply
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}
