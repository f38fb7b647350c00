import { EXPORT_FILE_NAME } from '@ideas/contract';
import { File, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { shareAsync } from 'expo-sharing';
import type { ExportFile } from '../models/export-file';

const AWAKE_FOR = 'export';

/** The file outlives the share sheet, because on Android the chosen app reads it after that. */
export function discardLastExport(): void {
  const file = new File(Paths.cache, EXPORT_FILE_NAME);
  if (file.exists) file.delete();
}

/** Each chunk goes straight to the disk. */
export function createExportFile(): ExportFile {
  const file = new File(Paths.cache, EXPORT_FILE_NAME);
  file.create({ overwrite: true });
  const handle = file.open();
  void activateKeepAwakeAsync(AWAKE_FOR);
  const close = (): void => {
    void deactivateKeepAwake(AWAKE_FOR);
    handle.close();
  };
  return {
    append: (chunk) => handle.writeBytes(chunk),
    handOver() {
      close();
      return shareAsync(file.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
    },
    discard() {
      close();
      discardLastExport();
    },
  };
}
