import { type StoredValue, storedValue } from '@/shared/infra/stored-value';

export const tokenStore: StoredValue<string> = storedValue('session-token');
