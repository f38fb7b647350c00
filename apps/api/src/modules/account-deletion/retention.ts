/** What the privacy notice promises, counted from the request. */
export const PROMISED_DAYS = 30;
/** The longest that an operator may keep backups and logs. */
export const BACKUP_DAYS = 14;
/** A ledger entry outlives every backup that was taken before it, with room to spare. */
export const LEDGER_DAYS = 30;
