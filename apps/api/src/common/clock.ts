export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** Every rule takes its time from here, never from the database. */
export class Clock {
  now(): Date {
    return new Date();
  }

  after(ms: number): Date {
    return new Date(this.now().getTime() + ms);
  }
}
