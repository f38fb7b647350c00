import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { messageOf, OfflineError } from '@/shared/infra/errors';
import { Banner, useColor } from '@/shared/ui';
import type { IdeaWithMedia } from '../services/media-cache';
import { useMediaUri } from './media-queries';
import { Photo } from './photo';
import { SavedPlayer } from './saved-player';

function LoadedMedia({ idea }: { idea: IdeaWithMedia }): ReactElement {
  const { data: uri, error, refetch } = useMediaUri(idea, 'full');
  const spinnerColor = useColor('soft');
  const isPhoto = idea.type === 'photo';
  const noun = isPhoto ? 'photo' : 'recording';

  if (uri && isPhoto) return <Photo uri={uri} label={idea.title} />;
  if (uri) return <SavedPlayer key={uri} uri={uri} durationSec={idea.mediaDurationSec ?? 0} />;
  if (uri === null) {
    return (
      <Banner
        icon="cloud-upload-outline"
        title={`The ${noun} has not arrived yet`}
        message="It appears when the device that captured it has uploaded it."
      />
    );
  }
  if (error) {
    const isOffline = error instanceof OfflineError;
    return (
      <Banner
        icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
        title={`The ${noun} didn't load`}
        message={isOffline ? 'It loads when your connection is back.' : messageOf(error)}
        action={{ label: 'Try again', onPress: () => void refetch() }}
      />
    );
  }
  return (
    <View className={`justify-center rounded-[14px] bg-well ${isPhoto ? 'aspect-4/3' : 'h-16'}`}>
      <ActivityIndicator aria-label={`Loading the ${noun}`} color={spinnerColor} />
    </View>
  );
}

/** An idea's photo or recording, whether it is on this device or on the server. */
export function IdeaMedia({ idea }: { idea: IdeaWithMedia }): ReactElement | null {
  return idea.type === 'note' ? null : <LoadedMedia idea={idea} />;
}
