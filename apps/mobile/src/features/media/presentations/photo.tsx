import { clamp } from 'es-toolkit';
import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { Pressable } from 'react-native';
import { PhotoViewer } from './photo-viewer';

/** A taller or wider photo is cropped on the page, and whole in the viewer. */
const RATIO = { min: 0.8, usual: 4 / 3, max: 2.2 };

export function Photo({ uri, label }: { uri: string; label: string }): ReactElement {
  const [aspectRatio, setAspectRatio] = useState(RATIO.usual);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label="View the photo full screen"
        onPress={() => setOpen(true)}
        className="overflow-hidden rounded-[14px] bg-well active:opacity-80"
      >
        <Image
          accessibilityLabel={label}
          source={{ uri }}
          cachePolicy="memory"
          onLoad={({ source }) =>
            setAspectRatio(clamp(source.width / source.height, RATIO.min, RATIO.max))
          }
          style={{ width: '100%', aspectRatio }}
        />
      </Pressable>
      {isOpen && <PhotoViewer uri={uri} label={label} onClose={() => setOpen(false)} />}
    </>
  );
}
