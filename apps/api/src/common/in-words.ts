const DAY_AND_TIME = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'long',
  timeStyle: 'short',
  timeZone: 'UTC',
});

/** The server does not know the reader's time zone, so it names its own. */
export function inWords(moment: string | Date): string {
  return `${DAY_AND_TIME.format(new Date(moment))} UTC`;
}
