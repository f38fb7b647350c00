import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeIdeas } from '@/features/idea/models/shown-idea';

const ideas = fc
  .array(
    fc.record({
      home: fc.constantFrom('shared', 'synced', 'unsynced'),
      day: fc.integer({ min: 1, max: 4 }),
      ratingAvg: fc.constantFrom(null, 3, 4.5),
    }),
    { maxLength: 30, size: 'max' },
  )
  .map((drawn) =>
    drawn.map(({ home, day, ratingAvg }, place) => ({
      id: String(place).padStart(2, '0'),
      createdAt: `2027-01-0${day}`,
      ratingAvg,
      ratingCount: ratingAvg ? 2 : 0,
      home,
      ...(home === 'shared' && { share: {} }),
    })),
  );

const idsOf = (list) => list.map(({ id }) => id);

test('each page only adds to the end, and the last completes the list in order', () => {
  const property = fc.property(ideas, fc.constantFrom('newest', 'rating'), (all, sort) => {
    const rank = (idea) =>
      `${sort === 'rating' ? (idea.ratingAvg ?? 0).toFixed(2) : ''} ${idea.createdAt} ${idea.id}`;
    const expected = all.toSorted((a, b) => (rank(a) < rank(b) ? 1 : -1));
    const own = all.filter(({ home }) => home !== 'shared');
    const onServer = expected.filter(({ home }) => home !== 'unsynced');
    for (let loaded = 3; loaded < onServer.length; loaded += 3) {
      const page = onServer.slice(0, loaded);
      const shown = mergeIdeas(own, { ideas: page, hasMore: true }, sort);
      expect(idsOf(shown)).toEqual(idsOf(expected.slice(0, expected.indexOf(page.at(-1)) + 1)));
    }
    const whole = mergeIdeas(own, { ideas: onServer, hasMore: false }, sort);
    expect(idsOf(whole)).toEqual(idsOf(expected));
  });
  fc.assert(property, { seed: 2027 });
});
