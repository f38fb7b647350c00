import { expect, onTestFinished, test } from 'vitest';
import { built, DATABASES, freePort, startApi } from '../support';
import { present } from './shop';

const { Settings } = built('common/config/settings');
const { Stores } = built('modules/billing/stores/stores');

test.each([
  [{ APPLE_KEY_ID: 'key' }, 'set all three or none'],
  [{ APPLE_KEY_FILE: __filename }, 'APPLE_KEY_FILE: must be the path of a readable .p8 key'],
  [{ GOOGLE_KEY_FILE: `${__filename}.absent` }, 'GOOGLE_KEY_FILE: must be the path'],
  [{ GOOGLE_API_URL: 'http://store.invalid' }, 'GOOGLE_API_URL: must be an https address'],
])('wrong store settings stop the start (%#)', (env, message) => {
  expect(() => new Stores(new Settings(env))).toThrow(message);
});

test.runIf(DATABASES.includes('postgres'))(
  'production takes no local receipt, and none from a store without keys',
  async () => {
    const env = {
      NODE_ENV: 'production',
      PUBLIC_URL: 'https://ideas.invalid',
      SMTP_URL: `smtp://127.0.0.1:${await freePort()}`,
    };
    const api = await startApi({ database: 'postgres', env });
    onTestFinished(api.stop);
    const ada = await api.signUp('Ada');
    for (const store of ['local', 'apple', 'google']) {
      const purchase = present(ada, { store, receipt: '1' });
      await expect(purchase).rejects.toMatchObject({ code: 'PURCHASE_REFUSED' });
    }
    expect(await ada.get('/me')).toMatchObject({ plan: 'trial', proExpiresAt: null });
    expect((await ada.get('/info')).acceptsLocalPurchases).toBe(false);
  },
);
