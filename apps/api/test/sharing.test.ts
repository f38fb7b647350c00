import { randomUUID } from 'node:crypto';
import { notificationPage, sharedIdea } from '@ideas/contract';
import { describe, expect, test, vi } from 'vitest';
import { crowdAround } from './crowd';
import { onDatabases, outcome, signUpAll } from './suite';
import { befriend, listen, until } from './support';

const news = async (user) =>
  (await user.all('/notifications', 2))
    .map(({ kind, actor }) => `${kind} ${actor?.displayName}`)
    .reverse();

onDatabases((api) => {
  async function circle() {
    const [ada, ben, cleo] = await signUpAll(api, 'Ada', 'Ben', 'Cleo');
    await befriend(ada, ben, cleo);
    const idea = await ada.note('Kites');
    const [[bens], [cleos]] = [await ada.share(idea, ben), await ada.share(idea, cleo)];
    const path = `/ideas/${idea.id}`;
    const thread = async (user) => (await user.all(`${path}/comments`, 2)).map(({ text }) => text);
    return { ada, ben, cleo, idea, bens, cleos, path, thread };
  }

  describe('shares', () => {
    test("a recipient gets nothing of the owner's private state", async () => {
      const { ada, ben, path } = await circle();
      const before = await ben.get(path);
      await ada.patch(path, {
        hearted: true,
        groupId: (await ada.post('/groups', { name: 'Mine' })).id,
      });
      expect(sharedIdea.strict().parse(await ben.get(path))).toEqual(before);
      expect(before).toMatchObject({
        groupId: null,
        myRating: null,
        share: { status: 'active', opened: false },
      });
      await ben.post(`${path}/opened`);
      expect((await ben.get(path)).share.opened).toBe(true);
    });

    test('is all or nothing, needs the media, and a repeat changes nothing', async () => {
      const { ada, ben, cleo } = await circle();
      const idea = await ada.note();
      const share = (ideaId, ...people) =>
        ada.send('POST', '/shares', {
          ideaId,
          recipientIds: people.map(({ id }) => id),
          question: 'Too bold?',
        });
      expect(outcome(await share(idea.id, ben, await api.signUp('Eve')))).toBe('403 NOT_FRIENDS');
      expect(outcome(await share(idea.id, ada))).toBe('403 NOT_FRIENDS');
      expect(await ada.all(`/shares?ideaId=${idea.id}`)).toEqual([]);
      expect(
        outcome(await share((await ada.note('x', { type: 'photo', body: null })).id, ben)),
      ).toBe('409 IDEA_NOT_SYNCED');

      expect((await ada.get('/shares/last')).userIds).toEqual([cleo.id]);
      expect((await share(idea.id, ben, ben)).body).toEqual((await share(idea.id, ben)).body);
      expect((await ada.get('/shares/last')).userIds).toEqual([ben.id]);
      expect(await ben.all(`/ideas/${idea.id}/comments`)).toMatchObject([
        { text: 'Too bold?', authorId: ada.id },
      ]);
      expect(await news(ben)).toEqual(['shared Ada', 'shared Ada']);
    });

    test('500 recipients take as many statements as one', async () => {
      const ada = await api.signUp('Ada');
      const crowd = await crowdAround(api, ada, 500);
      const db = api.service('database/database', 'Database');
      const original = db.transaction.bind(db);
      const statements = [];
      for (const recipients of [crowd.slice(0, 1), crowd]) {
        const idea = await ada.note();
        let count = 0;
        const spy = vi.spyOn(db, 'transaction').mockImplementation((work) =>
          original((tx) =>
            work({
              ...tx,
              rows: (query) => {
                count++;
                return tx.rows(query);
              },
            }),
          ),
        );
        expect(await ada.share(idea, ...recipients)).toHaveLength(recipients.length);
        spy.mockRestore();
        statements.push(count);
        expect(await ada.all(`/shares?ideaId=${idea.id}`)).toHaveLength(recipients.length);
      }
      expect(statements[0]).toBeGreaterThan(0);
      expect(statements[1]).toBe(statements[0]);
    });

    test('removal ends access but keeps feedback, and only a new share revives it', async () => {
      const { ada, ben, cleo, idea, bens, path, thread } = await circle();
      await ben.put(`${path}/placement`, {
        groupId: (await ben.post('/groups', { name: 'Filed' })).id,
      });
      await ben.rate(idea, 1);
      const comment = await ben.comment(idea, 'No');
      expect((await cleo.send('DELETE', `/shares/${bens.id}`)).status).toBe(404);
      await ada.delete(`/shares/${bens.id}`);
      await ada.upgrade();
      expect([(await ben.send('GET', path)).status, await news(ben), await thread(cleo)]).toEqual([
        404,
        [],
        ['No'],
      ]);
      expect(await ada.get(path)).toMatchObject({ ratingAvg: 1, shareCount: 1, commentCount: 1 });
      expect(await ben.all('/me/comments')).toMatchObject([{ text: 'No', ideaTitle: null }]);
      await ben.delete(`/comments/${comment.id}`);
      expect(await thread(cleo)).toEqual([null]);

      expect(await ada.share(idea, ben)).toMatchObject([{ id: bens.id }]);
      expect(await ben.get(path)).toMatchObject({ groupId: null, myRating: 1 });
    });

    test("leaving can take one's comments along", async () => {
      const { ada, ben, cleo, idea, bens, cleos, thread } = await circle();
      await ben.comment(idea, 'stays');
      await cleo.comment(idea, 'goes');
      await ben.delete(`/shares/${bens.id}`);
      await cleo.delete(`/shares/${cleos.id}?deleteComments=true`);
      expect([await thread(ada), await news(ada)]).toEqual([['stays', null], ['comment Ben']]);
    });

    test('archiving keeps the shares, and deleting leaves nothing of the idea', async () => {
      const { ada, ben, idea, path } = await circle();
      await ada.patch(path, { archived: true });
      expect(await ben.get('/me/summary')).toMatchObject({
        sharedWithMe: 0,
        toRate: 0,
        archived: 1,
      });
      await ben.rate(idea, 4);
      await ada.comment(idea, 'Thanks', (await ben.comment(idea)).id);
      await ada.delete(path);
      for (const table of ['share', 'rating', 'comment', 'notification'])
        expect(await api.sql(`SELECT FROM ${table} WHERE idea_id = $1`, [idea.id])).toEqual([]);
    });

    test('pause and resume with the plan, and a free owner learns no details', async () => {
      const { ada, ben, idea, path, thread } = await circle();
      await ada.comment(idea, 'Mine');
      await ben.comment(idea, 'Theirs');
      await ben.rate(idea, 3);
      expect((await ada.get('/me/summary')).sharedByMe).toBe(1);
      api.advanceDays(14);
      expect([
        (await ben.get(path)).share.status,
        await ben.all('/ideas?view=to-rate'),
        await thread(ben),
      ]).toEqual(['paused', [], ['Mine', 'Theirs']]);
      expect([await thread(ada), await ada.get(path)]).toMatchObject([
        ['Mine'],
        { commentCount: 2, ratingAvg: 3 },
      ]);
      expect(notificationPage.parse(await ada.get('/notifications')).items[0]).toMatchObject({
        kind: 'rating',
        actor: null,
        actorId: null,
        stars: null,
      });
      await ada.upgrade();
      expect([(await ben.get(path)).share.status, await thread(ada)]).toEqual([
        'active',
        ['Mine', 'Theirs'],
      ]);
    });
  });

  describe('comments', () => {
    test('nest one level deep, and keep their replies when removed', async () => {
      const { ada, ben, idea, path, thread } = await circle();
      const first = await ben.comment(idea, '1');
      await ben.comment(idea, '2');
      const reply = await ada.comment(idea, '1a', first.id);
      expect((await ben.comment(idea, '1b', reply.id)).parentId).toBe(first.id);
      await expect(ada.comment(await ada.note(), 'elsewhere', first.id)).rejects.toMatchObject({
        status: 400,
      });
      await ben.delete(`/comments/${first.id}`);
      expect(await thread(ada)).toEqual([null, '1a', '1b', '2']);
      expect((await ada.get(`${path}/comments`)).items[0]).toMatchObject({
        deleted: true,
        author: null,
        authorId: null,
      });
      expect((await ada.get(path)).commentCount).toBe(3);
    });

    test('a repeated id is one comment and one notification', async () => {
      const { ada, ben, cleo, path, thread } = await circle();
      const input = { id: randomUUID(), text: 'Once' };
      const [first, second] = await Promise.all(
        [1, 2].map(() => ben.post(`${path}/comments`, input)),
      );
      expect([second, await thread(ada), await news(ada)]).toEqual([
        first,
        ['Once'],
        ['comment Ben'],
      ]);
      expect(outcome(await cleo.send('POST', `${path}/comments`, input))).toBe('409 ID_TAKEN');
    });

    test('notify the owner and those who take part, never their author, whatever the alerts', async () => {
      const { ada, ben, cleo, idea } = await circle();
      await ada.put('/me/alerts', { shared: false, comment: false, rating: false });
      await ben.comment(idea);
      await ada.comment(idea);
      await cleo.rate(idea, 4);
      await ben.comment(idea);
      expect(await news(ada)).toEqual(['comment Ben', 'rating Cleo', 'comment Ben']);
      expect(await news(ben)).toEqual(['shared Ada', 'comment Ada']);
      expect(await news(cleo)).toEqual(['shared Ada', 'comment Ben']);
      await cleo.share(await cleo.note(), ada);
      await ada.post(`/notifications/read?ideaId=${(await ada.all('/ideas?view=shared'))[0].id}`);
      await ben.post('/notifications/read');
      expect([
        (await ben.get('/notifications')).unreadCount,
        (await ada.get('/notifications?limit=1')).unreadCount,
      ]).toEqual([0, 3]);
    });
  });

  test('events reach those who can see the idea, by id only, and not for a heart', async () => {
    const { ada, ben, cleo, idea, bens, path } = await circle();
    const [toBen, toCleo] = await Promise.all(
      [ben, cleo].map(({ token }) => listen(api.url, token)),
    );
    await ada.patch(path, { hearted: true });
    await ada.delete(`/shares/${bens.id}`);
    await ada.comment(idea);
    for (const [user, stream] of [
      [ben, toBen],
      [cleo, toCleo],
    ]) {
      await user.post('/groups', { name: 'Marks the end' });
      await until(() => stream.events.at(-1)?.type === 'groups');
    }
    const changed = { type: 'idea', ideaId: idea.id };
    expect(toBen.events).toEqual([{ type: 'everything' }, changed, { type: 'groups' }]);
    expect(toCleo.events).toEqual([{ type: 'everything' }, changed, changed, { type: 'groups' }]);
  });
});
