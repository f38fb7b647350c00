import { Injectable } from '@nestjs/common';
import { Clock } from '../../common/clock';
import { FileStore } from '../../common/files/file-store';
import { EVERY_MINUTE, Jobs } from '../../common/jobs/jobs';
import { Database } from '../../database/database';

export const MEDIA_SWEEP = 'sweep-media';
const BATCH = 200;

export function pathOf({ ownerId, key }: { ownerId: string; key: string }): string {
  return `${ownerId}/${key}`;
}

/** Removes the files that a record marks as deleted or abandoned, and then the records. */
@Injectable()
export class MediaSweep {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly files: FileStore,
    jobs: Jobs,
  ) {
    jobs.every(EVERY_MINUTE, MEDIA_SWEEP, () => this.sweep());
  }

  private async sweep(): Promise<void> {
    const { mediaFile } = this.db.orm;
    for (;;) {
      const due = await mediaFile.findMany({
        where: { discardAfter: { lte: this.clock.now() } },
        take: BATCH,
      });
      if (due.length === 0) return;
      await this.files.remove(due.map(pathOf));
      await mediaFile.deleteMany({ where: { key: { in: due.map(({ key }) => key) } } });
    }
  }
}
