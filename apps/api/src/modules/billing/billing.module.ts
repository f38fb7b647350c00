import { Module } from '@nestjs/common';
import { ProfileModule } from '../profile/profile.module';
import { BillingController } from './billing.controller';
import { BillingService } from './billing.service';
import { Stores } from './stores/stores';
import { SubscriptionCheck } from './subscription-check';

@Module({
  imports: [ProfileModule],
  controllers: [BillingController],
  providers: [BillingService, Stores, SubscriptionCheck],
})
export class BillingModule {}
