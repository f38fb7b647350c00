import { MEDIA } from '@ideas/contract';
import type { Sharp } from 'sharp';
import { Problem } from '../../common/problem';

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

async function open(jpeg: Buffer): Promise<Sharp> {
  const { default: sharp } = await import('sharp');
  // Its cache would keep people's pictures in memory, and no picture comes twice.
  sharp.cache(false);
  return sharp(jpeg, { autoOrient: true, failOn: 'error', limitInputPixels: false });
}

function notAPhoto(): never {
  throw new Problem('WRONG_MEDIA', { message: 'That file is not a whole JPEG photo.' });
}

/** Upright, within the size limit, and encoded anew without any metadata. */
export async function cleanPhoto(upload: Buffer): Promise<Buffer> {
  if (!upload.subarray(0, JPEG_START.length).equals(JPEG_START)) notAPhoto();
  const image = await open(upload);
  const { width, height } = await image.metadata().catch(notAPhoto);
  if (width * height > MEDIA.photoMaxPixels) {
    const message = `A photo can have at most ${MEDIA.photoMaxPixels / 1e6} megapixels.`;
    throw new Problem('TOO_LARGE', { message });
  }
  return image
    .resize(MEDIA.photoMaxSide, MEDIA.photoMaxSide, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: MEDIA.photoQuality * 100 })
    .toBuffer()
    .catch(notAPhoto);
}

export async function thumbnailOf(photo: Buffer): Promise<Buffer> {
  return (await open(photo))
    .resize(MEDIA.thumbnailSide, MEDIA.thumbnailSide, { withoutEnlargement: true })
    .jpeg()
    .toBuffer();
}
