import { launchImageLibraryAsync } from 'expo-image-picker';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { IdeaMedia, Photo } from '@/features/media';
import type { LocalIdea } from '@/features/sync';
import { Button, Card, IconTile, Text, useColor } from '@/shared/ui';
import type { DraftMedia } from '../repositories/draft-store';
import { Camera } from './camera';
import { useAccess } from './use-access';

const NO_CAMERA = 'The camera could not be started. Pick a photo from the gallery instead.';
export const NOT_A_PHOTO = 'That file could not be read as a photo. Pick another one.';

/** Cameras write these, and neither has transparency. */
const OPAQUE_TYPES = /^image\/(jpeg|hei[cf])$/;

interface PhotoFieldProps {
  photo: DraftMedia | undefined;
  /** The idea being edited, whose photo shows until there is a new one. */
  saved: LocalIdea | null;
  isPreparing: boolean;
  onPick: (uri: string, mayBeTransparent: boolean) => void;
  onProblem: (message: string) => void;
}

export function PhotoField(props: PhotoFieldProps): ReactElement {
  const { photo, saved, isPreparing, onPick, onProblem } = props;
  const camera = useAccess('camera');
  const gallery = useAccess('gallery');
  const [isCameraOpen, setCameraOpen] = useState(false);
  const spinnerColor = useColor('soft');

  async function pick(): Promise<void> {
    if (!(await gallery.ask())) return;
    const asset = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
    if (asset) onPick(asset.uri, !OPAQUE_TYPES.test(asset.mimeType ?? ''));
  }

  function preview(): ReactElement {
    if (!isPreparing && photo?.uri) return <Photo uri={photo.uri} label="The chosen photo" />;
    if (!isPreparing && !photo && saved) return <IdeaMedia idea={saved} />;
    const words = photo ? 'The photo is ready to save' : 'Take a photo or pick one';
    return (
      <View className="min-h-32 items-center justify-center gap-3">
        {isPreparing ? (
          <ActivityIndicator aria-hidden color={spinnerColor} />
        ) : (
          <IconTile icon="image-outline" size={56} />
        )}
        <Text color="soft" aria-live="polite" className="text-center">
          {isPreparing ? 'Preparing the photo…' : words}
        </Text>
      </View>
    );
  }

  return (
    <View className="gap-2.5">
      {camera.notice}
      {gallery.notice}
      <Card>
        {preview()}
        <View className="flex-row flex-wrap gap-2.5">
          <Button
            compact
            kind="secondary"
            icon="camera-outline"
            label="Camera"
            disabled={camera.isDenied || isPreparing}
            onPress={() => camera.ask().then(setCameraOpen, () => onProblem(NO_CAMERA))}
            className="grow basis-28"
          />
          <Button
            compact
            kind="secondary"
            icon="images-outline"
            label="Gallery"
            disabled={gallery.isDenied || isPreparing}
            onPress={() => pick().catch(() => onProblem(NOT_A_PHOTO))}
            className="grow basis-28"
          />
        </View>
      </Card>
      {isCameraOpen && (
        <Camera
          onClose={() => setCameraOpen(false)}
          onShot={(uri) => {
            setCameraOpen(false);
            onPick(uri, false);
          }}
          onFailure={() => {
            setCameraOpen(false);
            onProblem(NO_CAMERA);
          }}
        />
      )}
    </View>
  );
}
