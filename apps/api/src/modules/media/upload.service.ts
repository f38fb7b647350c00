import type { IdeaType, OwnIdea } from '@ideas/contract';
import { Injectable } from '@nestjs/common';
import { Clock, MINUTE_MS } from '../../common/clock';
import { FileStore } from '../../common/files/file-store';
import type { Viewer } from '../../common/http/viewer';
import { Jobs } from '../../common/jobs/jobs';
import { Problem } from '../../common/problem';
import { digest, newSecret } from '../../common/secrets';
import { Database } from '../../database/database';
import { first, type Queryable, sql, type Transaction } from '../../database/sql';
import { type OwnIdeaRow, toOwnIdea } from '../idea/idea.mapper';
import { attachMedia } from '../idea/idea.repository';
import { isStale } from '../idea/idea.service';
import { IdeaAccess } from '../idea/idea-access';
import { lockPeople } from '../profile/people';
import { MEDIA_SWEEP, pathOf } from './media-sweep';
import { cleanPhoto } from './photo';
import { cleanRecording } from './recording';

/** Far longer than writing one file can take. After it, an upload counts as abandoned. */
const ABANDONED_AFTER_MS = 10 * MINUTE_MS;

interface CleanMedia {
  content: Buffer;
  contentType: string;
  durationSec: number | null;
}

interface Upload {
  ownerId: string;
  ideaId: string;
  key: string;
  uploadHash: string;
  baseRevision: number | undefined;
}

async function clean(type: IdeaType, bytes: Buffer): Promise<CleanMedia> {
  if (bytes.length === 0) throw new Problem('MEDIA_EMPTY');
  return type === 'photo'
    ? { content: await cleanPhoto(bytes), contentType: 'image/jpeg', durationSec: null }
    : { content: bytes, contentType: 'audio/mp4', durationSec: await cleanRecording(bytes) };
}

/** True for a retry of the upload that the idea holds already. Throws on a conflict. */
async function isRepeat(db: Queryable, idea: OwnIdeaRow, upload: Upload): Promise<boolean> {
  if (!idea.media_key) return false;
  const same = await first(
    db,
    sql`
    SELECT 1 FROM media_file WHERE key = ${idea.media_key} AND upload_hash = ${upload.uploadHash}`,
  );
  if (!same && isStale(idea, upload.baseRevision)) throw new Problem('EDIT_CONFLICT');
  return Boolean(same);
}

/** Records the upload, writes the file, then hands it to the idea. A crash leaves only a record to sweep. */
@Injectable()
export class UploadService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly files: FileStore,
    private readonly access: IdeaAccess,
    private readonly jobs: Jobs,
  ) {}

  async upload(
    viewer: Viewer,
    ideaId: string,
    receive: () => Promise<Buffer>,
    baseRevision?: number,
  ): Promise<OwnIdea> {
    const { idea } = await this.access.toRead(viewer.id, ideaId, 'manage');
    if (idea.type === 'note') throw new Problem('WRONG_MEDIA', { message: 'A note has no media.' });
    const bytes = await receive();
    const upload = {
      ownerId: viewer.id,
      ideaId,
      key: newSecret(),
      uploadHash: digest(bytes),
      baseRevision,
    };
    const media = await clean(idea.type, bytes);

    await this.db.transaction((tx) => this.record(tx, upload, media));
    try {
      await this.files.write(pathOf(upload), media.content);
      return toOwnIdea(
        await this.db.transaction((tx) => this.attach(tx, upload, media)),
        viewer.person,
      );
    } finally {
      await this.giveUpUnlessAttached(upload.key);
    }
  }

  private async record(
    tx: Transaction,
    upload: Upload,
    { content, contentType }: CleanMedia,
  ): Promise<void> {
    await lockPeople(tx, upload.ownerId);
    await tx.rows(sql`
      INSERT INTO media_file (key, owner_id, content_type, bytes, upload_hash, discard_after)
      VALUES (${upload.key}, ${upload.ownerId}, ${contentType}, ${content.length}, ${upload.uploadHash},
        ${this.clock.after(ABANDONED_AFTER_MS)})`);
  }

  private async attach(
    tx: Transaction,
    upload: Upload,
    { durationSec }: CleanMedia,
  ): Promise<OwnIdeaRow> {
    const { idea } = await this.access.toWrite(tx, upload.ownerId, upload.ideaId, 'manage');
    if (await isRepeat(tx, idea, upload)) return idea;
    // The margin keeps clear of a sweep on an instance whose clock runs ahead.
    const safeFromSweep = await first(
      tx,
      sql`
      SELECT 1 FROM media_file WHERE key = ${upload.key} AND discard_after > ${this.clock.after(MINUTE_MS)}`,
    );
    if (!safeFromSweep) throw new Problem('UNAVAILABLE');
    this.access.announce(tx, idea);
    return attachMedia(
      tx,
      idea.id,
      { key: upload.key, durationSec },
      idea.media_key ? this.clock.now() : null,
    );
  }

  private async giveUpUnlessAttached(key: string): Promise<void> {
    await this.db.orm.mediaFile.updateMany({
      where: { key, discardAfter: { not: null } },
      data: { discardAfter: new Date(0) },
    });
    this.jobs.soon(MEDIA_SWEEP);
  }
}
