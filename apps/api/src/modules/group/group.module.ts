import { Module } from '@nestjs/common';
import { IdeaModule } from '../idea/idea.module';
import { GroupController } from './group.controller';
import { GroupService } from './group.service';

@Module({ imports: [IdeaModule], controllers: [GroupController], providers: [GroupService] })
export class GroupModule {}
