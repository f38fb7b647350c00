import type { ProblemCode } from '@ideas/contract';
import { type ArgumentsHost, Catch, type ExceptionFilter, HttpException } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { ZodValidationException } from 'nestjs-zod';
import { ZodError } from 'zod';
import { isBadValue, isOutage } from '../../database/faults';
import { Log } from '../log';
import { Problem } from '../problem';

const CODE_OF_STATUS: Record<number, ProblemCode> = { 404: 'NOT_FOUND', 413: 'TOO_LARGE' };

function invalid({ issues: [issue] }: ZodError): Problem {
  if (!issue) return new Problem('INVALID');
  // Our own messages are sentences that name their field; Zod's are not.
  const named = issue.message.endsWith('.') || issue.path.length === 0;
  const message = named ? issue.message : `${issue.path.join('.')}: ${issue.message}`;
  return new Problem('INVALID', { message });
}

function statusOf(error: unknown): number {
  if (error instanceof HttpException) return error.getStatus();
  return error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500;
}

function toProblem(error: unknown): Problem {
  if (error instanceof Problem) return error;
  const zodError = error instanceof ZodValidationException ? error.getZodError() : error;
  if (zodError instanceof ZodError) return invalid(zodError);
  if (isBadValue(error)) return new Problem('INVALID');
  const status = statusOf(error);
  if (status === 415)
    return new Problem('WRONG_MEDIA', { message: 'This route does not take that content type.' });
  if (status < 500) return new Problem(CODE_OF_STATUS[status] ?? 'INVALID');
  return new Problem(isOutage(error) ? 'UNAVAILABLE' : 'INTERNAL', { cause: error });
}

export function sendProblem(reply: FastifyReply, { status, body, details }: Problem): void {
  if (details.retryAfterSec) reply.header('retry-after', details.retryAfterSec);
  reply.status(status).type('application/json').send(body);
}

@Catch()
export class ProblemFilter implements ExceptionFilter {
  constructor(private readonly log: Log) {}

  catch(error: unknown, host: ArgumentsHost): void {
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    const problem = toProblem(error);
    if (problem.status >= 500) this.log.failure('A request failed', problem, reply.request.id);
    this.send(reply, problem);
  }

  protected send(reply: FastifyReply, problem: Problem): void {
    sendProblem(reply, problem);
  }
}
