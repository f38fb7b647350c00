import type { Idea, IdeaListQuery, Page, Person, SearchQuery } from '@ideas/contract';
import { TOP } from '@ideas/rules';
import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { Clock } from '../../common/clock';
import type { Viewer } from '../../common/http/viewer';
import { decodeCursor, encodeCursor } from '../../common/paging';
import { Database } from '../../database/database';
import { requireOwnGroup } from '../group/group.repository';
import { toIdea } from './idea.mapper';
import { IdeaAccess } from './idea-access';
import { pageOfIdeas } from './idea-list.repository';
import {
  BY_CREATION,
  BY_RATING,
  BY_SHARING,
  EVERY_CURRENT_IDEA,
  inGroup,
  matching,
  type Selection,
  selectionOf,
} from './selections';

const rankCursor = z.tuple([z.int().min(0)]);

@Injectable()
export class IdeaReadingService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly access: IdeaAccess,
  ) {}

  async get(viewer: Viewer, id: string): Promise<Idea> {
    const { idea } = await this.access.toRead(viewer.id, id, 'read');
    return toIdea(idea, this.clock.now());
  }

  async list({ person }: Viewer, query: IdeaListQuery): Promise<Page<Idea>> {
    const { view, groupId, sort } = query;
    const now = this.clock.now();
    if (groupId) await requireOwnGroup(this.db, person.id, groupId);
    const whole = groupId && !view ? EVERY_CURRENT_IDEA : selectionOf(view ?? 'own', now);
    const selection = inGroup(whole, groupId);
    if (view === 'top') return this.top(person, selection, query);
    const newest = selection.sides.includes('own') ? BY_CREATION : BY_SHARING;
    return pageOfIdeas(
      this.db,
      person,
      selection,
      sort === 'rating' ? BY_RATING : newest,
      query,
      now,
    );
  }

  search({ person }: Viewer, query: SearchQuery): Promise<Page<Idea>> {
    return pageOfIdeas(this.db, person, matching(query), BY_CREATION, query, this.clock.now());
  }

  /** TOP has an end, so its cursor is a rank. */
  private async top(
    viewer: Person,
    selection: Selection,
    { cursor, limit }: IdeaListQuery,
  ): Promise<Page<Idea>> {
    const [start] = cursor ? decodeCursor(rankCursor, cursor) : [0];
    const end = start + limit;
    const { items } = await pageOfIdeas(
      this.db,
      viewer,
      selection,
      BY_RATING,
      { limit: TOP.size },
      this.clock.now(),
    );
    return {
      items: items.slice(start, end),
      nextCursor: end < items.length ? encodeCursor([end]) : null,
    };
  }
}
