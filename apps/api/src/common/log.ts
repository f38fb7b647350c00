import pino, { type DestinationStream, type Logger } from 'pino';

/** An error's message can quote an address or a row, so only its kind and frames are kept. */
function describe(error: unknown): object {
  if (!(error instanceof Error)) return { kind: typeof error };
  const stack = error.stack ?? '';
  const frames = stack.slice(stack.indexOf(error.message) + error.message.length);
  return {
    kind: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    at: frames.match(/(?<=^ {4}at ).+/gm)?.slice(0, 8),
    cause: error.cause === undefined ? undefined : describe(error.cause),
  };
}

/** JSON lines that carry request ids, and never content, addresses, tokens or account ids. */
export class Log {
  private readonly logger: Logger;

  constructor(level: string, destination?: DestinationStream) {
    this.logger = pino({ level, base: null }, destination ?? pino.destination({ sync: false }));
  }

  info(message: string, facts: Record<string, string | number | undefined> = {}): void {
    this.logger.info(facts, message);
  }

  failure(message: string, error: unknown, requestId?: string): void {
    this.logger.error({ requestId, error: describe(error) }, message);
  }
}
