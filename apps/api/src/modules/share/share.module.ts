import { Module } from '@nestjs/common';
import { CommentModule } from '../comment/comment.module';
import { IdeaModule } from '../idea/idea.module';
import { NotificationModule } from '../notification/notification.module';
import { ShareController } from './share.controller';
import { ShareService } from './share.service';

@Module({
  imports: [IdeaModule, CommentModule, NotificationModule],
  controllers: [ShareController],
  providers: [ShareService],
})
export class ShareModule {}
