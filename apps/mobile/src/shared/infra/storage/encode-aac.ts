import { MEDIA } from '@ideas/contract';
import { registerAacEncoder } from '@mediabunny/aac-encoder';
import {
  BlobSource,
  BufferTarget,
  Conversion,
  Input,
  Mp4OutputFormat,
  OGG,
  Output,
  WEBM,
} from 'mediabunny';

registerAacEncoder();

export async function encodeAac(take: Blob): Promise<Uint8Array<ArrayBuffer>> {
  const input = new Input({ source: new BlobSource(take), formats: [WEBM, OGG] });
  const format = new Mp4OutputFormat({ fastStart: 'in-memory' });
  const output = new Output({ format, target: new BufferTarget() });
  const conversion = await Conversion.init({
    input,
    output,
    audio: { codec: 'aac', numberOfChannels: 1, bitrate: 64_000 },
    // A tab in the background may have been late to stop at the cap.
    trim: { end: MEDIA.voiceMaxSec },
  });
  await conversion.execute();
  return new Uint8Array(output.target.buffer ?? new ArrayBuffer(0));
}
