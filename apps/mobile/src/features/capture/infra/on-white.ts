import { File, Paths } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import UPNG from 'upng-js';
import { bitmapOnWhite } from '../models/bitmap-on-white';
import { takeBytes } from './temporary-file';

/** JPEG has no transparency, and on phones the image library cannot paint a background. */
export async function onWhite(image: ImageRef): Promise<ImageRef> {
  const { uri } = await image.saveAsync({ format: SaveFormat.PNG });
  const png = UPNG.decode((await takeBytes(uri)).slice().buffer);
  const pixels = new Uint8Array(UPNG.toRGBA8(png)[0] ?? new ArrayBuffer(0));
  const bitmap = bitmapOnWhite(pixels, png.width, png.height);
  if (!bitmap) return image;

  const file = new File(Paths.cache, `on-white-${Date.now()}.bmp`);
  file.write(bitmap);
  try {
    return await ImageManipulator.manipulate(file.uri).renderAsync();
  } finally {
    file.delete();
  }
}
