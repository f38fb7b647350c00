import { counted } from '@/shared/lib/wording';

export const STARS = [1, 2, 3, 4, 5] as const;

const MEANINGS = ['Weak', 'Okay', 'Good', 'Great', 'Superb'];

export function meaningOf(stars: number): string {
  return MEANINGS[stars - 1] ?? '';
}

/** "4 stars, Great". */
export function spokenStars(stars: number): string {
  return `${counted(stars, 'star')}, ${meaningOf(stars)}`;
}
