import { type CameraType, CameraView } from 'expo-camera';
import { type ReactElement, useRef, useState } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullScreen, OverlayButton } from '@/features/media/presentations/full-screen';

/** The shape of a phone's photo, so that the preview crops nothing away. */
const FRAME = { width: '100%', maxHeight: '100%', aspectRatio: 3 / 4 } as const;

interface CameraProps {
  onShot: (uri: string) => void;
  onFailure: () => void;
  onClose: () => void;
}

export function Camera({ onShot, onFailure, onClose }: CameraProps): ReactElement {
  const camera = useRef<CameraView>(null);
  const [facing, setFacing] = useState<CameraType>('back');
  const [isReady, setReady] = useState(false);
  const { bottom } = useSafeAreaInsets();

  function shoot(): void {
    setReady(false);
    camera.current?.takePictureAsync().then(({ uri }) => onShot(uri), onFailure);
  }

  return (
    <FullScreen name="camera" onClose={onClose}>
      <View className="flex-1 items-center justify-center">
        <CameraView
          ref={camera}
          facing={facing}
          responsiveOrientationWhenOrientationLocked
          onCameraReady={() => setReady(true)}
          onMountError={onFailure}
          style={FRAME}
        />
      </View>
      <View
        className="flex-row items-center justify-evenly pt-6"
        style={{ paddingBottom: bottom + 24 }}
      >
        <View className="size-12" />
        <Pressable
          role="button"
          aria-label="Take the photo"
          disabled={!isReady}
          onPress={shoot}
          className={`size-20 rounded-full border-4 border-white p-1 active:opacity-60 ${isReady ? '' : 'opacity-40'}`}
        >
          <View className="flex-1 rounded-full bg-white" />
        </Pressable>
        <OverlayButton
          icon="camera-reverse-outline"
          label="Switch camera"
          onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
        />
      </View>
    </FullScreen>
  );
}
