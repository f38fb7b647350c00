import type { ReactElement } from 'react';
import { View } from 'react-native';
import { messageOf } from '@/shared/infra/errors';
import { Banner, Button, Card, Text } from '@/shared/ui';
import { inMegabytes } from '../models/export-file';
import type { Export } from './use-export';

interface ExportControlProps {
  download: Export;
  kind: 'primary' | 'secondary';
}

/** The button, which turns into the progress while the file arrives. */
export function ExportControl({ download, kind }: ExportControlProps): ReactElement {
  const { status, progress, error, start, cancel } = download;
  if (status === 'pending') {
    return (
      <Card className="flex-row items-center py-3 pe-1">
        <View className="flex-1 gap-2">
          <Text variant="label">Downloading · {inMegabytes(progress.bytes)}</Text>
          <View
            accessible
            role="progressbar"
            aria-label="Downloading your data"
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={progress.percent}
            className="h-1.5 overflow-hidden rounded-full bg-well"
          >
            <View
              className="h-full rounded-full bg-star"
              style={{ width: `${progress.percent}%` }}
            />
          </View>
        </View>
        <Button compact kind="plain" label="Cancel" onPress={cancel} />
      </Card>
    );
  }
  return (
    <View aria-live="polite" className="gap-2.5">
      {status === 'success' && (
        <Banner
          icon="checkmark-circle-outline"
          title="Your download is complete"
          message="Unzip it and open index.html to read it."
        />
      )}
      {status === 'error' && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title="The download didn't finish"
          message={messageOf(error)}
        />
      )}
      <Button kind={kind} icon="download-outline" label="Download my data" onPress={start} />
    </View>
  );
}
