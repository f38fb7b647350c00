import fc from 'fast-check';
import { expect, test } from 'vitest';
import { commentText, email, handle, ideaTitle, inviteCode, password } from '../src';

test.each([
  [handle, '  @Ada_99 ', 'ada_99'],
  [handle, '\u200E＠ａｄａ\u200B', 'ada'],
  [inviteCode, ' abc-234\n', 'ABC234'],
  [email, ' Ada.L+ideas@Example.COM\u00A0', 'ada.l+ideas@example.com'],
  [password, ' cafe\u0301 ', ' café '],
  [ideaTitle, ' one\r\ntwo\t', 'one two'],
  [commentText, '\none\r\n\r\ntwo ', 'one\n\ntwo'],
])('input %# is taken as people type it', (schema, typed, meant) => {
  expect(schema.parse(typed)).toBe(meant);
});

test.each([
  [handle, 'ad', '3 to 20'],
  [handle, 'ada lovelace', 'a–z'],
  [inviteCode, 'ABC230', 'never 0'],
  [email, 'ada@example', 'like name@example.com'],
  [email, 'ada@example.com\nBcc: eve@example.com', 'like name@example.com'],
  [ideaTitle, ' \n ', 'cannot be empty'],
  [ideaTitle, 'a\0b', 'cannot be stored'],
  [ideaTitle, 'a\uD800', 'cannot be stored'],
])('input %# is refused with its cause', (schema, typed, cause) => {
  expect(schema.safeParse(typed).error.issues[0].message).toContain(cause);
});

test('lengths count code points after trimming', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom('a', 'é', '😀', '咖'), { minLength: 70, maxLength: 90 }),
      (points) => {
        expect(ideaTitle.safeParse(`  ${points.join('')} `).success).toBe(points.length <= 80);
      },
    ),
    { seed: 1 },
  );
});
