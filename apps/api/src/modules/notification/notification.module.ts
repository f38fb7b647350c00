import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { EventStreams } from './event-streams';
import { NotificationController } from './notification.controller';
import { Notifier } from './notifier';

@Module({
  imports: [AuthModule],
  controllers: [NotificationController],
  providers: [EventStreams, Notifier],
  exports: [Notifier],
})
export class NotificationModule {}
