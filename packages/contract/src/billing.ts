import { z } from 'zod';
import { store } from './account';
import { opaque } from './text';

/** `receipt` is Apple's transaction id, Google's purchase token, or any new string locally. */
export const purchaseInput = z.object({ store, receipt: opaque(2000) });
export type PurchaseInput = z.infer<typeof purchaseInput>;
