import { Module } from '@nestjs/common';
import { TerminusModule } from '@nestjs/terminus';
import { AccountDeletionModule } from '../account-deletion/account-deletion.module';
import { HealthController } from './health.controller';

@Module({
  imports: [TerminusModule.forRoot({ logger: false }), AccountDeletionModule],
  controllers: [HealthController],
})
export class HealthModule {}
