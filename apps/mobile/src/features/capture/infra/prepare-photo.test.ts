import { readFileSync } from 'node:fs';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { preparePhoto } from './prepare-photo';

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate: jest.fn() },
}));

/** Stands in for the native library. An image's "JPEG" is the bytes that it was loaded from. */
function loadImagesAs(size) {
  const saves = [];
  const imageOf = (bytes, { width, height }) => ({
    bytes,
    width,
    height,
    release: () => {},
    async saveAsync(options) {
      saves.push({ width, height, ...options });
      const file = new File(Paths.cache, `saved.${options.format}`);
      file.write(bytes);
      return { uri: file.uri };
    },
  });
  ImageManipulator.manipulate.mockImplementation((source) => {
    const bytes = source.bytes ?? new File(source).bytesSync();
    const context = (shape) => ({
      resize: context,
      renderAsync: async () => imageOf(bytes, shape),
    });
    return context(size);
  });
  return saves;
}

function picked(bytes) {
  const file = new File(Paths.cache, 'picked');
  file.write(new Uint8Array(bytes));
  return file.uri;
}

test.each([
  [3000, 4000, 1536, 2048],
  [9000, 2, 2048, 1],
  [800, 600, 800, 600],
])('%i by %i becomes a JPEG of %i by %i', async (fromWidth, fromHeight, width, height) => {
  const saves = loadImagesAs({ width: fromWidth, height: fromHeight });
  await preparePhoto(picked([1]), false);
  expect(saves).toEqual([{ width, height, format: 'jpeg', compress: 0.8 }]);
  expect(Paths.cache.list()).toEqual([]);
});

test('a transparent picture is painted on white first', async () => {
  loadImagesAs({ width: 800, height: 600 });
  const png = readFileSync(`${__dirname}/../../../../../../fixtures/transparent.png`);
  const bitmap = Buffer.from(await preparePhoto(picked(png), true));

  expect([bitmap.toString('latin1', 0, 2), bitmap.readInt32LE(18), bitmap.readInt32LE(22)]).toEqual(
    ['BM', 800, 600],
  );
  const pixel = (x, y) => [...bitmap.subarray(54 + (599 - y) * 2400 + x * 3).subarray(0, 3)];
  expect(pixel(0, 0)).toEqual([255, 255, 255]);
  expect(pixel(400, 300)).not.toEqual([255, 255, 255]);
  expect(Paths.cache.list()).toEqual([]);
});
