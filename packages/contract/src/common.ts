import { z } from 'zod';
import { PAGE } from './limits';

export const id = z.guid('That is not a valid id.').toLowerCase();
export const instant = z.iso.datetime();
export const flag = z.stringbool();

export const person = z.object({ id, displayName: z.string(), handle: z.string() });
export type Person = z.infer<typeof person>;

export const pageQuery = z.object({
  cursor: z.string().max(300).optional(),
  limit: z.coerce.number().int().min(1).max(PAGE.max).default(PAGE.default),
});
export type PageQuery = z.infer<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const userIds = z.object({ userIds: z.array(id) });
export type UserIds = z.infer<typeof userIds>;
