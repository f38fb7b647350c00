import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { crowdAround } from './crowd';
import { startS3 } from './seaweed';
import { outcome } from './suite';
import {
  befriend,
  clientOf,
  findSeaweed,
  HAS_POSTGRES,
  listen,
  spawnApi,
  startApi,
  submitAuthorize,
  type TestApi,
  until,
} from './support';

describe.runIf(HAS_POSTGRES && findSeaweed())(
  'two instances on one PostgreSQL and one S3 server',
  () => {
    let s3: Awaited<ReturnType<typeof startS3>>;
    let first: TestApi;
    let second: Awaited<ReturnType<typeof spawnApi>>;
    beforeAll(async () => {
      s3 = await startS3();
      first = await startApi({ database: 'postgres', env: { ...s3.env, RATE_LIMIT_FACTOR: '1' } });
      const { PORT: _, ...shared } = first.env;
      second = await spawnApi(shared);
    });
    afterAll(async () => {
      await second?.stop();
      await first?.stop();
      await s3?.stop();
    });
    const onSecond = ({ token }) => clientOf(second.url, token);

    test('a sign-in begun on one ends on the other, and so does signing out', async () => {
      const { id, email, password } = await first.signUp('Ada');
      const { code, codeVerifier } = await submitAuthorize(first.url, { email, password });
      const { token } = await clientOf(second.url).post('/auth/session', { code, codeVerifier });
      expect((await clientOf(first.url, token).get('/me')).id).toBe(id);
      const stream = await listen(second.url, token);
      await clientOf(first.url, token).delete('/auth/session');
      await until(() => stream.ended, 10_000);
      expect((await onSecond({ token }).send('GET', '/me')).status).toBe(401);
    });

    test('media uploaded to one is served in ranges by the other', async () => {
      const ada = await first.signUp('Ada');
      const { id, mediaKey } = await ada.withMedia('voice');
      const whole = await ada.send('GET', `/media/${mediaKey}`);
      const part = await onSecond(ada).send('GET', `/media/${mediaKey}`, undefined, {
        range: 'bytes=4-11',
      });
      expect([part.status, part.bytes]).toEqual([206, whole.bytes.subarray(4, 12)]);
      expect([first.mediaFiles(), await s3.files.list(ada.id)]).toEqual([
        [],
        [`${ada.id}/${mediaKey}`],
      ]);
      await onSecond(ada).delete(`/ideas/${id}`);
      await until(async () => (await s3.files.list(ada.id)).length === 0);
    });

    test('wrong passwords count across both', async () => {
      const { email, password } = await first.signUp('Ada');
      for (let n = 0; n < 10; n++)
        await submitAuthorize([first, second][n % 2].url, { email, password: 'a guess' });
      for (const { url } of [first, second])
        expect((await submitAuthorize(url, { email, password })).status).toBe(429);
    });

    test('an account deleted on one and erased on the other leaves no file', async () => {
      const [ada, ben] = [await first.signUp('Ada'), await first.signUp('Ben')];
      await befriend(ada, ben);
      const idea = await ada.withMedia('photo');
      await ada.share(idea, ben);
      const stream = await listen(second.url, ada.token);
      await ada.delete('/me');
      await until(() => stream.ended, 10_000);
      expect(outcome(await onSecond(ada).send('GET', '/me'))).toBe('401 ACCOUNT_DELETED');
      expect((await onSecond(ben).send('GET', `/media/${idea.mediaKey}`)).status).toBe(404);
      await onSecond(await first.signIn(ada)).post('/me/erase');
      await until(
        async () => (await first.sql('SELECT FROM profile WHERE id = $1', [ada.id])).length === 0,
      );
      expect(await s3.files.list(ada.id)).toEqual([]);
    });

    test('one holds 2,000 event streams, all hear of a share on the other, and shutdown ends them cleanly', async () => {
      const ada = await first.signUp('Ada');
      const crowd = await crowdAround(first, ada, 2000);
      const streams = [];
      for (let start = 0; start < crowd.length; start += 100) {
        streams.push(
          ...(await Promise.all(
            crowd.slice(start, start + 100).map(({ token }) => listen(second.url, token)),
          )),
        );
      }
      const idea = await ada.note();
      await ada.share(idea, ...crowd);
      await until(() =>
        streams.every(({ events }) =>
          events.some(({ type, ideaId }) => type === 'notification' && ideaId === idea.id),
        ),
      );
      expect(streams.filter(({ ended }) => ended)).toEqual([]);
      expect(await second.stop()).toBe(0);
      await until(() => streams.every(({ ended }) => ended));
    });
  },
);
