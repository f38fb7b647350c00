import type { IdeaChanges, IdeaCreate, IdeaPatch, OwnIdea } from '@ideas/contract';
import { pick } from 'es-toolkit';
import type { ApiClient } from '@/shared/infra/api-client';
import { OfflineError } from '@/shared/infra/errors';
import { FILING_FIELDS, TEXT_FIELDS } from '../models/idea-record';
import type { MediaSize } from '../models/storage-keys';

/** Enough for a five-minute recording on a 100 kbit/s link. */
const UPLOAD_TIMEOUT_MS = 300_000;

export class IdeaServer {
  constructor(private readonly api: ApiClient) {}

  changes(cursor: string | null): Promise<IdeaChanges> {
    return this.api.get('/ideas/changes', { query: { cursor } });
  }

  read(id: string): Promise<OwnIdea> {
    return this.api.get(`/ideas/${id}`);
  }

  create(idea: OwnIdea): Promise<OwnIdea> {
    const fields = ['id', 'type', 'createdAt', ...TEXT_FIELDS, ...FILING_FIELDS] as const;
    return this.api.post('/ideas', pick(idea, fields) satisfies IdeaCreate);
  }

  edit(id: string, patch: IdeaPatch): Promise<OwnIdea> {
    return this.api.patch(`/ideas/${id}`, patch);
  }

  upload(id: string, file: Blob, baseRevision: number): Promise<OwnIdea> {
    const body = new FormData();
    body.append('file', file);
    const options = { body, query: { baseRevision }, timeout: UPLOAD_TIMEOUT_MS };
    return this.api.post(`/ideas/${id}/media`, undefined, options);
  }

  delete(id: string, baseRevision: number): Promise<void> {
    return this.api.delete(`/ideas/${id}`, { query: { baseRevision } });
  }

  async download(mediaKey: string, size: MediaSize = 'full'): Promise<Uint8Array<ArrayBuffer>> {
    const response = await this.api.open(`/media/${mediaKey}`, { query: { size } });
    const bytes = await response.arrayBuffer().catch((error: unknown) => {
      throw new OfflineError(error);
    });
    return new Uint8Array(bytes);
  }
}
