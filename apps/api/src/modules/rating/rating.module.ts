import { Module } from '@nestjs/common';
import { IdeaModule } from '../idea/idea.module';
import { NotificationModule } from '../notification/notification.module';
import { RatingController } from './rating.controller';
import { RatingService } from './rating.service';

@Module({
  imports: [IdeaModule, NotificationModule],
  controllers: [RatingController],
  providers: [RatingService],
})
export class RatingModule {}
