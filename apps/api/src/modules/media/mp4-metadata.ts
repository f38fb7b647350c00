const CONTAINERS = new Set(['moov', 'trak', 'mdia']);
/** Where recorders put the place, the device and the software. */
const DESCRIPTIVE = new Set(['udta', 'meta', 'uuid', 'free', 'skip']);
/** Headers that begin with a creation and a modification time. */
const DATED = new Set(['mvhd', 'tkhd', 'mdhd']);
const MAX_DEPTH = 3;

/**
 * Blanks an MP4's metadata in place. No byte moves, so the sample offsets stay right.
 * Answers the types of the boxes at this level, and throws if they do not fill it exactly.
 */
export function blankMetadata(bytes: Buffer, depth = 0): Set<string> {
  const types = new Set<string>();
  for (let start = 0; start < bytes.length; ) {
    const declared = bytes.readUInt32BE(start);
    const type = bytes.toString('latin1', start + 4, start + 8);
    const header = declared === 1 ? 16 : 8;
    const size =
      declared === 1 ? Number(bytes.readBigUInt64BE(start + 8)) : declared || bytes.length - start;
    if (size < header || start + size > bytes.length || depth > MAX_DEPTH) {
      throw new RangeError('The MP4 is cut off or malformed');
    }
    const content = bytes.subarray(start + header, start + size);
    if (CONTAINERS.has(type)) blankMetadata(content, depth + 1);
    if (DATED.has(type)) content.fill(0, 4, content[0] === 1 ? 20 : 12);
    if (DESCRIPTIVE.has(type)) {
      bytes.write('free', start + 4, 'latin1');
      content.fill(0);
    }
    if (content.length > 0 && types.size < 32) types.add(type);
    start += size;
  }
  return types;
}
