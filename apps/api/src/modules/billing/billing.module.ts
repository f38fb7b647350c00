import { Module } from '@nestjs/common';
import { ProfileModule } from '../profile/profile.module';
import { BillingController } from './billing.controller';
import { BillingService } from './billing.service';

@Module({ imports: [ProfileModule], controllers: [BillingController], providers: [BillingService] })
export class BillingModule {}
