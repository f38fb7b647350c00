import { EXPORT_FILE_NAME, EXPORT_SIZE_HEADER } from '@ideas/contract';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { OfflineError } from '@/shared/infra/errors';
import '@/shared/infra/polyfills';
import { discardLastExport } from '../infra/export-file';
import { downloadExport } from './download-export';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

const file = () => new File(Paths.cache, EXPORT_FILE_NAME);

/** Answers the chunks in turn. An error among them breaks the connection. */
function serving(...chunks) {
  const read = async () => {
    const chunk = chunks.shift();
    if (chunk instanceof Error) throw chunk;
    return { done: !chunk, value: chunk && Uint8Array.from(chunk) };
  };
  const body = { getReader: () => ({ read, cancel: async () => {} }) };
  return { open: async () => ({ body, headers: new Map([[EXPORT_SIZE_HEADER, '4']]) }) };
}

beforeEach(() => jest.clearAllMocks());

test('each chunk is on disk before the next is read, and the whole file is shared', async () => {
  const seen = [];
  await downloadExport(serving([1, 2], [3, 4, 5]), new AbortController().signal, ({ percent }) =>
    seen.push([percent, file().size]),
  );
  expect(seen).toEqual([
    [50, 2],
    [99, 5],
  ]);
  expect([...(await file().bytes())]).toEqual([1, 2, 3, 4, 5]);
  expect(shareAsync).toHaveBeenCalledWith(file().uri, expect.anything());
  discardLastExport();
  expect(file().exists).toBe(false);
});

test('a broken connection leaves no file and shares nothing', async () => {
  const api = serving([1, 2], new Error('Reset'));
  await expect(downloadExport(api, new AbortController().signal, () => {})).rejects.toThrow(
    OfflineError,
  );
  expect([file().exists, shareAsync.mock.calls]).toEqual([false, []]);
});

test('cancelling leaves no file and shares nothing', async () => {
  const running = new AbortController();
  const download = downloadExport(serving([1], [2]), running.signal, () => running.abort());
  await expect(download).rejects.toBeDefined();
  expect([file().exists, shareAsync.mock.calls]).toEqual([false, []]);
});
