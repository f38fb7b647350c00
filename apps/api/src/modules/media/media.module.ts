import { Module } from '@nestjs/common';
import { IdeaModule } from '../idea/idea.module';
import { DownloadService } from './download.service';
import { MediaController } from './media.controller';
import { MediaSweep } from './media-sweep';
import { UploadService } from './upload.service';

@Module({
  imports: [IdeaModule],
  controllers: [MediaController],
  providers: [DownloadService, MediaSweep, UploadService],
})
export class MediaModule {}
