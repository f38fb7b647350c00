import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  averageOf,
  DAY_MS,
  fold,
  formatAverage,
  mayCreateGroup,
  planAt,
  refusalOf,
  searchTextOf,
  searchWords,
  trialDaysLeft,
} from '../src';

fc.configureGlobal({ seed: 20270106, numRuns: 1000 });

const now = new Date('2027-03-01T12:00:00Z');
const inDays = (days) => new Date(now.getTime() + days * DAY_MS);

describe('plan', () => {
  test.each([
    [1, null, 'trial'],
    [0, null, 'free'],
    [1, 1, 'pro'],
    [1, -1, 'trial'],
    [-1, 1, 'pro'],
    [-1, 0, 'free'],
  ])('a trial ending in %s days and a purchase in %s is %s', (trial, pro, plan) => {
    expect(
      planAt({ trialEndsAt: inDays(trial), proExpiresAt: pro === null ? null : inDays(pro) }, now),
    ).toBe(plan);
  });

  test('days left round up, and stay between 0 and 14', () => {
    expect(
      [14.5, 14, 13.01, 13, 0.001, 0, -3].map((days) => trialDaysLeft(inDays(days), now)),
    ).toEqual([14, 14, 14, 13, 1, 0, 0]);
  });

  test('only the free plan limits groups', () => {
    expect([2, 3, 5].map((owned) => mayCreateGroup('free', owned))).toEqual([true, false, false]);
    expect(mayCreateGroup('trial', 500)).toBe(true);
  });
});

describe('average', () => {
  test.each([
    [161, 40, '4.03'],
    [799, 200, '4.00'],
    [9, 2, '4.50'],
    [201, 200, '1.01'],
  ])('%i stars from %i raters is %s', (sum, count, shown) => {
    expect(formatAverage(averageOf(sum, count))).toBe(shown);
  });

  test('is null without ratings', () => expect(averageOf(0, 0)).toBeNull());

  test('is the nearest hundredth, and the upper one on a tie', () => {
    fc.assert(
      fc.property(
        fc.array(fc.integer({ min: 1, max: 5 }), { minLength: 1, maxLength: 400, size: 'max' }),
        (stars) => {
          const sum = stars.reduce((total, each) => total + each);
          const twiceTheError =
            2 * (Math.round(averageOf(sum, stars.length) * 100) * stars.length - 100 * sum);
          expect(twiceTheError).toBeLessThanOrEqual(stars.length);
          expect(twiceTheError).toBeGreaterThan(-stars.length);
        },
      ),
    );
  });
});

test('a paused recipient reads and files, but neither rates nor comments', () => {
  const paused = { role: 'recipient', ownerHasPro: false };
  expect(
    ['read', 'receive', 'rate', 'comment', 'manage'].map((action) => refusalOf(action, paused)),
  ).toEqual([null, null, 'SHARE_PAUSED', 'SHARE_PAUSED', 'OWNER_ONLY']);
});

describe('search', () => {
  const finds = (query, title) =>
    searchWords(query).every((word) => searchTextOf({ title }).includes(word));

  test.each([
    ['ИДЕЯ', 'идея'],
    ['cafe', 'Café'],
    ['咖啡', '开一家咖啡店'],
    ['STRASSE', 'Straße'],
    ['lodz', 'Łódź'],
    ["ada's", 'Ada’s'],
    ['ΟΔΟΣ', 'οδόσημο'],
    ['istanbul', 'İstanbul'],
    ['b  a', 'a b'],
  ])('%s finds %s', (query, title) => expect(finds(query, title)).toBe(true));

  test.each([
    ['a c', 'a b'],
    ['かき', 'かぎ'],
    ['하', '한'],
  ])('%s does not find %s', (query, title) => expect(finds(query, title)).toBe(false));

  test('any text finds itself, however its accents are composed', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        expect(finds(text, text)).toBe(true);
        expect(fold(text.normalize('NFD'))).toBe(fold(text.normalize('NFC')));
      }),
    );
  });
});
