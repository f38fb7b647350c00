import { randomUUID } from 'node:crypto';
import type { IdeaCreate, IdeaPatch, IdeaType, OwnIdea } from '@ideas/contract';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../common/clock';
import type { Viewer } from '../../common/http/viewer';
import { Jobs } from '../../common/jobs/jobs';
import { Problem } from '../../common/problem';
import { Database } from '../../database/database';
import type { Transaction } from '../../database/sql';
import { MEDIA_SWEEP } from '../media/media-sweep';
import { lockPeople } from '../profile/people';
import { type OwnIdeaRow, toOwnIdea } from './idea.mapper';
import {
  attachMedia,
  deleteIdea,
  findOwnIdea,
  type IdeaFields,
  insertIdea,
  markDeleted,
  recordEdit,
  updateIdea,
  wasDeleted,
} from './idea.repository';
import { type Audience, IdeaAccess, type LockedIdea } from './idea-access';

const BLANK = { body: null, caption: null, groupId: null, hearted: false, archived: false };

function fieldsOf({ title, body, caption, group_id, hearted, archived }: OwnIdeaRow): IdeaFields {
  return { title, body, caption, groupId: group_id, hearted, archived };
}

/** Empty text is stored as null. Text in the other type's field is refused, since no screen shows it. */
function patched(type: IdeaType, before: IdeaFields, patch: IdeaPatch): IdeaFields {
  if (type === 'note' ? patch.caption : patch.body) {
    const message = 'A note has a body; a photo or a recording has a caption.';
    throw new Problem('INVALID', { message });
  }
  return {
    title: patch.title ?? before.title,
    body: patch.body === undefined ? before.body : patch.body || null,
    caption: patch.caption === undefined ? before.caption : patch.caption || null,
    groupId: patch.groupId === undefined ? before.groupId : patch.groupId,
    hearted: patch.hearted ?? before.hearted,
    archived: patch.archived ?? before.archived,
  };
}

export function isStale({ revision }: OwnIdeaRow, baseRevision: number | undefined): boolean {
  return baseRevision !== undefined && baseRevision !== revision;
}

/** An owner's writes. Each can be repeated safely, because devices retry whatever got no reply. */
@Injectable()
export class IdeaService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly access: IdeaAccess,
    private readonly jobs: Jobs,
  ) {}

  create({ id: ownerId, person }: Viewer, input: IdeaCreate): Promise<OwnIdea> {
    const { id, type, title } = input;
    const now = this.clock.now();
    // A phone's clock can be anywhere.
    const captured = input.createdAt ? Math.max(0, Date.parse(input.createdAt)) : Infinity;
    const createdAt = new Date(Math.min(captured, now.getTime()));
    const idea = { ...patched(type, { ...BLANK, title }, input), id, type, createdAt };
    return this.db.transaction(async (tx) => {
      await lockPeople(tx, ownerId);
      const row =
        (await insertIdea(tx, ownerId, idea, now)) ?? (await findOwnIdea(tx, ownerId, id));
      if (!row)
        throw new Problem((await wasDeleted(tx, ownerId, id)) ? 'IDEA_DELETED' : 'ID_TAKEN');
      this.access.announceTo(tx, ownerId, id);
      return toOwnIdea(row, person);
    });
  }

  edit({ id: ownerId, person }: Viewer, id: string, patch: IdeaPatch): Promise<OwnIdea> {
    return this.db.transaction(async (tx) => {
      const { idea } = await this.access.toWrite(tx, ownerId, id, 'manage');
      if (patch.opId && !(await recordEdit(tx, id, patch.opId))) return toOwnIdea(idea, person);

      const after = patched(idea.type, fieldsOf(idea), patch);
      const edited =
        after.title !== idea.title || after.body !== idea.body || after.caption !== idea.caption;
      if (edited && isStale(idea, patch.baseRevision)) throw new Problem('EDIT_CONFLICT');
      const row = await updateIdea(tx, ownerId, id, after, edited ? this.clock.now() : null);

      // Even the timing of a heart or a move is private.
      if (edited || after.archived !== idea.archived) this.access.announce(tx, idea);
      else this.access.announceTo(tx, ownerId, id);
      return toOwnIdea(row, person);
    });
  }

  delete(ownerId: string, id: string, baseRevision?: number): Promise<void> {
    return this.db.transaction(async (tx) => {
      try {
        const { idea } = await this.access.toWrite(tx, ownerId, id, 'manage');
        if (isStale(idea, baseRevision)) await this.keepPrivateCopy(tx, idea);
        await this.remove(tx, idea);
      } catch (error) {
        if (!(error instanceof Problem && error.code === 'NOT_FOUND')) throw error;
        // A device can delete an idea whose create is still on its way.
        if (baseRevision !== undefined) await markDeleted(tx, ownerId, id);
        else if (!(await wasDeleted(tx, ownerId, id))) throw error;
      }
    });
  }

  /** The caller holds the owner's lock. */
  async remove(tx: Transaction, idea: Audience): Promise<void> {
    await deleteIdea(tx, idea.owner_id, idea.id);
    this.access.announce(tx, idea);
    tx.afterCommit(() => this.jobs.soon(MEDIA_SWEEP));
  }

  /** The deleting device never saw this content, so it lives on without the shares. */
  private async keepPrivateCopy(tx: Transaction, idea: LockedIdea): Promise<void> {
    const now = this.clock.now();
    const copy = { ...fieldsOf(idea), id: randomUUID(), type: idea.type, createdAt: now };
    await insertIdea(tx, idea.owner_id, copy, now);
    if (!idea.media_key) return;
    await attachMedia(
      tx,
      copy.id,
      { key: idea.media_key, durationSec: idea.media_duration_sec },
      null,
    );
  }
}
