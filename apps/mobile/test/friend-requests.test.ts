import { expect, test } from 'vitest';
import { matcherFor, readRequest } from '@/features/friend/models/circle';

test.each([
  ['handle', ' @Ada_L ', { handle: 'ada_l' }],
  ['handle', 'abc234', { handle: 'abc234' }],
  ['code', ' abc-234 ', { inviteCode: 'ABC234' }],
  ['handle', 'Be my friend: https://ideas.example/app/invite/ABC234.', { inviteCode: 'ABC234' }],
  ['code', 'ABC10O', { problem: expect.stringContaining('never 0, O, 1') }],
  ['handle', '', { problem: expect.stringContaining('3 to 20') }],
])('a %s typed as "%s"', (by, typed, request) => {
  expect(readRequest(by, typed)).toEqual(request);
});

test.each([
  ['zoe', true],
  ['MULLER zo', true],
  ['@zm_', true],
  ['zoe smith', false],
  ['.*', false],
])('searching friends for "%s"', (search, isFound) => {
  expect(matcherFor(search)({ displayName: 'Zoë Müller', handle: 'zm_77' })).toBe(isFound);
});
