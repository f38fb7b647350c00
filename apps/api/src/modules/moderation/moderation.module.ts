import { Module } from '@nestjs/common';
import { CommentModule } from '../comment/comment.module';
import { FriendModule } from '../friend/friend.module';
import { IdeaModule } from '../idea/idea.module';
import { BlockService } from './block.service';
import { ModerationController } from './moderation.controller';
import { ReportService } from './report.service';

@Module({
  imports: [IdeaModule, CommentModule, FriendModule],
  controllers: [ModerationController],
  providers: [BlockService, ReportService],
})
export class ModerationModule {}
