import { PROBLEMS, type ProblemBody, type ProblemCode } from '@ideas/contract';

/** The API answered, and refused. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ProblemCode;

  constructor(
    readonly status: number,
    readonly body: ProblemBody,
  ) {
    super(body.message);
    this.code = body.code;
  }
}

/** No complete answer came. The request may or may not have reached the server. */
export class OfflineError extends Error {
  override readonly name = 'OfflineError';

  constructor(cause?: unknown) {
    super("You're offline", { cause });
  }
}

export function isRefusal(error: unknown, ...codes: ProblemCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** What to tell the user about any error. */
export function messageOf(error: unknown): string {
  const isWorded = error instanceof ApiError || error instanceof OfflineError;
  return isWorded ? error.message : 'Something went wrong. Try again.';
}

/** A proxy in front of the API refuses in words of its own. */
export async function refusalIn(response: Response): Promise<ApiError> {
  const body: Partial<ProblemBody> | null = await response.json().catch(() => null);
  if (body?.code && body.message) return new ApiError(response.status, body as ProblemBody);
  const code = response.status === 413 ? 'TOO_LARGE' : 'UNAVAILABLE';
  return new ApiError(response.status, { code, message: PROBLEMS[code][1] });
}
