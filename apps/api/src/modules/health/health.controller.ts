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

@Controller('health')
@Admit('anyone')
@SkipThrottle()
export class HealthController {
  constructor(
    private readonly health: HealthCheckService,
    private readonly indicators: HealthIndicatorService,
    private readonly db: Database,
  ) {}

  @Get()
  @Describe('200 when ready, 503 without the database', undefined, 200)
  check(): Promise<HealthCheckResult> {
    return this.health.check([
      async () => {
        await this.db.rows(sql`SELECT 1`);
        return this.indicators.check('database').up();
      },
    ]);
  }
}
