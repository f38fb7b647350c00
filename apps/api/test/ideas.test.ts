import { randomUUID } from 'node:crypto';
import { ideaChanges, ownIdea } from '@ideas/contract';
import { describe, expect, test } from 'vitest';
import { onDatabases, outcome, signUpAll, titles } from './suite';
import { befriend } from './support';

onDatabases((api) => {
  describe('writing', () => {
    test('a repeated create is one idea, and never brings back a deleted one', async () => {
      const [ada, ben] = await signUpAll(api, 'Ada', 'Ben');
      const input = { id: randomUUID(), type: 'note', title: ' Kites ', body: 'one\r\ntwo' };
      const [first, second] = await Promise.all([
        ada.post('/ideas', input),
        ada.post('/ideas', input),
      ]);
      expect(ownIdea.strict().parse(first)).toMatchObject({
        title: 'Kites',
        body: 'one\ntwo',
        ratingAvg: null,
        revision: 1,
      });
      expect(second).toEqual(first);
      expect(outcome(await ben.send('POST', '/ideas', input))).toBe('409 ID_TAKEN');
      for (const _ of [1, 2]) await ada.delete(`/ideas/${input.id}`);
      expect(outcome(await ada.send('POST', '/ideas', input))).toBe('409 IDEA_DELETED');
      expect(await ada.all('/ideas')).toEqual([]);
    });

    test("a device's delete also stops a create that arrives after it, and touches nobody else's idea", async () => {
      const [ada, ben] = await signUpAll(api, 'Ada', 'Ben');
      const [late, bens] = [randomUUID(), await ben.note()];
      for (const id of [late, bens.id]) await ada.delete(`/ideas/${id}?baseRevision=1`);
      await expect(ada.note('Late', { id: late })).rejects.toMatchObject({ code: 'IDEA_DELETED' });
      expect([await ben.all('/ideas'), (await ada.get('/ideas/changes')).items]).toEqual([
        [bens],
        [],
      ]);
    });

    test('limits count code points, and a refusal names its cause', async () => {
      const ada = await api.signUp('Ada');
      expect((await ada.note('😀'.repeat(80), { body: '😀'.repeat(5000) })).body).toHaveLength(
        10_000,
      );
      await expect(ada.note('x'.repeat(81))).rejects.toThrow('The title can have at most 80');
      await expect(ada.note('x', { body: 'x'.repeat(5001) })).rejects.toThrow('at most 5,000');
      await expect(ada.note('x', { type: 'photo' })).rejects.toThrow('has a caption');
    });

    test('an idea keeps its time of capture, unless that lies ahead', async () => {
      const ada = await api.signUp('Ada');
      expect((await ada.note('Old', { createdAt: '2026-05-01T12:00:00.5+02:00' })).createdAt).toBe(
        '2026-05-01T10:00:00.500Z',
      );
      expect(
        Date.parse((await ada.note('New', { createdAt: '2999-01-01T00:00:00Z' })).createdAt),
      ).toBeLessThanOrEqual(api.now().getTime());
    });

    test('an edit tells a retry from a conflict, and a heart is no edit', async () => {
      const ada = await api.signUp('Ada');
      const path = `/ideas/${(await ada.note()).id}`;
      const mine = { body: 'mine', opId: randomUUID(), baseRevision: 1 };
      expect((await ada.patch(path, mine)).revision).toBe(2);
      const theirs = { body: 'theirs', opId: randomUUID(), baseRevision: 1 };
      expect(outcome(await ada.send('PATCH', path, theirs))).toBe('409 EDIT_CONFLICT');
      await ada.patch(path, { ...theirs, baseRevision: 2 });
      expect(await ada.patch(path, mine)).toMatchObject({ body: 'theirs', revision: 3 });
      expect(
        await ada.patch(path, { hearted: true, groupId: randomUUID(), baseRevision: 1 }),
      ).toMatchObject({ hearted: true, groupId: null, revision: 3 });
    });

    test('deleting what another device edited leaves the edit as a private copy with the file', async () => {
      const [ada, ben] = await signUpAll(api, 'Ada', 'Ben');
      await befriend(ada, ben);
      const idea = await ada.withMedia('voice');
      await ada.share(idea, ben);
      await ada.patch(`/ideas/${idea.id}`, { caption: 'unseen' });
      await ada.delete(`/ideas/${idea.id}?baseRevision=1`);
      await api.runJobs();
      const [copy, ...others] = await ada.all('/ideas');
      expect([copy.id === idea.id, copy.caption, copy.shareCount, others]).toEqual([
        false,
        'unseen',
        0,
        [],
      ]);
      expect((await ada.send('GET', `/media/${copy.mediaKey}`)).status).toBe(200);
      expect((await ben.send('GET', `/media/${copy.mediaKey}`)).status).toBe(404);
    });
  });

  test('the feed pages through changes and deletions, also many of one transaction', async () => {
    const ada = await api.signUp('Ada');
    const group = await ada.post('/groups', { name: 'Many' });
    const ideas = await Promise.all(
      Array.from({ length: 7 }, (_, n) => ada.note(`n${n}`, { groupId: group.id })),
    );
    let cursor = '';
    const pull = async () => {
      const seen = { items: [], deletedIds: [] };
      for (let more = true; more; ) {
        const page = ideaChanges.parse(await ada.get(`/ideas/changes?limit=3&cursor=${cursor}`));
        expect(page.reset).toBe(false);
        seen.items.push(...page.items);
        seen.deletedIds.push(...page.deletedIds);
        [cursor, more] = [page.nextCursor, page.hasMore];
      }
      return seen;
    };
    expect((await pull()).items).toHaveLength(7);
    expect(await pull()).toEqual({ items: [], deletedIds: [] });
    await ada.delete(`/ideas/${ideas[0].id}`);
    await ada.delete(`/groups/${group.id}`);
    const { items, deletedIds } = await pull();
    expect([items.map(({ groupId }) => groupId), deletedIds]).toEqual([
      Array(6).fill(null),
      [ideas[0].id],
    ]);
  });

  describe('groups', () => {
    test('names are trimmed and unique ignoring case', async () => {
      const ada = await api.signUp('Ada');
      const [first, second] = [
        await ada.post('/groups', { name: ' Идеи ' }),
        await ada.post('/groups', { name: 'Other' }),
      ];
      expect(first.name).toBe('Идеи');
      expect(outcome(await ada.send('POST', '/groups', { name: 'ИДЕИ' }))).toBe(
        '409 GROUP_NAME_TAKEN',
      );
      expect(outcome(await ada.send('PATCH', `/groups/${second.id}`, { name: 'идеи' }))).toBe(
        '409 GROUP_NAME_TAKEN',
      );
      expect((await ada.patch(`/groups/${first.id}`, { name: 'ИДЕИ' })).name).toBe('ИДЕИ');
    });

    test("hold own and filed ideas but not archived ones, and are nobody else's business", async () => {
      const [ada, ben, cleo] = await signUpAll(api, 'Ada', 'Ben', 'Cleo');
      await befriend(ada, ben, cleo);
      const { id: groupId } = await ada.post('/groups', { name: 'Mixed' });
      await ada.share(await ada.note('own', { groupId }), cleo);
      await ada.note('archived', { groupId, archived: true });
      const theirs = await ben.note('filed', { groupId });
      await ben.share(theirs, ada);
      await ada.put(`/ideas/${theirs.id}/placement`, { groupId });

      expect(titles(await ada.all(`/ideas?groupId=${groupId}`, 1))).toEqual(['filed', 'own']);
      expect(await ada.all('/groups')).toMatchObject([{ ideaCount: 2 }]);
      expect((await ada.get(`/groups/${groupId}/members`)).userIds.sort()).toEqual(
        [ben.id, cleo.id].sort(),
      );
      expect((await ben.get(`/ideas/${theirs.id}`)).groupId).toBeNull();
      for (const [method, path, body] of [
        ['GET', `/ideas?groupId=${groupId}`],
        ['GET', `/groups/${groupId}/members`],
        ['PATCH', `/groups/${groupId}`, { name: 'x' }],
        ['DELETE', `/groups/${groupId}`],
      ]) {
        expect((await ben.send(method, path, body)).status).toBe(404);
      }
      await ada.delete(`/groups/${groupId}`);
      expect(await ada.all('/ideas?view=shared')).toMatchObject([
        { title: 'filed', groupId: null },
      ]);
    });

    test('the free limit holds under simultaneous requests, and a downgrade keeps the extra ones', async () => {
      const [ada, ben] = await signUpAll(api, 'Ada', 'Ben');
      for (const name of 'abcde') await ben.post('/groups', { name });
      api.advanceDays(15);
      const replies = await Promise.all(
        [...'abcdefghij'].map((name) => ada.send('POST', '/groups', { name })),
      );
      expect(replies.map(outcome).sort()).toEqual([
        ...Array(3).fill('201'),
        ...Array(7).fill('403 GROUP_LIMIT'),
      ]);
      const kept = await ben.all('/groups', 2);
      expect(kept).toHaveLength(5);
      expect((await ben.note('x', { groupId: kept[4].id })).groupId).toBe(kept[4].id);
      expect(outcome(await ben.send('POST', '/groups', { name: 'f' }))).toBe('403 GROUP_LIMIT');
    });
  });

  test('search folds case and accents, needs every word, and takes wildcards as text', async () => {
    const [ada, ben] = await signUpAll(api, 'Ada', 'Ben');
    await befriend(ada, ben);
    for (const title of ['идея', 'Café', '开一家咖啡店', '50% off', 'snake_case', 'C:\\temp'])
      await ada.note(title, { body: 'plain words' });
    await ada.note('Old café', { archived: true });
    await ben.note('Private café');
    await ben.share(await ben.withMedia('voice', 'Hum', { caption: 'heard in a CAFÉ' }), ada);
    const search = async (query) => titles(await ada.all(`/search?${new URLSearchParams(query)}`));

    for (const [q, found] of Object.entries({
      ИДЕЯ: ['идея'],
      cafe: ['Hum', 'Café'],
      咖啡: ['开一家咖啡店'],
      '%': ['50% off'],
      _: ['snake_case'],
      '\\': ['C:\\temp'],
      'WORDS  afé': ['Café'],
    })) {
      expect(await search({ q })).toEqual(found);
    }
    expect(await search({ q: 'cafe', archived: 'true' })).toEqual(['Old café']);
    expect(await search({ type: 'voice', authorId: ben.id })).toEqual(['Hum']);
    expect(await search({ type: 'note', authorId: ben.id })).toEqual([]);
  });
});
