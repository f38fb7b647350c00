import { buffer } from 'node:stream/consumers';
import { Injectable } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';
import { FileStore } from '../../common/files/file-store';
import { found, Problem } from '../../common/problem';
import { Database } from '../../database/database';
import { first, sql } from '../../database/sql';
import { visibleIdeas } from '../idea/visibility';
import { pathOf } from './media-sweep';
import { thumbnailOf } from './photo';

interface StoredFile {
  ownerId: string;
  key: string;
  contentType: string;
  bytes: number;
}

@Injectable()
export class DownloadService {
  constructor(
    private readonly db: Database,
    private readonly files: FileStore,
  ) {}

  async find(viewerId: string, key: string): Promise<StoredFile> {
    if (!/^[\w-]+$/.test(key)) throw new Problem('NOT_FOUND');
    return found(
      await first<StoredFile>(
        this.db,
        sql`
      SELECT m.owner_id AS "ownerId", m.key, m.content_type AS "contentType", m.bytes
      FROM media_file m JOIN ${visibleIdeas(viewerId)} v ON v.id = m.idea_id WHERE m.key = ${key}`,
      ),
    );
  }

  /** Made on demand and cached by the app, so an idea has exactly one file to protect and erase. */
  async sendThumbnail(file: StoredFile, reply: FastifyReply): Promise<void> {
    if (file.contentType !== 'image/jpeg') throw new Problem('NOT_FOUND');
    const photo = await buffer(found(await this.files.read(pathOf(file))));
    await reply.type(file.contentType).send(await thumbnailOf(photo));
  }

  async send(
    file: StoredFile,
    rangeHeader: string | undefined,
    reply: FastifyReply,
  ): Promise<void> {
    const ranges = rangeHeader ? parseRange(file.bytes, rangeHeader, { combine: true }) : undefined;
    if (ranges === -1) {
      reply.header('content-range', `bytes */${file.bytes}`);
      throw new Problem('BAD_RANGE');
    }
    // HTTP lets a server answer a malformed or multiple range with the whole file.
    const range = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
    const content = found(await this.files.read(pathOf(file), range));
    if (range)
      reply.status(206).header('content-range', `bytes ${range.start}-${range.end}/${file.bytes}`);
    await reply
      .type(file.contentType)
      .header('accept-ranges', 'bytes')
      .header('content-length', range ? range.end - range.start + 1 : file.bytes)
      .send(content);
  }
}
