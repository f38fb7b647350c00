import type { ReactElement } from 'react';
import { Card, IconTile, Row, Screen, Text } from '@/shared/ui';
import { ExportControl } from './export-control';
import { UnsyncedBanner } from './unsynced-banner';
import { useExport } from './use-export';

export function ExportScreen(): ReactElement {
  const download = useExport();
  return (
    <Screen title="Your data" footer={<ExportControl download={download} kind="primary" />}>
      <Text color="soft">
        One zip file with everything that we hold about you. It is yours on any plan.
      </Text>
      <Card rows>
        <Row
          leading={<IconTile icon="reader-outline" />}
          title="A page to read"
          subtitle="Your ideas, comments and ratings. It opens in any browser, offline too."
        />
        <Row
          leading={<IconTile icon="images-outline" />}
          title="Photos and recordings"
          subtitle="Every file, at the size that we store."
        />
        <Row
          leading={<IconTile icon="code-slash-outline" />}
          title="Data for other apps"
          subtitle="The same records as JSON."
        />
      </Card>
      <UnsyncedBanner message="The file holds only what has reached your account." />
      <Text variant="detail" color="soft">
        What your friends wrote is theirs, and is not in the file. Stay on this screen until the
        download ends.
      </Text>
    </Screen>
  );
}
