import { DatabaseError } from 'pg';
import { Prisma } from '../generated/client';

export function isUniqueViolation(error: unknown): boolean {
  if (error instanceof Prisma.PrismaClientKnownRequestError) return error.code === 'P2002';
  return error instanceof DatabaseError && error.code === '23505';
}

/** A deadlock, or a row that was erased between the check and the write. Running again settles it. */
export function isLostRace(error: unknown): boolean {
  return error instanceof DatabaseError && (error.code === '40P01' || error.code === '23503');
}

/** A value that PostgreSQL cannot represent, such as the year 0 in a forged cursor. */
export function isBadValue(error: unknown): boolean {
  return error instanceof DatabaseError && error.code?.startsWith('22') === true;
}

const OUTAGE_CODE = /^(E(CONN|PIPE|TIMEDOUT|NOTFOUND|HOSTUNREACH|AI_AGAIN)|08|53|57P|P10|P2024)/;
const OUTAGE_MESSAGE =
  /connection terminated|timeout exceeded|not queryable|database system is|terminating connection|after calling end/i;

export function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = 'code' in error ? String(error.code) : '';
  return OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(error.message);
}
