import { Module } from '@nestjs/common';
import { IdeaController } from './idea.controller';
import { IdeaService } from './idea.service';
import { IdeaAccess } from './idea-access';
import { IdeaReadingService } from './idea-reading.service';

@Module({
  controllers: [IdeaController],
  providers: [IdeaAccess, IdeaReadingService, IdeaService],
  exports: [IdeaAccess, IdeaService],
})
export class IdeaModule {}
