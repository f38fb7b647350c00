import { Readable } from 'node:stream';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../common/clock';
import { FileStore } from '../../common/files/file-store';
import { Log } from '../../common/log';
import { Database } from '../../database/database';
import { first, one, sql } from '../../database/sql';
import { pathOf } from '../media/media-sweep';
import { ProfileService } from '../profile/profile.service';
import { type Listing, readablePage } from './readable-page';
import { batchesOf, ideasOf, type Row, recordsOf } from './sections';
import { type ZipEntry, zipStream } from './zip-stream';

const FORMAT_VERSION = 1;

function textEntry(path: string, text: Iterable<string> | AsyncIterable<string>): ZipEntry {
  return { path, content: Readable.from(text, { objectMode: false }), compress: true };
}

async function* jsonArray(batches: AsyncIterable<Row[]>): AsyncGenerator<string> {
  let separator = '';
  yield '[';
  for await (const batch of batches) {
    yield separator + batch.map((row) => `\n${JSON.stringify(row)}`).join(',');
    separator = ',';
  }
  yield '\n]\n';
}

@Injectable()
export class ExportService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly files: FileStore,
    private readonly profiles: ProfileService,
    private readonly log: Log,
  ) {}

  async open(id: string): Promise<{ content: Readable; estimatedBytes: number }> {
    const profile = await this.profileOf(id);
    // Text is in the file twice, and shrinks to about half.
    const { bytes } = await one<{ bytes: number }>(
      this.db,
      sql`
      SELECT 8000 + coalesce(sum(100 + octet_length(search_text) + coalesce(m.bytes, 0)::bigint), 0) AS bytes
      FROM idea i LEFT JOIN media_file m ON m.key = i.media_key WHERE i.owner_id = ${id}`,
    );
    const content = zipStream(this.entries(id, profile));
    content.on('error', (error) => this.log.failure('An export broke off', error));
    return { content, estimatedBytes: bytes };
  }

  private async profileOf(id: string): Promise<Row> {
    const { alerts, authSubject, trialDaysLeft: _, ...profile } = await this.profiles.get(id);
    const dates = await first<Row>(
      this.db,
      sql`SELECT terms_accepted_at AS "termsAcceptedAt" FROM credential WHERE profile_id = ${id}`,
    );
    return {
      ...profile,
      ...dates,
      authSubjectId: authSubject,
      alertsForShares: alerts.shared,
      alertsForComments: alerts.comment,
      alertsForRatings: alerts.rating,
    };
  }

  /** Media goes first, so that the JSON and the page name only files that are in the zip. */
  private async *entries(id: string, profile: Row): AsyncGenerator<ZipEntry> {
    const { db } = this;
    const exportedAt = this.clock.now();
    const fileOf = new Map<unknown, string>();
    const media = await db.rows<{ id: string; type: string; key: string }>(sql`
      SELECT id, type, media_key AS key FROM idea WHERE owner_id = ${id} AND media_key IS NOT NULL`);
    for (const idea of media) {
      const content = await this.files.read(pathOf({ ownerId: id, key: idea.key }));
      if (!content) continue;
      const path = `media/${idea.id}.${idea.type === 'photo' ? 'jpg' : 'm4a'}`;
      fileOf.set(idea.id, path);
      yield { path, content, compress: false };
    }

    const ideas = ideasOf(id);
    async function* ideasWithFiles(): AsyncGenerator<Row[]> {
      for await (const batch of batchesOf(db, ideas)) {
        yield batch.map((idea) => ({ ...idea, file: fileOf.get(idea.id) ?? null }));
      }
    }
    const listings: Listing[] = [
      { ...ideas, batches: ideasWithFiles },
      ...recordsOf(id).map((section) => ({ ...section, batches: () => batchesOf(db, section) })),
    ];
    const about = { formatVersion: FORMAT_VERSION, exportedAt, ...profile };
    yield textEntry('data/profile.json', [JSON.stringify(about, null, 2)]);
    for (const { name, batches } of listings) {
      yield textEntry(`data/${name}.json`, jsonArray(batches()));
    }
    yield textEntry('index.html', readablePage(profile, listings, exportedAt));
    // An erasure that began meanwhile has left holes, and that must not pass for a whole export.
    await this.profiles.get(id);
  }
}
