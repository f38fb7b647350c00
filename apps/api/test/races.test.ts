import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { crowdAround } from './crowd';
import { race } from './race';
import { onPostgres, signUpAll } from './suite';
import { befriend, fileForm, fixture } from './support';

const ROUNDS = 25;

onPostgres((api) => {
  async function rounds(play) {
    const [ada, ben] = await signUpAll(api, 'Ada', 'Ben');
    for (let round = 0; round < ROUNDS; round++) {
      const [friendship] = await befriend(ada, ben);
      await play({ ada, ben, friendship, round, idea: await ada.note() });
    }
  }
  const shareRequest =
    (owner, idea, { id }) =>
    () =>
      owner.send('POST', '/shares', { ideaId: idea.id, recipientIds: [id] });

  test('share against unfriend leaves no share between strangers', () =>
    rounds(async ({ ada, ben, friendship, idea, round }) => {
      const [shared, parted] = await race(round, shareRequest(ada, idea, ben), () =>
        ben.send('DELETE', `/friends/${friendship.id}`),
      );
      expect(['201', '403 NOT_FRIENDS']).toContain(shared);
      expect([
        parted,
        await ben.all('/ideas?view=shared'),
        await ben.all('/notifications'),
      ]).toEqual(['204', [], []]);
      expect((await ada.get(`/ideas/${idea.id}`)).shareCount).toBe(0);
    }));

  test('the same share twice is one share and one notification', () =>
    rounds(async ({ ada, ben, idea, round }) => {
      expect(await race(round, shareRequest(ada, idea, ben), shareRequest(ada, idea, ben))).toEqual(
        ['201', '201'],
      );
      expect(await ada.all(`/shares?ideaId=${idea.id}`)).toHaveLength(1);
      expect((await ben.get('/notifications')).unreadCount).toBe(round + 1);
    }));

  test('crossed requests make one friendship', () =>
    rounds(async ({ ada, ben, friendship, round }) => {
      await ada.delete(`/friends/${friendship.id}`);
      const ask =
        (from, { handle }) =>
        () =>
          from.send('POST', '/friends', { handle });
      expect(await race(round, ask(ada, ben), ask(ben, ada))).toEqual(['201', '201']);
      expect(await ada.all('/friends')).toMatchObject([{ status: 'accepted' }]);
    }));

  test.each([
    [
      'comment',
      'commentCount',
      'POST',
      'comments',
      () => ({ id: randomUUID(), text: 'Just in time' }),
    ],
    ['rate', 'ratingCount', 'PUT', 'rating', () => ({ stars: 4 })],
  ])('%s against revoke counts exactly when it was accepted', (_, total, method, tail, body) =>
    rounds(async ({ ada, ben, idea, round }) => {
      const [share] = await ada.share(idea, ben);
      const [written, revoked] = await race(
        round,
        () => ben.send(method, `/ideas/${idea.id}/${tail}`, body()),
        () => ada.send('DELETE', `/shares/${share.id}`),
      );
      expect([written, revoked]).toEqual([
        expect.stringMatching(/^(20[01]|404 NOT_FOUND)$/),
        '204',
      ]);
      expect((await ada.get(`/ideas/${idea.id}`))[total]).toBe(written.startsWith('20') ? 1 : 0);
    }),
  );

  test('rate against delete leaves nothing', () =>
    rounds(async ({ ada, ben, idea, round }) => {
      await ada.share(idea, ben);
      const [rated, deleted] = await race(
        round,
        () => ben.send('PUT', `/ideas/${idea.id}/rating`, { stars: 4 }),
        () => ada.send('DELETE', `/ideas/${idea.id}`),
      );
      expect(['200', '404 NOT_FOUND']).toContain(rated);
      expect([
        deleted,
        await ada.all('/notifications'),
        await api.sql('SELECT FROM rating WHERE idea_id = $1', [idea.id]),
      ]).toEqual(['204', [], []]);
    }));

  test('a retried create against delete never revives the idea', () =>
    rounds(async ({ ada, idea, round }) => {
      await race(
        round,
        () => ada.send('POST', '/ideas', idea),
        () => ada.send('DELETE', `/ideas/${idea.id}`),
      );
      expect(await ada.all('/ideas')).toEqual([]);
    }));

  test('upload against delete leaves no file', () =>
    rounds(async ({ ada, round }) => {
      const { id } = await ada.note('Take', { type: 'voice', body: null });
      const late = async () => {
        for (let n = 0; n < round % 6; n++) await ada.get('/me');
        return ada.send('DELETE', `/ideas/${id}`);
      };
      const [uploaded] = await race(
        0,
        () => ada.send('POST', `/ideas/${id}/media`, fileForm(fixture('voice-10s.m4a'))),
        late,
      );
      await api.runJobs();
      expect(['201', '404 NOT_FOUND']).toContain(uploaded);
      expect([api.mediaFiles(), await api.sql('SELECT FROM media_file')]).toEqual([[], []]);
    }));

  test('50 friends rating and re-rating at once leave exact totals', async () => {
    const ada = await api.signUp('Ada');
    const crowd = await crowdAround(api, ada, 50);
    const idea = await ada.note();
    await ada.share(idea, ...crowd);
    await Promise.all(
      crowd.map(async (friend, n) => {
        await Promise.all([1, 2, 3].map((stars) => friend.rate(idea, stars)));
        await friend.rate(idea, n < 13 ? 5 : 4);
      }),
    );
    expect(await ada.get(`/ideas/${idea.id}`)).toMatchObject({ ratingCount: 50, ratingAvg: 4.26 });
    expect((await ada.get('/notifications')).unreadCount).toBe(50);
  });

  test('the feed misses nothing that commits while it is read', async () => {
    const ada = await api.signUp('Ada');
    const seen = new Set();
    let writing = true;
    const written = Promise.all(Array.from({ length: 200 }, () => ada.note())).finally(() => {
      writing = false;
    });
    for (let cursor = '', more = true; more; ) {
      const wasWriting = writing;
      const page = await ada.get(`/ideas/changes?cursor=${cursor}`);
      for (const { id } of page.items) seen.add(id);
      [cursor, more] = [page.nextCursor, wasWriting || page.hasMore];
    }
    expect(seen).toEqual(new Set((await written).map(({ id }) => id)));
  });
});
