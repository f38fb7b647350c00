const HEADER_BYTES = 54;
const OPAQUE = 255;

/** RGBA pixels blended onto white, as a 24-bit BMP file. Null when none of them is transparent. */
export function bitmapOnWhite(rgba: Uint8Array, width: number, height: number): Uint8Array | null {
  let firstClear = 3;
  while (rgba[firstClear] === OPAQUE) firstClear += 4;
  if (firstClear >= width * height * 4) return null;

  const rowBytes = Math.ceil((width * 3) / 4) * 4;
  const file = new Uint8Array(HEADER_BYTES + rowBytes * height);
  const header = new DataView(file.buffer);
  file.set([0x42, 0x4d]);
  header.setUint32(2, file.length, true);
  header.setUint32(10, HEADER_BYTES, true);
  header.setUint32(14, 40, true);
  header.setInt32(18, width, true);
  header.setInt32(22, height, true);
  header.setUint16(26, 1, true);
  header.setUint16(28, 24, true);

  // Rows run from the bottom up, and a pixel is blue, green, red.
  for (let row = 0, from = 0; row < height; row++) {
    let to = HEADER_BYTES + (height - 1 - row) * rowBytes;
    for (let column = 0; column < width; column++, from += 4) {
      const cover = (rgba[from + 3] ?? 0) / OPAQUE;
      for (let channel = 2; channel >= 0; channel--) {
        file[to++] = Math.round(OPAQUE - (OPAQUE - (rgba[from + channel] ?? 0)) * cover);
      }
    }
  }
  return file;
}
