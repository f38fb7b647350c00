import { z } from 'zod';

export interface LengthRange {
  min: number;
  max: number;
}

/** The length that every limit counts: code points, after trimming. */
export function textLength(value: string): number {
  return Array.from(value.trim()).length;
}

/** NUL and lone surrogates cannot be stored as UTF-8 text. */
function isStorable(value: string): boolean {
  return !value.includes('\0') && !/\p{Surrogate}/u.test(value);
}

function within(label: string, { min, max }: LengthRange): z.ZodString {
  const tooShort =
    min === 1 ? `${label} cannot be empty.` : `${label} needs at least ${min} characters.`;
  return z
    .string(`${label} must be text.`)
    .refine(isStorable, `${label} holds a character that cannot be stored.`)
    .refine((value) => min === 0 || textLength(value) >= min, tooShort)
    .refine(
      (value) => value.length <= max || textLength(value) <= max,
      `${label} can have at most ${max.toLocaleString('en')} characters.`,
    );
}

/** Text whose line breaks survive. */
export function paragraphs(label: string, range: LengthRange): z.ZodPipe<z.ZodString, z.ZodString> {
  return z
    .string(`${label} must be text.`)
    .overwrite((value) => value.trim().replace(/\r\n?/g, '\n'))
    .pipe(within(label, range));
}

/** Text on one line: a pasted line break or tab becomes a space. */
export function oneLine(label: string, range: LengthRange): z.ZodPipe<z.ZodString, z.ZodString> {
  return z
    .string(`${label} must be text.`)
    .overwrite((value) => value.trim().replace(/[\r\n\t]+/g, ' '))
    .pipe(within(label, range));
}

/** A handle, code or address as pasted: without invisible marks, full-width forms or outer spaces. */
export function unpasted(value: string): string {
  return value
    .normalize('NFKC')
    .replace(/[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g, '')
    .trim();
}

/** A token or receipt, kept exactly as given. */
export function opaque(max: number): z.ZodString {
  return z
    .string()
    .min(1)
    .max(max)
    .refine(isStorable, 'It holds a character that cannot be stored.');
}
