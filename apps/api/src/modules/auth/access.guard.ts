import { type ExecutionContext, Inject, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ThrottlerGuard, type ThrottlerLimitDetail } from '@nestjs/throttler';
import type { FastifyRequest } from 'fastify';
import { Settings } from '../../common/config/settings';
import { ADMISSION, type Admission } from '../../common/http/viewer';
import { WINDOW_MS, WindowCounter } from '../../common/http/window-counter';
import { Problem } from '../../common/problem';
import { SessionService } from './session.service';

/** Per route and minute, for each account or, signed out, each network address. */
const DEFAULT_LIMIT = 1200;

/** Finds out who is calling, counts the request against them, and admits or refuses it. */
@Injectable()
export class AccessGuard extends ThrottlerGuard {
  constructor(
    // Named here, or the base class's own two injections would be inherited.
    @Inject(SessionService) private readonly sessions: SessionService,
    @Inject(Settings) settings: Settings,
    reflector: Reflector,
  ) {
    const throttlers = [{ ttl: WINDOW_MS, limit: DEFAULT_LIMIT }];
    super(
      { throttlers, setHeaders: false },
      new WindowCounter(settings.env.RATE_LIMIT_FACTOR),
      reflector,
    );
  }

  override async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.getArgByIndex<FastifyRequest>(0);
    const targets = [context.getHandler(), context.getClass()];
    const admission = this.reflector.getAllAndOverride<Admission | undefined>(ADMISSION, targets);
    if (admission === 'anyone') return super.canActivate(context);

    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    request.viewer = token ? await this.sessions.identify(token) : null;
    await super.canActivate(context);
    if (!request.viewer) throw await this.sessions.refusalOf(token);
    if (request.viewer.deletionPending && !admission) throw new Problem('DELETION_PENDING');
    return true;
  }

  protected override async getTracker(request: FastifyRequest): Promise<string> {
    return request.viewer?.id ?? super.getTracker(request);
  }

  protected override generateKey(context: ExecutionContext, tracker: string): string {
    return `${context.getClass().name}.${context.getHandler().name} ${tracker}`;
  }

  protected override async throwThrottlingException(
    _: ExecutionContext,
    { timeToExpire }: ThrottlerLimitDetail,
  ): Promise<void> {
    throw new Problem('TOO_FAST', { retryAfterSec: timeToExpire });
  }
}
