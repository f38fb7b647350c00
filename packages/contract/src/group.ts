import { z } from 'zod';
import { id, instant } from './common';
import { LENGTH } from './limits';
import { oneLine } from './text';

export const group = z.object({
  id,
  ownerId: id,
  name: z.string(),
  ideaCount: z.int(),
  createdAt: instant,
});
export type Group = z.infer<typeof group>;

export const groupInput = z.object({ name: oneLine('The name', LENGTH.groupName) });
export type GroupInput = z.infer<typeof groupInput>;
