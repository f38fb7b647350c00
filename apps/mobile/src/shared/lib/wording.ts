import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';

dayjs.extend(relativeTime);

const RECENT_DAYS = 7;

/** "1 idea", "1,200 ideas". */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count.toLocaleString('en')} ${count === 1 ? one : many}`;
}

/** "6 January 2027". */
export function longDate(moment: string | Date): string {
  return dayjs(moment).format('D MMMM YYYY');
}

/** "just now", "3 hours ago", and after a week the date. */
export function ago(moment: string | Date): string {
  const then = dayjs(moment);
  const now = dayjs();
  if (now.diff(then, 'minute') < 1) return 'just now';
  if (now.diff(then, 'day') < RECENT_DAYS) return then.from(now);
  return then.format(then.isSame(now, 'year') ? 'D MMM' : 'D MMM YYYY');
}

/** Keeps a right-to-left name from turning the sentence around it. */
export function isolated(name: string): string {
  return `\u200E\u2068${name}\u2069`;
}
