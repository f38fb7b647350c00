import { MEDIA } from '@ideas/contract';
import { Problem } from '../../common/problem';
import { blankMetadata } from './mp4-metadata';

/** Nothing unless the file is AAC alone in an MP4. Blanks its metadata on the way. */
async function measure(bytes: Buffer): Promise<number | undefined> {
  if (bytes.toString('latin1', 4, 8) !== 'ftyp') return undefined;
  const hasSamples = blankMetadata(bytes).has('mdat');
  const { parseBuffer } = await import('music-metadata');
  const { format } = await parseBuffer(bytes, 'audio/mp4', { duration: true });
  if (format.codec !== 'MPEG-4/AAC' || format.hasVideo) return undefined;
  return hasSamples ? (format.duration ?? 0) : 0;
}

/** Removes the metadata from `bytes` and answers the recording's length in whole seconds. */
export async function cleanRecording(bytes: Buffer): Promise<number> {
  const seconds = await measure(bytes).catch(() => undefined);
  if (seconds === undefined) {
    throw new Problem('WRONG_MEDIA', { message: 'That file is not a whole AAC recording in MP4.' });
  }
  if (!(seconds > 0)) throw new Problem('MEDIA_EMPTY');
  if (seconds > MEDIA.voiceMaxSec + MEDIA.voiceGraceSec) throw new Problem('VOICE_TOO_LONG');
  return Math.min(MEDIA.voiceMaxSec, Math.max(1, Math.round(seconds)));
}
