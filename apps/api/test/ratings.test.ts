import { ratingDetails } from '@ideas/contract';
import { expect, test } from 'vitest';
import { crowdAround } from './crowd';
import { onDatabases, outcome, titles } from './suite';

onDatabases((api) => {
  async function rated(stars, idle = 0) {
    const ada = await api.signUp('Ada');
    const crowd = await crowdAround(api, ada, stars.length + idle);
    const idea = await ada.note();
    await ada.share(idea, ...crowd);
    await Promise.all(stars.map((given, index) => crowd[index].rate(idea, given)));
    return { ada, crowd, idea, path: `/ideas/${idea.id}` };
  }

  test.each([
    [[5, ...Array(39).fill(4)], 4.03, 1],
    [[3, ...Array(199).fill(4)], 4, 1],
    [[3, ...Array(99).fill(4)], 3.99, 0],
    [[5], 5, 0],
  ])(
    'rounding %#: the average is exact, and TOP goes by the rounded one',
    async (stars, ratingAvg, inTop) => {
      const { ada, path } = await rated(stars);
      expect(await ada.get(path)).toMatchObject({ ratingAvg, ratingCount: stars.length });
      expect(await ada.all('/ideas?view=top')).toHaveLength(inTop);
    },
  );

  test('stars are a whole number from 1 to 5', async () => {
    const { crowd, path } = await rated([], 1);
    for (const stars of [0, 6, 4.5, '4', null, undefined])
      expect(outcome(await crowd[0].send('PUT', `${path}/rating`, { stars }))).toBe('400 INVALID');
  });

  test('the owner sees who gave what, who has not, and what predates the last edit', async () => {
    const { ada, crowd, idea, path } = await rated([5, 2], 1);
    await ada.patch(path, { hearted: true });
    expect((await crowd[0].get(path)).editedSinceRating).toBe(false);
    await ada.patch(path, { body: 'Better' });
    expect((await crowd[0].get(path)).editedSinceRating).toBe(true);
    await ada.post('/notifications/read');
    await crowd[0].rate(idea, 5);

    expect(ratingDetails.parse(await ada.get(`${path}/ratings`))).toMatchObject({
      ratingAvg: 3.5,
      distribution: [0, 1, 0, 0, 1],
      waitingFor: [{ id: crowd[2].id }],
      items: [
        { raterId: crowd[0].id, stars: 5, beforeLastEdit: false },
        { raterId: crowd[1].id, stars: 2, beforeLastEdit: true },
      ],
    });
    expect((await ada.get('/notifications')).unreadCount).toBe(0);
  });

  test('a rating sort pages through ties, and TOP ends at 20', async () => {
    const ada = await api.signUp('Ada');
    const crowd = await crowdAround(api, ada, 3);
    const plan = [
      ['unrated', []],
      ['best', [5, 5]],
      ['most', [4, 4, 4]],
      ...Array.from({ length: 21 }, (_, n) => [`tie ${n}`, [4, 4]]),
      ['low', [1]],
    ];
    for (const [title, stars] of plan) {
      const idea = await ada.note(title);
      await ada.share(idea, ...crowd);
      await Promise.all(stars.map((given, index) => crowd[index].rate(idea, given)));
    }
    const order = [
      'best',
      'most',
      ...Array.from({ length: 21 }, (_, n) => `tie ${20 - n}`),
      'low',
      'unrated',
    ];
    expect(titles(await ada.all('/ideas?view=own&sort=rating', 3))).toEqual(order);
    expect(titles(await crowd[0].all('/ideas?view=shared&sort=rating', 1))).toEqual(order);
    expect(titles(await crowd[2].all('/ideas?view=top', 7))).toEqual(order.slice(0, 20));
    expect((await ada.get('/me/summary')).top).toBe(20);
  });
});
