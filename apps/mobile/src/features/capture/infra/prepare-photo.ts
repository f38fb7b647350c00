import { MEDIA } from '@ideas/contract';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { onWhite } from './on-white';
import { discard, takeBytes } from './temporary-file';

async function withinLimit(image: ImageRef): Promise<ImageRef> {
  const scale = MEDIA.photoMaxSide / Math.max(image.width, image.height);
  if (scale >= 1) return image;
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  const size = { width: scaled(image.width), height: scaled(image.height) };
  return ImageManipulator.manipulate(image).resize(size).renderAsync();
}

/** An upright JPEG within the size limit, without metadata. Rejects for what is not an image. */
export async function preparePhoto(
  uri: string,
  mayBeTransparent: boolean,
): Promise<Uint8Array<ArrayBuffer>> {
  const upright = await ImageManipulator.manipulate(uri).renderAsync();
  const sized = await withinLimit(upright);
  const opaque = mayBeTransparent ? await onWhite(sized) : sized;
  const jpeg = await opaque.saveAsync({ format: SaveFormat.JPEG, compress: MEDIA.photoQuality });
  for (const image of new Set([upright, sized, opaque])) image.release();
  discard(uri);
  return takeBytes(jpeg.uri);
}
