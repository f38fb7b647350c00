import { PROBLEMS, type ProblemBody, type ProblemCode } from '@ideas/contract';

interface Details {
  message?: string;
  erasesAt?: string;
  retryAfterSec?: number;
  cause?: unknown;
}

/** A refusal from the error catalogue. */
export class Problem extends Error {
  readonly status: number;

  constructor(
    readonly code: ProblemCode,
    readonly details: Details = {},
  ) {
    super(details.message ?? PROBLEMS[code][1], { cause: details.cause });
    this.status = PROBLEMS[code][0];
  }

  get body(): ProblemBody {
    return { code: this.code, message: this.message, erasesAt: this.details.erasesAt };
  }
}

/** What is absent and what is not visible answer alike. */
export function found<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw new Problem('NOT_FOUND');
  return value;
}
