import { outcome } from './suite';

/** Starts both at once, each first in turn. */
export async function race(round, first, second) {
  const replies =
    round % 2
      ? (await Promise.all([second(), first()])).reverse()
      : await Promise.all([first(), second()]);
  return replies.map(outcome);
}
