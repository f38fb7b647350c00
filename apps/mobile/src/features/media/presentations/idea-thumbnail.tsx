import type { IdeaType } from '@ideas/contract';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { type IconName, IconTile } from '@/shared/ui';
import type { IdeaWithMedia } from '../services/media-cache';
import { useMediaUri } from './media-queries';

export const TYPE_ICONS: Record<IdeaType, IconName> = {
  note: 'document-text-outline',
  photo: 'image-outline',
  voice: 'mic-outline',
};

interface IdeaThumbnailProps {
  idea: IdeaWithMedia;
  size?: number;
}

function PhotoThumbnail({ idea, size }: Required<IdeaThumbnailProps>): ReactElement {
  const { data: uri } = useMediaUri(idea, 'thumbnail');
  if (!uri) return <IconTile icon={TYPE_ICONS.photo} size={size} />;
  return (
    <Image
      accessibilityLabel=""
      source={{ uri }}
      recyclingKey={idea.id}
      cachePolicy="memory"
      style={{ width: size, height: size, borderRadius: size * 0.3 }}
    />
  );
}

export function IdeaThumbnail({ idea, size = 56 }: IdeaThumbnailProps): ReactElement {
  if (idea.type === 'photo') return <PhotoThumbnail idea={idea} size={size} />;
  return <IconTile icon={TYPE_ICONS[idea.type]} size={size} />;
}
