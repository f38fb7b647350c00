import { DATABASES, startApi } from '@ideas/api/testing';
import { afterAll, beforeAll, describe } from 'vitest';

/** Declares the tests once per database. `server.api` is the real API while they run. */
export function onEachDatabase(title, declare) {
  describe.each(DATABASES)(`${title}, on %s`, (database) => {
    const server = {};
    beforeAll(async () => {
      server.api = await startApi({ database });
    });
    afterAll(() => server.api?.stop());
    declare(server);
  });
}
