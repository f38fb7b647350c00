import type { IdeaSort, IdeaType } from '@ideas/contract';
import { searchTextOf, searchWords } from '@ideas/rules';
import { type IdeaRecord, isDeleted, type LocalIdea, viewOf } from './idea-record';

/** How many recent and how many hearted ideas the Dashboard shows. */
const FRONT_SIZE = 10;

/** Filters combine with AND. Without `archived`, archived ideas are left out. */
export interface IdeaFilter {
  q?: string;
  type?: IdeaType;
  groupId?: string;
  hearted?: boolean;
  archived?: boolean;
  sort?: IdeaSort;
}

/** A record is never changed in place, so an idea that did not change keeps its identity. */
const views = new WeakMap<IdeaRecord, LocalIdea>();
const searchTexts = new WeakMap<LocalIdea, string>();

function remembered<Key extends object, Value>(
  cache: WeakMap<Key, Value>,
  key: Key,
  compute: (key: Key) => Value,
): Value {
  const value = cache.get(key) ?? compute(key);
  cache.set(key, value);
  return value;
}

function newestFirst(a: LocalIdea, b: LocalIdea): number {
  if (a.createdAt === b.createdAt) return a.id < b.id ? 1 : -1;
  return a.createdAt < b.createdAt ? 1 : -1;
}

function bestFirst(a: LocalIdea, b: LocalIdea): number {
  return (
    (b.ratingAvg ?? 0) - (a.ratingAvg ?? 0) || b.ratingCount - a.ratingCount || newestFirst(a, b)
  );
}

export function ideasOf(records: Iterable<IdeaRecord>, sendingId: string | null): LocalIdea[] {
  return Array.from(records)
    .filter((record) => !isDeleted(record))
    .map((record) =>
      record.base.id === sendingId ? viewOf(record, true) : remembered(views, record, viewOf),
    )
    .sort(newestFirst);
}

/** Takes the ideas newest first. */
export function selectIdeas(ideas: LocalIdea[], filter: IdeaFilter): LocalIdea[] {
  const words = searchWords(filter.q ?? '');
  const found = ideas.filter(
    (idea) =>
      idea.archived === Boolean(filter.archived) &&
      (!filter.type || idea.type === filter.type) &&
      (!filter.groupId || idea.groupId === filter.groupId) &&
      (!filter.hearted || idea.hearted) &&
      words.every((word) => remembered(searchTexts, idea, searchTextOf).includes(word)),
  );
  return filter.sort === 'rating' ? found.sort(bestFirst) : found;
}

export interface Front {
  recent: LocalIdea[];
  hearted: LocalIdea[];
}

export function frontOf(ideas: LocalIdea[]): Front {
  return {
    recent: selectIdeas(ideas, {}).slice(0, FRONT_SIZE),
    hearted: selectIdeas(ideas, { hearted: true }).slice(0, FRONT_SIZE),
  };
}

export interface IdeaCounts {
  /** Not archived, like `hearted` and `byGroup`. */
  active: number;
  hearted: number;
  archived: number;
  byGroup: Record<string, number>;
}

export function countsOf(ideas: LocalIdea[]): IdeaCounts {
  const active = selectIdeas(ideas, {});
  const byGroup: Record<string, number> = {};
  for (const { groupId } of active) if (groupId) byGroup[groupId] = (byGroup[groupId] ?? 0) + 1;
  return {
    active: active.length,
    hearted: active.filter((idea) => idea.hearted).length,
    archived: ideas.length - active.length,
    byGroup,
  };
}
