import { Controller, Get } from '@nestjs/common';
import {
  type HealthCheckResult,
  HealthCheckService,
  HealthIndicatorService,
} from '@nestjs/terminus';
import { SkipThrottle } from '@nestjs/throttler';
import { Describe } from '../../common/http/route';
import { Admit } from '../../common/http/viewer';
import { Database } from '../../database/database';
import { sql } from '../../database/sql';
import { Eraser } from '../account-deletion/eraser';

@Controller('health')
@Admit('anyone')
@SkipThrottle()
export class HealthController {
  constructor(
    private readonly health: HealthCheckService,
    private readonly indicators: HealthIndicatorService,
    private readonly db: Database,
    private readonly eraser: Eraser,
  ) {}

  @Get()
  @Describe('200 when ready, 503 without the database; counts overdue erasures', undefined, 200)
  check(): Promise<HealthCheckResult> {
    return this.health.check([
      async () => {
        await this.db.rows(sql`SELECT 1`);
        return this.indicators.check('database').up();
      },
      // Always up: another instance would find the same erasures overdue.
      async () =>
        this.indicators.check('erasures').up({ overdue: await this.eraser.countOverdue() }),
    ]);
  }
}
